import type {FastifyBaseLogger} from 'fastify';
import {runner} from 'node-pg-migrate';
import type {Pool} from 'pg';
import {MIGRATIONS_DIRECTORY} from '../paths';

/** Waits for an advisory lock, so replicas can start together. */
export async function runMigrations(
  pool: Pool,
  logger: FastifyBaseLogger,
): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL (${error.message || error.code})`,
    );
  });
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
  } finally {
    client.release();
  }
}
