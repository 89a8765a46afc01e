import {millisecondsInWeek} from 'date-fns/constants';
import {pick} from 'es-toolkit';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {accountStorage} from '../../platform/keyValueStorage';
import type {AppThunk} from '../../store/storeTypes';
import {fetchSimilarArtists} from '../music/fetchSimilarArtists';

/** Keyed by catalogue id. */
type SimilarArtistCache = Record<
  string,
  {artists: ArtistInput[]; fetchedAt: number}
>;

const STORAGE_KEY = 'similarArtists';
const MAX_AGE_MS = millisecondsInWeek;

export async function readSimilarArtistCache(): Promise<SimilarArtistCache> {
  return JSON.parse((await accountStorage.getItem(STORAGE_KEY)) ?? '{}');
}

/**
 * Fetches the entries of `catalogIds` that are missing or stale, and drops
 * those of other artists. A failed request keeps its stale entry. Resolves with
 * whether the cache changed.
 */
export function refreshSimilarArtistCache(
  catalogIds: string[],
  signal: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const nowMs = Date.now();
    const cache = pick(await readSimilarArtistCache(), catalogIds);
    const results = await Promise.allSettled(
      catalogIds
        .filter(id => nowMs - (cache[id]?.fetchedAt ?? 0) > MAX_AGE_MS)
        .map(async id => {
          cache[id] = {
            artists: await dispatch(fetchSimilarArtists(id)),
            fetchedAt: nowMs,
          };
        }),
    );
    // After a sign-out the storage belongs to the next account.
    if (signal.aborted || results.every(({status}) => status === 'rejected'))
      return false;
    await accountStorage.setItem(STORAGE_KEY, JSON.stringify(cache));
    return true;
  };
}
