import {compact, uniq} from 'es-toolkit';
import {removeFestivalEdition} from '../../concerts/festivalNames';
import type {RowLabels} from './readLabels';
import type {RowLineup} from './readLineup';
import type {RowContext} from './rowContext';

/** A name that the row lacks is blank. */
export interface RowTitles {
  festivalName: string;
  tourName: string;
  notes: string;
}

interface TitleSources {
  rowLineup: RowLineup;
  venueFestivalName: string | null;
  isDateRange: boolean;
}

function includesText(text: string, part: string): boolean {
  return text.toLowerCase().includes(part.toLowerCase());
}

/** Returns the event's name, unless it only repeats the lineup. */
function getEventName(eventText: string, {lineup}: RowLineup): string {
  const artistName = lineup[0]?.artist.name;
  const isLineup =
    eventText !== '' &&
    artistName !== undefined &&
    includesText(eventText, artistName) &&
    !/\btour\b/i.test(eventText);
  return isLineup ? '' : eventText;
}

/**
 * Finds the festival's name in any column. An event that spans days is a festival.
 * The first other title is the tour, and the rest join the notes.
 */
export function resolveTitles(
  {festivalText, tourText, eventText, note}: RowLabels,
  {findFestivalName, isDiaryExport}: RowContext,
  {rowLineup, venueFestivalName, isDateRange}: TitleSources,
): RowTitles {
  if (isDiaryExport)
    return {
      festivalName: festivalText,
      tourName: tourText,
      notes: note.remainder,
    };

  const eventName = getEventName(eventText, rowLineup);
  const isFestivalEvent =
    isDateRange || venueFestivalName?.startsWith(eventName);
  const statedName = festivalText || (isFestivalEvent ? eventName : '');
  const festivalName =
    (statedName && removeFestivalEdition(statedName)) ||
    rowLineup.festivalName ||
    (eventText && findFestivalName(eventText)) ||
    (tourText && findFestivalName(tourText)) ||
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
