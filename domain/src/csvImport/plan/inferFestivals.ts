import {compact, uniq} from 'es-toolkit';
import {removeFestivalEdition} from '../../concerts/festivalNames';
import {groupByKey} from '../../groupByKey';
import {countDaysBetween} from '../../time/localDates';
import type {ValidRow} from '../rows/parsedRow';
import {hasVenueWord} from '../values/hasVenueWord';

/**
 * Returns the venues of the rows that only say "Festival" which are the festival's
 * name. A building, a venue with other concerts and one of several on a day are not.
 */
function findFestivalVenueNames(rows: ValidRow[]): Set<string> {
  const labelledRows = rows.filter(row => row.isUnnamedFestival);
  const names = new Set(labelledRows.map(row => row.input.venue.name));
  const dates = new Set(labelledRows.map(row => row.input.date));
  for (const name of names) if (hasVenueWord(name)) names.delete(name);
  for (const {input} of rows)
    if (!dates.has(input.date)) names.delete(input.venue.name);
  for (const dayRows of groupByKey(labelledRows, row => row.input.date)) {
    const dayNames = uniq(dayRows.map(row => row.input.venue.name));
    if (dayNames.length > 1) dayNames.forEach(name => names.delete(name));
  }
  return names;
}

/** True if most of an event's days are next to one with other artists. A tour or a residency keeps its headliner. */
function hasFestivalSchedule(rows: ValidRow[]): boolean {
  const days = groupByKey(rows, row => row.input.date)
    .map(dayRows => ({
      date: dayRows[0]?.input.date ?? '',
      artistNames: dayRows.flatMap(row => row.artistNames),
    }))
    .sort((left, right) => (left.date < right.date ? -1 : 1));
  const festivalDays = days.filter(({date, artistNames}, index) =>
    compact([days[index - 1], days[index + 1]]).some(
      other =>
        Math.abs(countDaysBetween(date, other.date)) === 1 &&
        !other.artistNames.includes(artistNames[0] ?? ''),
    ),
  );
  return festivalDays.length > days.length / 2;
}

function findFestivalEventNames(rows: ValidRow[]): Set<string> {
  const eventRows = rows.filter(
    ({input}) => input.tourName && !/\btour\b/i.test(input.tourName),
  );
  return new Set(
    groupByKey(eventRows, row => row.input.tourName)
      .filter(hasFestivalSchedule)
      .flatMap(([row]) => row?.input.tourName ?? []),
  );
}

/** Names the festivals that only the whole file shows. A row whose festival stays unnamed gets the note "Festival". */
export function inferFestivals(rows: ValidRow[]): ValidRow[] {
  const venueNames = findFestivalVenueNames(rows);
  const eventNames = findFestivalEventNames(rows);
  return rows.map(row => {
    const {input} = row;
    if (input.festivalName !== null) return row;
    if (input.tourName && eventNames.has(input.tourName)) {
      const festivalName = removeFestivalEdition(input.tourName);
      return {...row, input: {...input, festivalName, tourName: null}};
    }
    if (!row.isUnnamedFestival) return row;
    const changes = venueNames.has(input.venue.name)
      ? {festivalName: removeFestivalEdition(input.venue.name)}
      : {notes: compact(['Festival', input.notes]).join('\n')};
    return {...row, input: {...input, ...changes}};
  });
}
