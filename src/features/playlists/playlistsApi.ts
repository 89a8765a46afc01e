import type {PlaylistDraft} from '@stublight/domain/music/playlistDraft';
import type {
  LibraryPlaylist,
  SongQuery,
} from '@stublight/domain/music/playlistSchemas';
import {api} from '../../store/api';
import {getErrorCode} from '../../store/getErrorCode';
import type {AppDispatch} from '../../store/storeTypes';
import {fetchLineupSongs, type LineupArtist} from '../music/fetchLineupSongs';
import {fetchSetlistSongs} from './fetchSetlistSongs';

type DraftSource = {setlist: SongQuery[]} | {artists: LineupArtist[]};

export const playlistsApi = api.injectEndpoints({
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
    saveLibraryPlaylist: builder.mutation<
      {playlistId: string},
      LibraryPlaylist
    >({
      query: body => ({path: '/music/playlists', method: 'POST', body}),
    }),
  }),
});
