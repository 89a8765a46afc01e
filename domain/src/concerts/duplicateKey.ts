import {toNameKey} from '../text/nameKey';
import type {ConcertInput} from './concertInput';

export function getHeadlinerName({lineup}: ConcertInput): string {
  const headliner =
    lineup.find(entry => entry.role === 'headliner') ?? lineup[0];
  return headliner?.artist.name ?? '';
}

/** Two concerts with the same date, venue and headliner have the same key. */
export function getDuplicateKey(input: ConcertInput): string {
  return [
    input.date,
    toNameKey(input.venue.name),
    toNameKey(getHeadlinerName(input)),
  ].join('\n');
}
