import rateLimit from '@fastify/rate-limit';
import {millisecondsInMinute} from 'date-fns/constants';
import type {FastifyInstance} from 'fastify';
import {HttpError} from './HttpError';

/**
 * Refuses a flood before it costs a query. Each replica counts in its own
 * memory; a limit that must be exact uses `enforceRateLimit`.
 */
export async function limitRequestsPerIp(
  server: FastifyInstance,
): Promise<void> {
  await server.register(rateLimit, {
    // The plugin's own hooks would run after the session query.
    global: false,
    max: server.config.REQUESTS_PER_IP_PER_MINUTE,
    timeWindow: millisecondsInMinute,
    errorResponseBuilder: (_, {max}) =>
      new HttpError(
        429,
        'rate_limited',
        `Request count exceeds ${max} per minute`,
      ),
  });
  server.addHook('onRequest', server.rateLimit());
}
