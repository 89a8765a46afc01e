import type {
  Album,
  ArtistMusic,
  CatalogArtist,
  Song,
} from '@stublight/domain/music/catalogSchemas';
import type {
  LibraryPlaylist,
  SongQuery,
} from '@stublight/domain/music/playlistSchemas';
import {api} from '../../store/api';

export const musicApi = api.injectEndpoints({
  endpoints: builder => ({
    searchCatalogArtists: builder.query<CatalogArtist[], string>({
      query: text => ({path: '/music/artists', query: {text}}),
    }),
    matchCatalogArtists: builder.mutation<(CatalogArtist | null)[], string[]>({
      query: names => ({
        path: '/music/artist-matches',
        method: 'POST',
        body: {names},
      }),
    }),
    matchCatalogSongs: builder.mutation<(Song | null)[], SongQuery[]>({
      query: songs => ({
        path: '/music/song-matches',
        method: 'POST',
        body: {songs},
      }),
    }),
    listTopSongs: builder.mutation<Song[][], string[]>({
      query: catalogIds => ({
        path: '/music/top-songs',
        method: 'POST',
        body: {catalogIds},
      }),
    }),
    getArtistMusic: builder.query<ArtistMusic, string>({
      query: catalogId => ({path: `/music/artists/${catalogId}`}),
    }),
    getSimilarArtists: builder.query<CatalogArtist[], string>({
      query: catalogId => ({path: `/music/artists/${catalogId}/similar`}),
    }),
    getAlbum: builder.query<Album, string>({
      query: catalogId => ({path: `/music/albums/${catalogId}`}),
    }),
    saveLibraryPlaylist: builder.mutation<
      {playlistId: string},
      LibraryPlaylist
    >({
      query: body => ({path: '/music/playlists', method: 'POST', body}),
    }),
    startMusicLink: builder.mutation<{url: string}, void>({
      query: () => ({path: '/music/link', method: 'POST'}),
    }),
    deleteMusicLink: builder.mutation<null, void>({
      query: () => ({path: '/music/link', method: 'DELETE'}),
    }),
  }),
});
