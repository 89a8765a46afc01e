import {chunk} from 'es-toolkit';
import type {PoolClient} from 'pg';

const ROWS_PER_STATEMENT = 20_000;

/** Replaces the content of `table`. The keys of each row are column names. */
export async function replaceRows(
  client: PoolClient,
  table: string,
  rows: object[],
): Promise<void> {
  // Unlike `truncate`, `delete` lets other replicas read the old rows until the commit.
  await client.query(`delete from ${table}`);
  const columns = Object.keys(rows[0] ?? {}).join();
  for (const statementRows of chunk(rows, ROWS_PER_STATEMENT)) {
    await client.query(
      `insert into ${table} (${columns})
       select ${columns} from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(statementRows)],
    );
  }
  await client.query(`analyze ${table}`);
}
