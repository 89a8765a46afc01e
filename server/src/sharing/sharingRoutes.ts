import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  shareLinkSchema,
  shareParamsSchema,
} from '@stublight/domain/sharing/sharingSchemas';
import {sharedTicketRoutes} from './sharedTicketRoutes';
import {buildShareUrl, clearShareToken, ensureShareToken} from './shareTokens';

export const sharingRoutes: FastifyPluginAsyncZod = async server => {
  server.register(sharedTicketRoutes);

  server.post(
    '/share/:concertId',
    {
      schema: {
        summary: "Create a concert's share link, or get the existing one",
        params: shareParamsSchema,
        response: {200: shareLinkSchema},
      },
    },
    async ({session, params}) => {
      const token = await ensureShareToken(
        server.pool,
        session.userId,
        params.concertId,
      );
      return {token, url: buildShareUrl(server.config.PUBLIC_URL, token)};
    },
  );

  server.delete(
    '/share/:concertId',
    {
      schema: {
        summary: "Revoke a concert's share link",
        params: shareParamsSchema,
      },
    },
    async ({session, params}, reply) => {
      await clearShareToken(server.pool, session.userId, params.concertId);
      return reply.status(204).send();
    },
  );
};
