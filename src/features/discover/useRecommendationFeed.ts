import type {Database} from '@nozbe/watermelondb';
import {useIsFocused} from '@react-navigation/native';
import {startOfHour} from 'date-fns/startOfHour';
import {noop} from 'es-toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import {useClockValue} from '../../components/useClockValue';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {useCapabilities} from '../../store/capabilitiesApi';
import {useAppDispatch, useCanReachApi, useIsPremium} from '../../store/hooks';
import {
  selectRecommendations,
  type RecommendationFeed,
} from './queries/selectRecommendations';
import {
  readSimilarArtistCache,
  refreshSimilarArtistCache,
} from './similarArtistCache';

/** A new `_cacheVersion` makes `useDatabaseQuery` run this again. */
async function loadFeed(
  database: Database,
  nowMs: number,
  _cacheVersion: number,
): Promise<RecommendationFeed> {
  return selectRecommendations(database, await readSimilarArtistCache(), nowMs);
}

/** Computes the feed from the diary and the cached similar artists, and refreshes that cache while online. */
export function useRecommendationFeed(): RecommendationFeed | undefined {
  const dispatch = useAppDispatch();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const canReachApi = useCanReachApi();
  const hasCatalog = useCapabilities()?.music;
  const [cacheVersion, setCacheVersion] = useState(0);
  const currentHourMs = useClockValue(nowMs => startOfHour(nowMs).getTime());
  const feed = useDatabaseQuery(loadFeed, currentHourMs, cacheVersion);

  const canRefresh = isPremium && isFocused && canReachApi && hasCatalog;
  const seedCatalogIds = feed?.seedCatalogIds ?? [];
  const seedKey = seedCatalogIds.join();
  const refreshCache = useEffectEvent((signal: AbortSignal) =>
    dispatch(refreshSimilarArtistCache(seedCatalogIds, signal)),
  );
  useEffect(() => {
    if (!canRefresh) return;
    const controller = new AbortController();
    refreshCache(controller.signal).then(
      hasChanged => hasChanged && setCacheVersion(version => version + 1),
      // If the cache cannot be written, the feed keeps its stored entries.
      noop,
    );
    return () => controller.abort();
  }, [canRefresh, seedKey]);

  return feed;
}
