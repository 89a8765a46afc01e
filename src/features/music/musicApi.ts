import {api} from '../../store/api';
import type {
  Album,
  ArtistMusic,
  CatalogArtist,
} from '@stublight/domain/music/catalogSchemas';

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
    getArtistMusic: builder.query<ArtistMusic, string>({
      query: catalogId => ({path: `/music/artists/${catalogId}`}),
    }),
    getSimilarArtists: builder.query<CatalogArtist[], string>({
      query: catalogId => ({path: `/music/artists/${catalogId}/similar`}),
    }),
    getAlbum: builder.query<Album, string>({
      query: catalogId => ({path: `/music/albums/${catalogId}`}),
    }),
    startMusicLink: builder.mutation<{url: string}, void>({
      query: () => ({path: '/music/link', method: 'POST'}),
    }),
    deleteMusicLink: builder.mutation<null, void>({
      query: () => ({path: '/music/link', method: 'DELETE'}),
    }),
  }),
});
