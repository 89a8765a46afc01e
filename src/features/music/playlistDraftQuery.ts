import type {PlaylistDraft} from '@stublight/domain/music/playlistDraft';
import type {SongQuery} from '@stublight/domain/music/playlistSchemas';
import {getErrorCode} from '../../errors/getErrorCode';
import type {AppDispatch} from '../../store/storeTypes';
import {fetchLineupSongs, type LineupArtist} from './fetchLineupSongs';
import {fetchSetlistSongs} from './fetchSetlistSongs';
import {musicApi} from './musicApi';

type DraftSource = {setlist: SongQuery[]} | {artists: LineupArtist[]};

/** Composes several endpoints of `musicApi` into one cached query. */
export const {useGetPlaylistDraftQuery} = musicApi.injectEndpoints({
  endpoints: builder => ({
    getPlaylistDraft: builder.query<PlaylistDraft, DraftSource>({
      async queryFn(source, {dispatch}) {
        const thunk =
          'setlist' in source
            ? fetchSetlistSongs(source.setlist)
            : fetchLineupSongs(source.artists);
        try {
          return {data: await (dispatch as AppDispatch)(thunk)};
        } catch (error) {
          return {
            error: {
              code: getErrorCode(error),
              message: 'A catalogue request for the playlist draft failed',
            },
          };
        }
      },
      // The result depends on the artists' matches, which are not in the cache key.
      keepUnusedDataFor: 0,
    }),
  }),
});
