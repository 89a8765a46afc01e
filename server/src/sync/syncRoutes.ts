import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pushRequestSchema,
  pushResponseSchema,
  type PullResponse,
} from '@stublight/domain/records/syncSchemas';
import {pullRecords} from './pullRecords';
import {pushRecords} from './pushRecords';

export const syncRoutes: FastifyPluginAsyncZod = async server => {
  server.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Merge changed records into the diary',
        body: pushRequestSchema,
        response: {200: pushResponseSchema},
      },
    },
    request =>
      pushRecords(
        server.pool,
        server.config,
        request.session.userId,
        request.body.records,
      ),
  );

  server.get(
    '/sync/pull',
    {
      schema: {
        summary: 'Get one page of the records that changed after a cursor',
        querystring: pullQuerySchema,
      },
    },
    async (request): Promise<PullResponse> => {
      const {userId, syncVersion} = request.session;
      const {since} = request.query;
      const page =
        since === syncVersion
          ? {
              records: {},
              purgedConcertIds: [],
              cursor: since,
              latestCursor: since,
            }
          : await pullRecords(server.pool, userId, since);
      return {...page, serverTime: Date.now()};
    },
  );
};
