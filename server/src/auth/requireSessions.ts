import type {FastifyInstance} from 'fastify';
import {HttpError} from '../http/HttpError';
import {resumeSession, type RequestSession} from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Serves the route without a session. */
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** Unset on a public route. */
    session: RequestSession;
  }
}

/** Makes every route need a bearer token unless its config sets `isPublic`. */
export function requireSessions(server: FastifyInstance): void {
  server.decorateRequest('session');
  server.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/)?.[1];
    const session =
      token === undefined ? undefined : await resumeSession(server.pool, token);
    if (session === undefined) {
      throw new HttpError(
        401,
        'unauthenticated',
        'The Authorization header holds no valid session token',
      );
    }
    request.session = session;
  });
}
