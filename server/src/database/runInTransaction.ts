import {noop} from 'es-toolkit';
import type {Pool, PoolClient} from 'pg';

type IsolationLevel = 'read committed' | 'repeatable read';

export async function runInTransaction<Result>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<Result>,
  isolationLevel: IsolationLevel = 'read committed',
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`begin isolation level ${isolationLevel}`);
    const result = await runQueries(client);
    await client.query('commit');
    return result;
  } catch (error) {
    // On a lost connection the rollback fails too, which must not hide `error`.
    await client.query('rollback').catch(noop);
    throw error;
  } finally {
    client.release();
  }
}
