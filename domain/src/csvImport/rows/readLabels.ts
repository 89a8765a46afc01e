import type {LineupRole} from '../../records/recordTypes';
import type {ImportField} from '../mapping/importFields';
import {parseFlag, parseRole} from '../values/parseFlag';
import {parseNote, toPlainNote, type ParsedNote} from '../values/parseNote';
import type {RowReader} from './RowReader';

export const LABEL_FIELDS: ImportField[] = [
  'notes',
  'role',
  'supportFlag',
  'festivalFlag',
  'festival',
  'tour',
  'eventName',
];

/** What the cells beside the artists say about them and their event. */
export interface RowLabels {
  note: ParsedNote;
  /** From a role column, or else from the note. */
  role: LineupRole | null;
  hasFestivalFlag: boolean;
  festivalText: string;
  tourText: string;
  eventText: string;
}

function readRole(reader: RowReader): LineupRole | null {
  if (!reader.hasColumn('supportFlag'))
    return reader.parseOptional('role', parseRole);
  return reader.parseOptional('supportFlag', parseFlag) ? 'support' : null;
}

export function readLabels(
  reader: RowReader,
  isDiaryExport: boolean,
): RowLabels {
  const noteText = reader.joinTexts('notes', '\n');
  const note = isDiaryExport ? toPlainNote(noteText) : parseNote(noteText);
  return {
    note,
    role: readRole(reader) ?? note.role,
    hasFestivalFlag: reader.parseOptional('festivalFlag', parseFlag) ?? false,
    festivalText: reader.getText('festival'),
    tourText: reader.getText('tour'),
    eventText: reader.getText('eventName'),
  };
}
