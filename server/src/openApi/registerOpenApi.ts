import swagger from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {apiErrorBodySchema} from '@stublight/domain/apiErrors';

/** Makes `server.swagger()` describe every route that is registered afterwards. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Stublight API', version: '1'},
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: input =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          security: input.route.config?.isPublic ? [] : [{session: []}],
          response: {
            ...(input.schema?.response ?? {'2xx': z.unknown()}),
            default: apiErrorBodySchema,
          },
        },
      }),
  });
}
