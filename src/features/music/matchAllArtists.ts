import {millisecondsInDay} from 'date-fns/constants';
import {chunk} from 'es-toolkit';
import {MAX_CATALOG_BATCH_SIZE} from '@stublight/domain/music/catalogSchemas';
import type {AppThunk} from '../../store/storeTypes';
import {matchArtistBatch} from './matchArtists';
import {selectUnmatchedArtists} from './queries/catalogMatchQueries';

const MISSES_KEY = 'catalogArtistMisses';
const MISS_LIFETIME_MS = 30 * millisecondsInDay;

/** A name that the catalogue did not have. */
interface CatalogMiss {
  name: string;
  expiresAt: number;
}

/** Matches every unmatched artist, except those whose name missed recently on this device. */
export function matchAllArtists(
  signal: AbortSignal,
  nowMs: number,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) => {
    const storedMisses =
      (await database.localStorage.get<CatalogMiss[]>(MISSES_KEY)) ?? [];
    const misses = storedMisses.filter(miss => miss.expiresAt > nowMs);
    const missedNames = new Set(misses.map(miss => miss.name));
    const unmatchedArtists = await selectUnmatchedArtists(database);
    const artists = unmatchedArtists.filter(
      artist => !missedNames.has(artist.name),
    );
    if (artists.length === 0) return;

    try {
      for (const batch of chunk(artists, MAX_CATALOG_BATCH_SIZE)) {
        if (signal.aborted) return;
        const names = await dispatch(matchArtistBatch(batch));
        misses.push(
          ...names.map(name => ({name, expiresAt: nowMs + MISS_LIFETIME_MS})),
        );
      }
    } finally {
      // A sign-out aborts the signal and clears the database, which must stay empty.
      if (!signal.aborted) await database.localStorage.set(MISSES_KEY, misses);
    }
  };
}
