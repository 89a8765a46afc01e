import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {deviceSchema} from '@stublight/domain/account/accountSchemas';
import {idSchema} from '@stublight/domain/records/recordSchemas';
import {revokeSession, selectDevices} from './sessions';

export const sessionRoutes: FastifyPluginAsyncZod = async server => {
  const {pool} = server;

  server.get(
    '/sessions',
    {
      schema: {
        summary: 'List the signed-in devices',
        response: {200: z.array(deviceSchema)},
      },
    },
    request => selectDevices(pool, request.session),
  );

  server.delete(
    '/sessions/current',
    {schema: {summary: 'Sign this device out'}},
    async ({session}, reply) => {
      await revokeSession(pool, session.userId, session.id);
      return reply.status(204).send();
    },
  );

  server.delete(
    '/sessions/:sessionId',
    {
      schema: {
        summary: 'Sign a device out, if it is still signed in',
        params: z.object({sessionId: idSchema}),
      },
    },
    async ({session, params}, reply) => {
      await revokeSession(pool, session.userId, params.sessionId);
      return reply.status(204).send();
    },
  );
};
