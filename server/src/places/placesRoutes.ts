import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  locateRequestSchema,
  locateResponseSchema,
  placeSearchQuerySchema,
  placeSearchResponseSchema,
} from '@stublight/domain/places/placeSchemas';
import {locateVenues} from './locate/locateVenues';
import {searchPlaces} from './searchPlaces';
import {selectVisitedPlaces} from './visitedPlaces';

export const placesRoutes: FastifyPluginAsyncZod = async server => {
  const {pool} = server;

  server.get(
    '/places/search',
    {
      schema: {
        summary: 'Search venues and cities',
        querystring: placeSearchQuerySchema,
        response: {200: placeSearchResponseSchema},
      },
    },
    async ({query, session}) => {
      const visitedPlaces = await selectVisitedPlaces(pool, session.userId);
      return {places: await searchPlaces(pool, query, visitedPlaces)};
    },
  );

  server.post(
    '/places/locate',
    {
      schema: {
        summary: 'Locate a batch of typed or imported venues',
        body: locateRequestSchema,
        response: {200: locateResponseSchema},
      },
    },
    ({body, session}) => locateVenues(pool, session.userId, body),
  );
};
