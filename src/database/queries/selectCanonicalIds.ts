import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import {selectRows} from '../selectRows';
import {buildAliasesSql, type MergeableTable} from './mergeSql';

/** Maps the id of each merged record to its canonical id. */
export async function selectCanonicalIds(
  database: Database,
  table: MergeableTable,
): Promise<Map<string, string>> {
  const aliases = await selectRows<{id: string; canonicalId: string}>(
    database,
    sql`select id, canonicalId from ${buildAliasesSql(table)}`,
  );
  return new Map(aliases.map(alias => [alias.id, alias.canonicalId]));
}
