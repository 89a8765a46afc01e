import {Client} from 'pg';
import {inject} from 'vitest';

async function isBlockingQuery(client) {
  const {rowCount} = await client.query(
    'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
  );
  return rowCount > 0;
}

/**
 * Calls `startSync`, then `injectFault` while its push is between two writes:
 * past the artists, and waiting for a lock on the edited concert `concertId`.
 * Settles as `startSync` does.
 */
export async function interruptPush(concertId, startSync, injectFault) {
  const client = new Client(inject('databaseUrl'));
  await client.connect();
  await client.query('begin');
  await client.query('select from concerts where id = $1 for update', [
    concertId,
  ]);
  const sync = startSync();
  const settledSync = Promise.allSettled([sync]);
  try {
    await vi.waitUntil(() => isBlockingQuery(client), {timeout: 30_000});
    await injectFault();
    await settledSync;
  } finally {
    await client.end();
  }
  return sync;
}
