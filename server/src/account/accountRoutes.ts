import {accountSchema} from '@stublight/domain/account/accountSchemas';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {getAccount} from './accounts';

export const accountRoutes: FastifyPluginAsyncZod = async server => {
  server.get(
    '/account',
    {
      schema: {
        summary: 'Get the signed-in account',
        response: {200: accountSchema},
      },
    },
    request => getAccount(server.pool, server.config, request.session.userId),
  );
};
