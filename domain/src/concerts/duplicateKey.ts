import {normalizeName} from '../text/normalizeText';
import type {ConcertInput} from './concertInput';

/** Two concerts with the same date, venue and headliner have the same key. */
export function getDuplicateKey({
  date,
  venue,
  lineup,
}: Pick<ConcertInput, 'date' | 'venue' | 'lineup'>): string {
  const headliner =
    lineup.find(entry => entry.role === 'headliner') ?? lineup[0];
  return [
    date,
    normalizeName(venue.name),
    normalizeName(headliner?.artist.name ?? ''),
  ].join('\n');
}
