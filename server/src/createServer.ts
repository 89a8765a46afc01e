import helmet from '@fastify/helmet';
import Fastify, {type FastifyInstance} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import type {Pool} from 'pg';
import {accountRoutes} from './account/accountRoutes';
import {assistantRoutes} from './assistant/assistantRoutes';
import {emailSignInRoutes} from './auth/emailSignInRoutes';
import {requireSessions} from './auth/requireSessions';
import {capabilitiesRoutes} from './capabilities/capabilitiesRoutes';
import type {Config} from './config';
import {createPool} from './database/createPool';
import {runMigrations} from './database/runMigrations';
import {filesRoutes} from './files/filesRoutes';
import {handleError, handleUnknownRoute} from './http/handleError';
import {musicRoutes} from './music/musicRoutes';
import {placesRoutes} from './places/placesRoutes';
import {purgeJob} from './purge/purgeJob';
import {sharingRoutes} from './sharing/sharingRoutes';
import {syncRoutes} from './sync/syncRoutes';
import {weatherRoutes} from './weather/weatherRoutes';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    pool: Pool;
  }
}

const PLUGINS = [
  capabilitiesRoutes,
  emailSignInRoutes,
  accountRoutes,
  syncRoutes,
  filesRoutes,
  placesRoutes,
  musicRoutes,
  weatherRoutes,
  sharingRoutes,
  assistantRoutes,
  purgeJob,
];

/** Migrates the database and returns a server that is not yet listening. */
export async function createServer(config: Config): Promise<FastifyInstance> {
  const server = Fastify({logger: {level: config.LOG_LEVEL}});
  const pool = createPool(config.DATABASE_URL, server.log);
  server.addHook('onClose', () => pool.end());
  await runMigrations(pool, server.log);

  server.decorate('config', config);
  server.decorate('pool', pool);
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  await server.register(helmet);
  requireSessions(server);
  for (const plugin of PLUGINS) server.register(plugin);
  return server;
}
