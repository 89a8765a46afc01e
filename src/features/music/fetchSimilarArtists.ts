import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import type {AppThunk} from '../../store/storeTypes';
import {musicApi} from './musicApi';

/** Rejects with `{code, message}` when the catalogue is unreachable or not configured. */
export function fetchSimilarArtists(
  catalogId: string,
): AppThunk<Promise<ArtistInput[]>> {
  return dispatch =>
    dispatch(
      musicApi.endpoints.getSimilarArtists.initiate(catalogId, {
        subscribe: false,
      }),
    ).unwrap();
}
