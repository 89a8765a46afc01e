import {parseFestivalName} from '../../concerts/festivalNames';
import type {LineupRole} from '../../records/recordTypes';
import {parseRoleName} from './parseFlag';

/** A note, split into the label at its start and the rest. */
export interface ParsedNote {
  role: LineupRole | null;
  /** True if the label is the word "Festival". */
  isFestival: boolean;
  festivalName: string;
  remainder: string;
}

const LABEL_PATTERN = /^([^,;.\n]{1,60})(?:[,;.\n]\s*|$)/;
/** "Shaky Knees Festival" and "Festival de Nîmes", unlike "great festival" or "Best Festival Ever". */
const REMARK_PATTERN =
  /(^| )(?!(of|the|in|on|by|and|de|del|am|im|en)\b)[a-z]|^(At|Best|First|Great|Good|Amazing|Free|Last|My|No|Not)\b|[!?:]/;

export function toPlainNote(text: string): ParsedNote {
  return {role: null, isFestival: false, festivalName: '', remainder: text};
}

/** Reads a leading "Support", "Festival" or festival's name. */
export function parseNote(text: string): ParsedNote {
  if (text === '') return toPlainNote(text);
  const [match = '', label = ''] = LABEL_PATTERN.exec(text) ?? [];
  const role = parseRoleName(label);
  const isFestival = /^(music )?festival$/i.test(label);
  const name = parseFestivalName(label);
  const festivalName = name && !REMARK_PATTERN.test(name) ? name : '';
  return role || isFestival || festivalName
    ? {role, isFestival, festivalName, remainder: text.slice(match.length)}
    : toPlainNote(text);
}
