import {compact, difference, uniq} from 'es-toolkit';
import type {Pool, PoolClient} from 'pg';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import {
  countRecords,
  type PullResponse,
  type RecordsByTable,
} from '@stublight/domain/records/syncSchemas';
import {
  CONCERT_CHILD_TABLES,
  TABLE_NAMES,
} from '@stublight/domain/records/tables';
import {getOnlyRow} from '../database/getOnlyRow';
import {runInTransaction} from '../database/runInTransaction';
import {selectRecords} from './recordSql';

/** WatermelonDB rebuilds every index for a batch of 1,000 records or more. */
const MAX_PAGE_RECORD_COUNT = 999;
const INITIAL_CHANGE_COUNT = 950;

interface VersionRange {
  client: PoolClient;
  userId: string;
  since: number;
  until: number;
}

interface Change {
  table: TableName | 'purged_concerts';
  id: string;
  version: number;
}

const CHANGES_SQL = [...TABLE_NAMES, 'purged_concerts']
  .map(
    table =>
      `(select '${table}' as "table", id, version from ${table} where user_id = $1 and version > $2 order by version limit $3)`,
  )
  .join(' union all ');

async function selectChanges(
  client: PoolClient,
  userId: string,
  since: number,
): Promise<Change[]> {
  const {rows} = await client.query<Change>(
    `${CHANGES_SQL} order by version limit $3`,
    [userId, since, INITIAL_CHANGE_COUNT],
  );
  return rows;
}

function collectIds(
  records: RecordsByTable,
  tables: TableName[],
  field: string,
): unknown[] {
  return uniq(
    compact(
      tables
        .flatMap(table => records[table] ?? [])
        .map(record => record[field]),
    ),
  );
}

/**
 * Adds the records of later pages that this page refers to, so that a device
 * never holds a concert without its venue and artists.
 */
async function addReferencedRecords(
  {client, userId, until}: VersionRange,
  records: RecordsByTable,
): Promise<void> {
  async function addLaterRecords(
    table: TableName,
    column: string,
    ids: unknown[],
  ): Promise<SyncedRecord[]> {
    if (ids.length === 0) return [];
    // The subtraction keeps the planner from scanning all later versions.
    const laterRecords = await selectRecords(
      client,
      userId,
      table,
      `${column} = any($2) and version - $3 > 0`,
      [ids, until],
    );
    (records[table] ??= []).push(...laterRecords);
    return laterRecords;
  }

  async function addMergeTargets(table: 'artists' | 'venues'): Promise<void> {
    const targetIds = difference(
      collectIds(records, [table], 'mergedIntoId'),
      collectIds(records, [table], 'id'),
    );
    const targets = await addLaterRecords(table, 'id', targetIds);
    if (targets.length > 0) await addMergeTargets(table);
  }

  await addLaterRecords(
    'concerts',
    'id',
    difference(
      collectIds(records, CONCERT_CHILD_TABLES, 'concertId'),
      collectIds(records, ['concerts'], 'id'),
    ),
  );
  await addLaterRecords(
    'concert_artists',
    'concert_id',
    collectIds(records, ['concerts'], 'id'),
  );
  await addLaterRecords(
    'venues',
    'id',
    collectIds(records, ['concerts'], 'venueId'),
  );
  await addLaterRecords(
    'artists',
    'id',
    collectIds(records, TABLE_NAMES, 'artistId'),
  );
  await addMergeTargets('venues');
  await addMergeTargets('artists');
}

async function selectChangedRecords(
  {client, userId, since, until}: VersionRange,
  changes: Change[],
): Promise<RecordsByTable> {
  const records: RecordsByTable = {};
  for (const table of uniq(changes.map(change => change.table))) {
    if (table === 'purged_concerts') continue;
    records[table] = await selectRecords(
      client,
      userId,
      table,
      'version > $2 and version <= $3',
      [since, until],
    );
  }
  return records;
}

async function buildPage(
  client: PoolClient,
  userId: string,
  since: number,
  latestCursor: number,
  changes: Change[],
  isLastPage: boolean,
): Promise<PullResponse> {
  const cursor = isLastPage
    ? latestCursor
    : Math.max(...changes.map(change => change.version));
  const range = {client, userId, since, until: cursor};
  const records = await selectChangedRecords(range, changes);
  if (!isLastPage) await addReferencedRecords(range, records);

  const recordCount = countRecords(records);
  if (recordCount > MAX_PAGE_RECORD_COUNT && changes.length > 1) {
    const changeCount = Math.max(
      1,
      Math.floor((changes.length * INITIAL_CHANGE_COUNT) / recordCount),
    );
    return buildPage(
      client,
      userId,
      since,
      latestCursor,
      changes.slice(0, changeCount),
      false,
    );
  }
  const purgedConcertIds = changes
    .filter(change => change.table === 'purged_concerts')
    .map(change => change.id);
  return {records, purgedConcertIds, cursor, latestCursor};
}

/** Returns the next page after `since`, read from one snapshot. */
export function pullRecords(
  pool: Pool,
  userId: string,
  since: number,
): Promise<PullResponse> {
  return runInTransaction(
    pool,
    async client => {
      const {latestCursor} = getOnlyRow(
        await client.query<{latestCursor: number}>(
          'select sync_version as "latestCursor" from users where id = $1',
          [userId],
        ),
      );
      const changes = await selectChanges(client, userId, since);
      return buildPage(
        client,
        userId,
        since,
        latestCursor,
        changes,
        changes.length < INITIAL_CHANGE_COUNT,
      );
    },
    'repeatable read',
  );
}
