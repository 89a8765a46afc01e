import Fastify, {type FastifyInstance} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import type {Pool} from 'pg';
import {accountRoutes} from './account/accountRoutes';
import {appLinkRoutes} from './appLinks/appLinkRoutes';
import {assistantRoutes} from './assistant/assistantRoutes';
import {appleNotificationRoutes} from './auth/appleNotificationRoutes';
import {emailSignInRoutes} from './auth/emailSignInRoutes';
import {platformSignInRoutes} from './auth/platformSignInRoutes';
import {requireSessions} from './auth/requireSessions';
import {sessionRoutes} from './auth/sessionRoutes';
import {billingRoutes, type BillingOptions} from './billing/billingRoutes';
import {capabilitiesRoutes} from './capabilities/capabilitiesRoutes';
import type {Config} from './config';
import {createPool} from './database/createPool';
import {expiredRowsJob} from './database/expiredRowsJob';
import {runMigrations} from './database/runMigrations';
import {filesRoutes} from './files/filesRoutes';
import {healthRoutes} from './health/healthRoutes';
import {handleError, handleUnknownRoute} from './http/handleError';
import {limitConcurrentRequests} from './http/limitConcurrentRequests';
import {limitRequestsPerIp} from './http/limitRequestsPerIp';
import {setSecurityHeaders} from './http/setSecurityHeaders';
import {legalRoutes} from './legal/legalRoutes';
import {createLoggingOptions} from './logging/createLoggingOptions';
import {musicRoutes} from './music/musicRoutes';
import {registerOpenApi} from './openApi/registerOpenApi';
import {loadBundledPlaces} from './places/dataset/loadBundledPlaces';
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

/** A route that takes more sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 1024 * 1024;

const PLUGINS = [
  healthRoutes,
  capabilitiesRoutes,
  emailSignInRoutes,
  platformSignInRoutes,
  appleNotificationRoutes,
  sessionRoutes,
  accountRoutes,
  syncRoutes,
  filesRoutes,
  placesRoutes,
  musicRoutes,
  weatherRoutes,
  sharingRoutes,
  appLinkRoutes,
  legalRoutes,
  assistantRoutes,
  purgeJob,
  expiredRowsJob,
];

/** Migrates the database, loads the bundled places and returns a server that is not yet listening. */
export async function createServer(
  config: Config,
  billingOptions: BillingOptions,
): Promise<FastifyInstance> {
  const server = Fastify({
    ...createLoggingOptions(config.LOG_LEVEL),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    // There is no total timeout, so an upload on a slow link can finish.
    connectionTimeout: config.IDLE_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  });
  const pool = createPool(
    config.DATABASE_URL,
    server.log,
    config.DATABASE_POOL_SIZE,
  );
  server.addHook('onClose', () => pool.end());
  await runMigrations(pool, server.log);
  await loadBundledPlaces(pool);

  server.decorate('config', config);
  server.decorate('pool', pool);
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  setSecurityHeaders(server);
  await limitRequestsPerIp(server);
  requireSessions(server);
  limitConcurrentRequests(server);
  await registerOpenApi(server);
  for (const plugin of PLUGINS) server.register(plugin);
  server.register(billingRoutes, billingOptions);
  return server;
}
