import {compact, uniq} from 'es-toolkit';
import {removeFestivalEdition} from '../../concerts/festivalNames';
import type {ParsedNote} from '../values/parseNote';
import type {RowLineup} from './readLineup';
import type {RowContext} from './rowContext';
import type {RowReader} from './RowReader';

/** A name that the row lacks is blank. */
export interface RowTitles {
  festivalName: string;
  tourName: string;
  notes: string;
}

interface TitleSources {
  rowLineup: RowLineup;
  note: ParsedNote;
  venueText: string;
  isDateRange: boolean;
}

function includesText(text: string, part: string): boolean {
  return text.toLowerCase().includes(part.toLowerCase());
}

/** Returns the event's name, unless it only repeats the lineup. */
function readEventName(reader: RowReader, {lineup}: RowLineup): string {
  const eventName = reader.getText('eventName');
  const artistName = lineup[0]?.artist.name;
  const isLineup =
    eventName !== '' &&
    artistName !== undefined &&
    includesText(eventName, artistName) &&
    !/\btour\b/i.test(eventName);
  return isLineup ? '' : eventName;
}

/**
 * Finds the festival's name in any column. An event that spans days is a festival.
 * The first other title is the tour, and the rest join the notes.
 */
export function readTitles(
  reader: RowReader,
  {findFestivalName, isDiaryExport}: RowContext,
  {rowLineup, note, venueText, isDateRange}: TitleSources,
): RowTitles {
  const festivalText = reader.getText('festival');
  const tourText = reader.getText('tour');
  if (isDiaryExport)
    return {
      festivalName: festivalText,
      tourName: tourText,
      notes: note.remainder,
    };

  const eventName = readEventName(reader, rowLineup);
  const venueFestivalName = findFestivalName(venueText);
  const isFestivalEvent =
    isDateRange || venueFestivalName?.startsWith(eventName);
  const statedName = festivalText || (isFestivalEvent ? eventName : '');
  const festivalName =
    (statedName && removeFestivalEdition(statedName)) ||
    rowLineup.festivalName ||
    findFestivalName(reader.getText('eventName')) ||
    findFestivalName(tourText) ||
    venueFestivalName ||
    note.festivalName;

  const titles = compact([
    tourText,
    rowLineup.tourName,
    eventName,
    note.festivalName,
  ]);
  if (titles.length === 0 && rowLineup.remarks.length === 0)
    return {festivalName, tourName: '', notes: note.remainder};

  const otherTitles = uniq(titles).filter(
    title =>
      !includesText(
        festivalName,
        findFestivalName(title) ?? removeFestivalEdition(title),
      ),
  );
  const tourName = otherTitles.find(title => title !== note.festivalName) ?? '';
  const notes = [
    ...otherTitles.filter(title => title !== tourName),
    ...rowLineup.remarks,
    note.remainder,
  ];
  return {festivalName, tourName, notes: compact(notes).join('\n')};
}
