import Fastify from 'fastify';
import type {Pool} from 'pg';
import {createPool} from '../../database/createPool';
import {runMigrations} from '../../database/runMigrations';
import {loadBundledPlaces} from './loadBundledPlaces';

/** Returns a pool on a migrated database with the bundled places, for a script that runs no server. */
export async function openSeededPool(databaseUrl: string): Promise<Pool> {
  const silentLogger = Fastify({logger: false}).log;
  const pool = createPool(databaseUrl, silentLogger);
  try {
    await runMigrations(pool, silentLogger);
    await loadBundledPlaces(pool);
    return pool;
  } catch (error) {
    await pool.end();
    throw error;
  }
}
