import {toNameKey} from '../text/nameKey';
import type {ConcertInput} from './concertInput';

export function getHeadlinerName({
  lineup,
}: Pick<ConcertInput, 'lineup'>): string {
  const headliner =
    lineup.find(entry => entry.role === 'headliner') ?? lineup[0];
  return headliner?.artist.name ?? '';
}

/** Two concerts with the same date, venue and headliner have the same key. */
export function getDuplicateKey(
  input: Pick<ConcertInput, 'date' | 'venue' | 'lineup'>,
): string {
  return [
    input.date,
    toNameKey(input.venue.name),
    toNameKey(getHeadlinerName(input)),
  ].join('\n');
}
