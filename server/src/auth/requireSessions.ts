import type {FastifyInstance} from 'fastify';
import type {Queryable} from '../database/createPool';
import {HttpError} from '../http/HttpError';
import {
  createSessionResolver,
  findRevocation,
  type RequestSession,
  type SessionResolver,
} from './sessions';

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

async function authenticateToken(
  database: Queryable,
  resolveSession: SessionResolver,
  token: string | undefined,
): Promise<RequestSession> {
  if (token !== undefined) {
    const session = await resolveSession(token);
    if (session) return session;
    const revocation = await findRevocation(database, token);
    if (revocation) {
      throw new HttpError(
        401,
        'session_revoked',
        'The session was signed out, or its account was deleted',
        revocation.isAccountDeleted ? 'account_deleted' : undefined,
      );
    }
  }
  throw new HttpError(
    401,
    'unauthenticated',
    'The Authorization header holds no valid session token',
  );
}

/** Makes every route need a bearer token unless its config sets `isPublic`. */
export function requireSessions(server: FastifyInstance): void {
  const resolveSession = createSessionResolver(server.pool);
  server.decorateRequest('session');
  server.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/)?.[1];
    request.session = await authenticateToken(
      server.pool,
      resolveSession,
      token,
    );
  });
}
