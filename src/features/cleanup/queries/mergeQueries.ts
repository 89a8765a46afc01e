import type {Database} from '@nozbe/watermelondb';
import sql, {raw} from 'sql-template-tag';
import {findSimilarNames} from '@stublight/domain/cleanup/findSimilarNames';
import {
  ENTITY_COLUMNS,
  type Entity,
} from '../../../database/queries/entityQueries';
import {
  buildAliasesSql,
  type MergeableTable,
} from '../../../database/queries/mergeSql';
import type {Page, PageRange} from '../../../database/queries/pageQueries';
import {
  selectEntityMatchPage,
  type EntityMatch,
} from '../../../database/search/searchPages';
import {selectRows} from '../../../database/selectRows';

export function selectMergedEntities(
  database: Database,
  table: MergeableTable,
  canonicalId: string,
): Promise<Entity[]> {
  return selectRows(
    database,
    sql`select ${ENTITY_COLUMNS[table]} from ${buildAliasesSql(table)} alias
        join ${raw(table)} entity on entity.id = alias.id
        where alias.canonicalId = ${canonicalId} and entity.id <> ${canonicalId}
        order by normalizedName`,
  );
}

/** Lists what `source` can be merged into, the similar names first. */
export async function selectMergeTargetPage(
  database: Database,
  {table, text, source}: {table: MergeableTable; text: string; source: Entity},
  range: PageRange,
  nowMs: number,
): Promise<Page<EntityMatch>> {
  const records = await selectRows<Record<'id' | 'nameKey', string>>(
    database,
    sql`select id, nameKey from ${raw(table)}`,
  );
  const firstIds = findSimilarNames(records, source.name).map(({id}) => id);
  const search = {table, text, firstIds, excludedId: source.id};
  return selectEntityMatchPage(database, search, range, nowMs);
}
