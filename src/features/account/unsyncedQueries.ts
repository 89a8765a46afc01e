import type {Database} from '@nozbe/watermelondb';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {CONCERT_CHILD_TABLES} from '@stublight/domain/records/tables';
import {resolveConcerts} from '../../database/queries/resolveConcerts';
import {selectCount, selectRecords} from '../../database/selectRows';

function buildQueuedIdsSql(table: TableName, column = 'id'): Sql {
  return sql`select ${raw(column)} from ${raw(table)} where _status in ('created', 'updated')`;
}

/** A queued lineup entry, song, attachment or reminder counts as a change to its concert. */
const QUEUED_CONCERT_IDS_SQL = join(
  [
    buildQueuedIdsSql('concerts'),
    ...CONCERT_CHILD_TABLES.map(table => buildQueuedIdsSql(table, 'concertId')),
  ],
  ' union ',
);

const UNSYNCED_SQL_BY_KIND = {
  concerts: QUEUED_CONCERT_IDS_SQL,
  uploads: sql`select concertId from attachments where uploadState <> 'uploaded' and deletedAt is null`,
  artists: buildQueuedIdsSql('artists'),
  venues: buildQueuedIdsSql('venues'),
  wishlistItems: buildQueuedIdsSql('wishlist_items'),
  chatMessages: buildQueuedIdsSql('chat_messages'),
  importJobs: buildQueuedIdsSql('import_jobs'),
  preferences: buildQueuedIdsSql('preferences'),
};

export type UnsyncedKind = keyof typeof UNSYNCED_SQL_BY_KIND;

export interface UnsyncedCount {
  kind: UnsyncedKind;
  count: number;
}

/** Counts what exists only on this device. Returns no entry for a kind that is fully synced. */
export async function countUnsyncedItems(
  database: Database,
): Promise<UnsyncedCount[]> {
  const counts = await Promise.all(
    Object.entries(UNSYNCED_SQL_BY_KIND).map(async ([kind, query]) => ({
      kind: kind as UnsyncedKind,
      count: await selectCount(
        database,
        sql`select count(*) as count from (${query})`,
      ),
    })),
  );
  return counts.filter(({count}) => count > 0);
}

export async function selectUnsyncedConcerts(
  database: Database,
  limit: number,
  nowMs: number,
): Promise<ResolvedConcert[]> {
  const {concerts, uploads} = UNSYNCED_SQL_BY_KIND;
  const records = await selectRecords(
    database,
    'concerts',
    sql`id in (${concerts} union ${uploads}) and deletedAt is null order by startAt desc limit ${limit}`,
  );
  return resolveConcerts(database, records, nowMs);
}
