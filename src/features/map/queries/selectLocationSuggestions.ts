import type {Database} from '@nozbe/watermelondb';
import {orderBy} from 'es-toolkit';
import {isInSameMetro} from '@stublight/domain/places/coordinates';
import {getLocateTask} from '@stublight/domain/places/locateTasks';
import type {Place} from '@stublight/domain/places/placeSchemas';
import {getCoordinates} from '@stublight/domain/places/venueLocation';
import type {Venue} from '@stublight/domain/records/recordTypes';
import type {Counted} from '@stublight/domain/stats/rankings';
import {
  getCacheEntry,
  loadLocateCache,
  type LocateCacheEntry,
} from '../locateCache';
import {selectConcertCounts, selectPendingVenues} from './locationQueries';

export interface LocationSuggestion {
  /** `doubtfulPin` is an automatic pin that the server's rule does not arrive at. */
  kind: 'unlocated' | 'doubtfulPin';
  venue: Counted<Venue>;
  /** The best first. For a doubtful pin these are the places elsewhere, and there can be none. */
  places: Place[];
  /** True if the only place may be confirmed in bulk. */
  isConfident: boolean;
}

function toSuggestion(
  venue: Counted<Venue>,
  {suggestions: places, isConfident = false}: LocateCacheEntry,
): LocationSuggestion | null {
  const pin = getCoordinates(venue);
  if (pin === null)
    return places.length > 0
      ? {kind: 'unlocated', venue, places, isConfident}
      : null;
  if (getLocateTask(venue) !== 'check') return null;
  return {
    kind: 'doubtfulPin',
    venue,
    places: places.filter(place => !isInSameMetro(place, pin)),
    isConfident: false,
  };
}

/** Returns what the user can confirm, the most visited venue first. It reads cached answers, so it works offline. */
export async function selectLocationSuggestions(
  database: Database,
): Promise<LocationSuggestion[]> {
  const cache = await loadLocateCache(database);
  const concertCounts = await selectConcertCounts(database);
  const suggestions = (await selectPendingVenues(database)).flatMap(venue => {
    const entry = getCacheEntry(cache, venue);
    const concertCount = concertCounts.get(venue.id);
    if (entry === undefined || concertCount === undefined) return [];
    return toSuggestion({...venue, concertCount}, entry) ?? [];
  });
  return orderBy(suggestions, [({venue}) => venue.concertCount], ['desc']);
}
