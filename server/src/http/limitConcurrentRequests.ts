import {finished} from 'node:stream';
import {limitAsync} from 'es-toolkit';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteOptions,
} from 'fastify';
import {discardBodySlowly} from './discardBodySlowly';
import {HttpError, RateLimitError} from './HttpError';

interface ConcurrencyLimit {
  /** The handlers that run at once. Other requests wait in order, without a database connection. */
  maxRunningCount: number;
  /** The requests that are open at once, running or waiting. Another gets 429 before its body is read. */
  maxOpenCount: number;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Applies to each account, or on a public route to each IP address. */
    concurrencyLimit?: ConcurrencyLimit;
  }
}

interface ClientQueue {
  openCount: number;
  runHandler(request: FastifyRequest, reply: FastifyReply): Promise<unknown>;
}

const DEFAULT_ACCOUNT_LIMIT = {maxRunningCount: 4, maxOpenCount: 128};
const RETRY_AFTER_SECONDS = 1;

function getClientId(request: FastifyRequest): string {
  return request.routeOptions.config.isPublic
    ? request.ip
    : request.session.userId;
}

function requireConnection(reply: FastifyReply): void {
  if (reply.raw.destroyed)
    throw new HttpError(400, 'request_aborted', 'The client disconnected');
}

function applyLimit(
  route: RouteOptions,
  {maxRunningCount, maxOpenCount}: ConcurrencyLimit,
): void {
  const {handler, onRequest = []} = route;
  const queuesByClientId = new Map<string, ClientQueue>();
  const resultsByRequest = new WeakMap<FastifyRequest, Promise<unknown>>();

  function getQueue(clientId: string): ClientQueue {
    const queue = queuesByClientId.get(clientId) ?? {
      openCount: 0,
      runHandler: limitAsync(
        async (request: FastifyRequest, reply: FastifyReply) => {
          requireConnection(reply);
          return handler.call(request.server, request, reply);
        },
        maxRunningCount,
      ),
    };
    queuesByClientId.set(clientId, queue);
    return queue;
  }

  async function admitRequest(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    const clientId = getClientId(request);
    const queue = getQueue(clientId);
    if (queue.openCount >= maxOpenCount) {
      discardBodySlowly(request.raw);
      throw new RateLimitError(
        `Open request count exceeds maxOpenCount ${maxOpenCount}`,
        RETRY_AFTER_SECONDS,
      );
    }
    queue.openCount += 1;
    finished(reply.raw, async () => {
      // A handler keeps running after its client disconnects.
      await Promise.allSettled([resultsByRequest.get(request)]);
      queue.openCount -= 1;
      if (queue.openCount === 0) queuesByClientId.delete(clientId);
    });
  }

  route.onRequest = [onRequest, admitRequest].flat();
  route.handler = (request, reply) => {
    requireConnection(reply);
    const result = getQueue(getClientId(request)).runHandler(request, reply);
    resultsByRequest.set(request, result);
    return result;
  };
}

/**
 * Keeps one client from occupying a replica: every route with a session has a
 * limit of its own, which `concurrencyLimit` in its config replaces.
 */
export function limitConcurrentRequests(server: FastifyInstance): void {
  server.addHook('onRoute', route => {
    const {concurrencyLimit, isPublic} = route.config ?? {};
    if (concurrencyLimit || !isPublic)
      applyLimit(route, concurrencyLimit ?? DEFAULT_ACCOUNT_LIMIT);
  });
}
