import type {FastifyBaseLogger} from 'fastify';
import {Pool, TypeOverrides, types, type PoolClient} from 'pg';

export type Queryable = Pool | PoolClient;

const CONNECTION_TIMEOUT_MS = 10_000;
/** TCP probes end a query whose PostgreSQL host has disappeared without closing the connection. */
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createPool(
  databaseUrl: string,
  logger: FastifyBaseLogger,
  maxConnectionCount?: number,
): Pool {
  const typeOverrides = new TypeOverrides();
  // Every bigint here is a count or epoch milliseconds, far below 2^53.
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  // The default parser would shift a date by the process's timezone.
  typeOverrides.setTypeParser(types.builtins.DATE, String);

  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    max: maxConnectionCount,
    types: typeOverrides,
  });
  // An error event without a listener would end the process. The pool emits it
  // for an idle client, and a checked-out client emits its own.
  const logConnectionError = (error: Error): void =>
    logger.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}
