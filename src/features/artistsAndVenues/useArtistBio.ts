import {useEffect, useEffectEvent, useState} from 'react';
import type {ArtistBio} from '@stublight/domain/assistant/bioSchemas';
import {readCachedBio} from './bioCache';
import {useRequestBioMutation} from './biosApi';

interface ArtistBioState {
  /** Undefined while the cache is read, and null if it has no bio. */
  bio: ArtistBio | null | undefined;
  isLoading: boolean;
  error: unknown;
  /** Requests the missing bio, or a replacement for the cached one. */
  loadBio(): Promise<void>;
}

/** Reads the cached bio, and requests a missing one once `canRequest` is true. */
export function useArtistBio(
  artistName: string,
  canRequest: boolean,
): ArtistBioState {
  const [bio, setBio] = useState<ArtistBio | null>();
  const [requestBio, {isLoading, error}] = useRequestBioMutation();

  function loadBio(): Promise<void> {
    return requestBio({artistName, isRefresh: Boolean(bio)}).then(
      ({data}) => data && setBio(data),
    );
  }
  const loadMissingBio = useEffectEvent(loadBio);

  useEffect(() => {
    readCachedBio(artistName).then(setBio);
  }, [artistName]);

  useEffect(() => {
    if (bio === null && canRequest) loadMissingBio();
  }, [bio, canRequest]);

  return {bio, isLoading, error, loadBio};
}
