import type {Database} from '@nozbe/watermelondb';
import {
  getLocateTask,
  toTypedVenue,
} from '@stublight/domain/places/locateTasks';
import type {Place} from '@stublight/domain/places/placeSchemas';
import type {Venue} from '@stublight/domain/records/recordTypes';

/** The server's last answer about a venue. */
export interface LocateCacheEntry {
  requestKey: string;
  answeredAt: number;
  /** The places that were not applied, the best first. */
  suggestions: Place[];
  /** True if the suggestion may be confirmed in bulk. */
  isConfident?: boolean;
}

/** By venue id. It is stored on this device only. */
export type LocateCache = Record<string, LocateCacheEntry>;

const STORAGE_KEY = 'locateCache';

export function getRequestKey(venue: Venue): string {
  return JSON.stringify([getLocateTask(venue), toTypedVenue(venue)]);
}

/** Returns undefined if `venue` has changed since the answer. */
export function getCacheEntry(
  cache: LocateCache,
  venue: Venue,
): LocateCacheEntry | undefined {
  const entry = cache[venue.id];
  return entry?.requestKey === getRequestKey(venue) ? entry : undefined;
}

export async function loadLocateCache(
  database: Database,
): Promise<LocateCache> {
  return (await database.localStorage.get<LocateCache>(STORAGE_KEY)) ?? {};
}

export async function storeCacheEntries(
  database: Database,
  entries: LocateCache,
): Promise<void> {
  const cache = await loadLocateCache(database);
  await database.localStorage.set(STORAGE_KEY, {...cache, ...entries});
}

/** Removes the venue's best suggestion, so that the next one shows. */
export async function dismissSuggestion(
  database: Database,
  venueId: string,
): Promise<void> {
  const entry = (await loadLocateCache(database))[venueId];
  if (entry === undefined) return;
  await storeCacheEntries(database, {
    [venueId]: {...entry, suggestions: entry.suggestions.slice(1)},
  });
}
