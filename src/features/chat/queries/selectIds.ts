import type {Database} from '@nozbe/watermelondb';
import type {Sql} from 'sql-template-tag';
import {selectRows} from '../../../database/selectRows';

/** `query` selects an `id` column. */
export async function selectIds(
  database: Database,
  query: Sql,
): Promise<string[]> {
  const rows = await selectRows<{id: string}>(database, query);
  return rows.map(row => row.id);
}
