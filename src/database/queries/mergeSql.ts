import sql, {raw, type Sql} from 'sql-template-tag';
import {toSqlList} from '../selectRows';

export type MergeableTable = 'artists' | 'venues';

/**
 * Returns a subquery of `(id, canonicalId)` for every merged record. A chain
 * ends at its last stored record; in a cycle the lowest id is canonical.
 * `> ''` means "is not null" in a form that uses the index.
 */
export function buildAliasesSql(table: MergeableTable): Sql {
  return raw(`(
    with recursive merge_paths(id, targetId) as (
      select id, mergedIntoId from ${table} where mergedIntoId > ''
      union
      select path.id, target.mergedIntoId
      from merge_paths path join ${table} target on target.id = path.targetId
      where target.mergedIntoId is not null
    )
    select path.id as id, min(target.id) as canonicalId
    from merge_paths path join ${table} target on target.id = path.targetId
    where not exists (select 1 from ${table} where id = target.mergedIntoId)
      or target.id in (select id from merge_paths where id = targetId)
    group by path.id
  )`);
}

/** Returns an expression for the canonical id of `idExpression`. Use it for one id, not for each row. */
export function buildCanonicalIdSql(
  table: MergeableTable,
  idExpression: Sql | string,
): Sql {
  return sql`coalesce((select canonicalId from ${buildAliasesSql(table)} alias where alias.id = ${idExpression}), ${idExpression})`;
}

/** Returns a subquery of `canonicalIds` and the ids of all records merged into them. */
export function buildMergedIdsSql(
  table: MergeableTable,
  canonicalIds: string[],
): Sql {
  const idList = toSqlList(canonicalIds);
  return sql`(
    select id from ${raw(table)} where id in ${idList}
    union all
    select id from ${buildAliasesSql(table)} where canonicalId in ${idList}
  )`;
}
