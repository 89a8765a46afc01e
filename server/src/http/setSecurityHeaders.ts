import {noop} from 'es-toolkit';
import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';

/** A route can override each header. */
export function setSecurityHeaders(server: FastifyInstance): void {
  // @fastify/helmet would build this again for every request.
  const setHelmetHeaders = helmet();
  server.addHook('onRequest', async (request, reply) => {
    setHelmetHeaders(request.raw, reply.raw, noop);
    // A phone's HTTP cache would keep diary content after sign-out.
    reply.header('cache-control', 'no-store');
  });
}
