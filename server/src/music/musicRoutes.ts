import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {enforceRateLimit} from '../http/enforceRateLimit';
import {catalogRoutes} from './catalogRoutes';
import {linkRoutes} from './linkRoutes';
import {playlistRoutes} from './playlistRoutes';

/** Applies to each route, since all users share the provider's one limit. */
const USER_RATE_LIMIT = {maxRequestCount: 90, windowSeconds: 60};

export const musicRoutes: FastifyPluginAsyncZod = async server => {
  server.addHook('preHandler', async ({routeOptions, session}) => {
    if (routeOptions.config.isPublic) return;
    await enforceRateLimit(server.pool, {
      ...USER_RATE_LIMIT,
      key: `${routeOptions.url}:${session.userId}`,
    });
  });
  server.register(catalogRoutes);
  server.register(linkRoutes);
  server.register(playlistRoutes);
};
