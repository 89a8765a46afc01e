import {orderBy, xor} from 'es-toolkit';
import {areDifferentRegions} from '../concerts/areDifferentRegions';
import {toScheduleInput} from '../concerts/concertSchedule';
import type {ResolvedConcert} from '../concerts/resolvedConcert';
import {groupByKey} from '../groupByKey';
import {toNameKey} from '../text/nameKey';
import type {BaseSuggestion} from './cleanupTypes';
import {getPairKey, listPairKeys} from './pairs';

export interface DuplicateSuggestion extends BaseSuggestion {
  kind: 'duplicate';
  kept: ResolvedConcert;
  duplicates: ResolvedConcert[];
}

/** A merge can keep only one value of each. */
const SINGLE_VALUE_FIELDS = [
  'status',
  'rating',
  'priceMinorUnits',
  'seat',
  'tourName',
  'festivalName',
] as const;

function listArtistKeys({lineup}: ResolvedConcert): string[] {
  return lineup.map(entry => toNameKey(entry.artist.name));
}

function isSameVenue(
  {venue: first}: ResolvedConcert,
  {venue: second}: ResolvedConcert,
): boolean {
  return (
    first.id === second.id ||
    (toNameKey(first.name) === toNameKey(second.name) &&
      (first.city === '' ||
        second.city === '' ||
        toNameKey(first.city) === toNameKey(second.city)) &&
      !areDifferentRegions(first, second))
  );
}

function hasSameHeadliner(
  first: ResolvedConcert,
  second: ResolvedConcert,
): boolean {
  return (
    first.headliner.id === second.headliner.id ||
    listArtistKeys(first).includes(toNameKey(second.headliner.name)) ||
    listArtistKeys(second).includes(toNameKey(first.headliner.name))
  );
}

/** An early and a late show are two concerts. */
function hasOwnStartTime(
  first: ResolvedConcert,
  second: ResolvedConcert,
): boolean {
  return (
    first.datePrecision === 'time' &&
    second.datePrecision === 'time' &&
    first.startAt !== second.startAt &&
    toScheduleInput(first).startTime !== toScheduleInput(second).startTime
  );
}

/** True for one row that two imports brought in, where a merge drops no value. */
function isRepeatedImport(
  first: ResolvedConcert,
  second: ResolvedConcert,
): boolean {
  const listArtistIds = ({lineup}: ResolvedConcert): string[] =>
    lineup.map(entry => entry.artist.id);
  return (
    first.importJobId !== null &&
    second.importJobId !== null &&
    first.importJobId !== second.importJobId &&
    first.venue.id === second.venue.id &&
    xor(listArtistIds(first), listArtistIds(second)).length === 0 &&
    SINGLE_VALUE_FIELDS.every(
      field =>
        !first[field] || !second[field] || first[field] === second[field],
    )
  );
}

function findDayDuplicates(
  dayConcerts: ResolvedConcert[],
  skippedKeys: Set<string>,
): DuplicateSuggestion[] {
  const groups: Pick<DuplicateSuggestion, 'kept' | 'duplicates'>[] = [];
  // Every device keeps the same concert: the shared one, or else the oldest.
  const concerts = orderBy(
    dayConcerts,
    [concert => concert.shareToken === null, 'createdAt', 'id'],
    ['asc'],
  );
  for (const concert of concerts) {
    const group = groups.find(
      ({kept, duplicates}) =>
        isSameVenue(kept, concert) &&
        hasSameHeadliner(kept, concert) &&
        ![kept, ...duplicates].some(other => hasOwnStartTime(other, concert)) &&
        !skippedKeys.has(getPairKey([kept, concert])),
    );
    if (group) group.duplicates.push(concert);
    else groups.push({kept: concert, duplicates: []});
  }
  return groups
    .filter(({duplicates}) => duplicates.length > 0)
    .map(({kept, duplicates}) => ({
      kind: 'duplicate',
      kept,
      duplicates,
      keys: listPairKeys([kept, ...duplicates]),
      isConfident: duplicates.every(other => isRepeatedImport(kept, other)),
      concertCount: 1 + duplicates.length,
    }));
}

/** Pairs the concerts with one date and venue, where one's headliner is in the other's lineup. */
export function findDuplicateSuggestions(
  concerts: ResolvedConcert[],
  skippedKeys: Set<string>,
): DuplicateSuggestion[] {
  const concertsByDate = groupByKey(concerts, ({localDate, datePrecision}) =>
    datePrecision === 'time'
      ? `${localDate} day`
      : `${localDate} ${datePrecision}`,
  );
  return concertsByDate.flatMap(dayConcerts =>
    findDayDuplicates(dayConcerts, skippedKeys),
  );
}
