import {compact} from 'es-toolkit';
import {MAX_CATALOG_BATCH_SIZE} from '@stublight/domain/music/catalogSchemas';
import {mapInBatches} from '@stublight/domain/music/mapInBatches';
import {
  buildPlaylistDraft,
  type PlaylistDraft,
} from '@stublight/domain/music/playlistDraft';
import type {SongQuery} from '@stublight/domain/music/playlistSchemas';
import type {AppThunk} from '../../store/storeTypes';
import {musicApi} from './musicApi';

export function fetchSetlistSongs(
  setlist: SongQuery[],
): AppThunk<Promise<PlaylistDraft>> {
  return async dispatch => {
    const matches = await mapInBatches(setlist, MAX_CATALOG_BATCH_SIZE, batch =>
      dispatch(
        musicApi.endpoints.matchCatalogSongs.initiate(batch, {track: false}),
      ).unwrap(),
    );
    return buildPlaylistDraft(
      setlist.map(({title}, index) => ({
        name: title,
        songs: compact([matches[index]]),
      })),
    );
  };
}
