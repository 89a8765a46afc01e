// PLACEHOLDER
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

export const weatherRoutes: FastifyPluginAsyncZod = async () => {};
