import compress, {type FastifyCompressOptions} from '@fastify/compress';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  DEFAULT_PAGE_BYTES,
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pushRequestSchema,
  pushResponseSchema,
  type PullResponse,
} from '@stublight/domain/records/syncSchemas';
import {createPageSource} from './createPageSource';
import {limitLargePushes} from './limitLargePushes';
import {pushRecords} from './pushRecords';

/** An account's pushes take one lock, so a second running push would only occupy a connection. */
const PUSH_LIMIT = {maxRunningCount: 1, maxOpenCount: 2};
const PULL_LIMIT = {maxRunningCount: 1, maxOpenCount: 128};

export const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['gzip'],
  requestEncodings: ['gzip'],
  // Each chunk waits for the event loop, which is reading the next page.
  zlibOptions: {level: 3, chunkSize: 128 * 1024},
};

export const syncRoutes: FastifyPluginAsyncZod = async server => {
  await server.register(compress, COMPRESSION_OPTIONS);
  limitLargePushes(server);
  const getPage = createPageSource(server.pool);

  server.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      config: {concurrencyLimit: PUSH_LIMIT},
      schema: {
        summary: 'Merge changed records into the diary',
        body: pushRequestSchema,
        response: {200: pushResponseSchema},
      },
    },
    async request => ({
      ...(await pushRecords(
        server.pool,
        server.config,
        request.session.userId,
        request.body.records,
      )),
      serverTime: Date.now(),
    }),
  );

  server.get(
    '/sync/pull',
    {
      config: {concurrencyLimit: PULL_LIMIT},
      schema: {
        summary: 'Get one page of the records that changed after a cursor',
        querystring: pullQuerySchema,
      },
    },
    async (request, reply): Promise<PullResponse | Buffer> => {
      const {since, maxBytes = DEFAULT_PAGE_BYTES} = request.query;
      if (since === request.session.syncVersion)
        return {
          records: {},
          purgedConcertIds: [],
          cursor: since,
          latestCursor: since,
          serverTime: Date.now(),
        };
      const page = await getPage(request.session, since, maxBytes);
      reply.type('application/json');
      return page.json;
    },
  );
};
