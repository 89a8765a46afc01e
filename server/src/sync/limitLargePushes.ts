import type {FastifyInstance} from 'fastify';
import {enforceRateLimit} from '../http/enforceRateLimit';

/** Several times the app's largest page. */
const LARGE_PUSH_LENGTH = 4_000_000;
const LARGE_PUSH_INTERVAL_SECONDS = 10;

/**
 * Parsing a large push blocks every other request, so an account gets one in
 * each interval. Only the JSON parser sees the length after decompression.
 */
export function limitLargePushes(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => {
      if (body.length <= LARGE_PUSH_LENGTH) {
        parseJson(request, body, done);
        return;
      }
      enforceRateLimit(server.pool, {
        key: `large-push:${request.session.userId}`,
        maxRequestCount: 1,
        windowSeconds: LARGE_PUSH_INTERVAL_SECONDS,
      }).then(() => parseJson(request, body, done), done);
    },
  );
}
