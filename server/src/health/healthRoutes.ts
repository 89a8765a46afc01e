import {writeFile} from 'node:fs/promises';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {runWithTemporaryFile} from '../files/temporaryFiles';
import {HttpError} from '../http/HttpError';

const healthSchema = z.object({status: z.literal('ok')});
const HEALTHY = {status: 'ok'} as const;

export const healthRoutes: FastifyPluginAsyncZod = async server => {
  server.get(
    '/health',
    {
      config: {isPublic: true},
      logLevel: 'silent',
      schema: {
        summary: 'Check that the process is running',
        response: {200: healthSchema},
      },
    },
    () => HEALTHY,
  );

  server.get(
    '/ready',
    {
      config: {isPublic: true},
      logLevel: 'silent',
      schema: {
        summary: 'Check that PostgreSQL answers and that files can be written',
        response: {200: healthSchema},
      },
    },
    async () => {
      await server.pool.query('select').catch(() => {
        throw new HttpError(503, 'not_ready', 'PostgreSQL is unreachable');
      });
      await runWithTemporaryFile(server.config.FILES_DIRECTORY, temporaryPath =>
        writeFile(temporaryPath, 'ready'),
      ).catch(() => {
        throw new HttpError(
          503,
          'not_ready',
          'FILES_DIRECTORY is not writable',
        );
      });
      return HEALTHY;
    },
  );
};
