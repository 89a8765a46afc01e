import {normalizeName} from '../text/normalizeText';
import type {ConcertInput} from './concertInput';

type IdentifiedInput = Pick<ConcertInput, 'date' | 'venue' | 'lineup'>;

/** The values that duplicate concerts share. The names are normalized. */
export interface ConcertIdentity {
  date: string;
  venueName: string;
  headlinerName: string;
}

/** A caller with many concerts passes a memoized `normalizeName`. */
export function getConcertIdentity(
  {date, venue, lineup}: IdentifiedInput,
  getNormalizedName = normalizeName,
): ConcertIdentity {
  const headliner =
    lineup.find(entry => entry.role === 'headliner') ?? lineup[0];
  return {
    date,
    venueName: getNormalizedName(venue.name),
    headlinerName: getNormalizedName(headliner?.artist.name ?? ''),
  };
}

export function formatDuplicateKey({
  date,
  venueName,
  headlinerName,
}: ConcertIdentity): string {
  return `${date}\n${venueName}\n${headlinerName}`;
}

/** Two concerts with the same date, venue and headliner have the same key. */
export function getDuplicateKey(input: IdentifiedInput): string {
  return formatDuplicateKey(getConcertIdentity(input));
}
