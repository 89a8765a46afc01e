import type {FastifyRequest} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {
  albumSchema,
  artistMatchRequestSchema,
  artistMusicSchema,
  catalogArtistSchema,
  catalogIdSchema,
  catalogNameSchema,
  songSchema,
} from '@stublight/domain/music/catalogSchemas';
import {mapInBatches} from '@stublight/domain/music/mapInBatches';
import {
  songMatchRequestSchema,
  topSongsRequestSchema,
} from '@stublight/domain/music/playlistSchemas';
import {getAlbum, getArtistAlbums} from './catalogAlbums';
import {
  findCatalogArtist,
  getSimilarArtists,
  searchCatalogArtists,
} from './catalogArtists';
import {getCatalogContext, type CatalogContext} from './catalogContext';
import {findCatalogSong, getTopSongs} from './catalogSongs';

const CONCURRENT_LOOKUP_COUNT = 5;

const paramsSchema = z.object({catalogId: catalogIdSchema});

/** Returns one result for each query, in order. A failure stops the remaining lookups. */
async function runLookups<Query, Result>(
  request: FastifyRequest,
  queries: Query[],
  runLookup: (context: CatalogContext, query: Query) => Promise<Result>,
): Promise<Result[]> {
  const context = await getCatalogContext(request);
  return mapInBatches(queries, CONCURRENT_LOOKUP_COUNT, batch =>
    Promise.all(batch.map(query => runLookup(context, query))),
  );
}

export const catalogRoutes: FastifyPluginAsyncZod = async server => {
  server.get(
    '/music/artists',
    {
      schema: {
        summary: 'Search the catalogue for artists',
        querystring: z.object({text: catalogNameSchema}),
        response: {200: z.array(catalogArtistSchema)},
      },
    },
    async request =>
      searchCatalogArtists(
        await getCatalogContext(request),
        request.query.text,
      ),
  );

  server.get(
    '/music/artists/:catalogId',
    {
      schema: {
        summary: "Get an artist's top songs and albums",
        params: paramsSchema,
        response: {200: artistMusicSchema},
      },
    },
    async request => {
      const context = await getCatalogContext(request);
      const [topSongs, albums] = await Promise.all([
        getTopSongs(context, request.params.catalogId),
        getArtistAlbums(context, request.params.catalogId),
      ]);
      return {topSongs, albums};
    },
  );

  server.get(
    '/music/artists/:catalogId/similar',
    {
      schema: {
        summary: 'List similar artists',
        params: paramsSchema,
        response: {200: z.array(catalogArtistSchema)},
      },
    },
    async request =>
      getSimilarArtists(
        await getCatalogContext(request),
        request.params.catalogId,
      ),
  );

  server.get(
    '/music/albums/:catalogId',
    {
      schema: {
        summary: 'Get an album with its songs',
        params: paramsSchema,
        response: {200: albumSchema},
      },
    },
    async request =>
      getAlbum(await getCatalogContext(request), request.params.catalogId),
  );

  server.post(
    '/music/artist-matches',
    {
      schema: {
        summary: 'Find the artist with exactly each name',
        body: artistMatchRequestSchema,
        response: {200: z.array(catalogArtistSchema.nullable())},
      },
    },
    request => runLookups(request, request.body.names, findCatalogArtist),
  );

  server.post(
    '/music/song-matches',
    {
      schema: {
        summary: 'Find the song for each artist name and title',
        body: songMatchRequestSchema,
        response: {200: z.array(songSchema.nullable())},
      },
    },
    request => runLookups(request, request.body.songs, findCatalogSong),
  );

  server.post(
    '/music/top-songs',
    {
      schema: {
        summary: 'List the top songs of each artist',
        body: topSongsRequestSchema,
        response: {200: z.array(z.array(songSchema))},
      },
    },
    request => runLookups(request, request.body.catalogIds, getTopSongs),
  );
};
