import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {catalogRoutes} from './catalogRoutes';
import {linkRoutes} from './linkRoutes';
import {playlistRoutes} from './playlistRoutes';

export const musicRoutes: FastifyPluginAsyncZod = async server => {
  server.register(catalogRoutes);
  server.register(linkRoutes);
  server.register(playlistRoutes);
};
