import type {Database} from '@nozbe/watermelondb';
import {filterAsync, uniq} from 'es-toolkit';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {
  Attachment,
  TableName,
} from '@stublight/domain/records/recordTypes';
import {
  CONCERT_CHILD_TABLES,
  TABLE_NAMES,
} from '@stublight/domain/records/tables';
import type {FileCheck} from '../replication/rescuePurgedConcerts';
import {
  excludeDeleted,
  selectCount,
  selectRecords,
  toSqlList,
} from '../selectRows';
import {resolveConcerts} from './resolveConcerts';

/** A queued child record of a concert counts as a change to that concert. */
const KINDS_BY_TABLE = {
  concerts: 'concerts',
  concert_artists: 'concerts',
  setlist_items: 'concerts',
  attachments: 'concerts',
  playlist_tracks: 'concerts',
  reminders: 'concerts',
  artists: 'artists',
  venues: 'venues',
  wishlist_items: 'wishlistItems',
  chat_messages: 'chatMessages',
  import_jobs: 'importJobs',
  preferences: 'preferences',
  skipped_suggestions: 'preferences',
} as const satisfies Record<TableName, string>;

export type UnsyncedKind = (typeof KINDS_BY_TABLE)[TableName] | 'uploads';

const UNSYNCED_KINDS = uniq<UnsyncedKind>([
  'concerts',
  'uploads',
  ...Object.values(KINDS_BY_TABLE),
]);

export interface UnsyncedCount {
  kind: UnsyncedKind;
  count: number;
}

function buildQueuedIdsSql(table: TableName): Sql {
  const column = CONCERT_CHILD_TABLES.includes(table) ? 'concertId' : 'id';
  return sql`select ${raw(column)} from ${raw(table)} where _status in ('created', 'updated')`;
}

function buildUnsyncedSql(kind: UnsyncedKind): Sql {
  const tables = TABLE_NAMES.filter(table => KINDS_BY_TABLE[table] === kind);
  return join(tables.map(buildQueuedIdsSql), ' union ');
}

/** Returns the attachments that are not uploaded and that `isIncluded` accepts. */
async function selectUploads(
  database: Database,
  isIncluded: FileCheck,
): Promise<Attachment[]> {
  const attachments = await selectRecords(
    database,
    'attachments',
    sql`uploadState <> 'uploaded' and ${excludeDeleted('attachments')}`,
  );
  return filterAsync(attachments, isIncluded);
}

/** Counts the files that neither the server nor this device has. */
export async function countMissingFiles(
  database: Database,
  hasFile: FileCheck,
): Promise<number> {
  const attachments = await selectUploads(
    database,
    async attachment => !(await hasFile(attachment)),
  );
  return attachments.length;
}

/** Counts what exists only on this device. Returns no entry for a kind that is fully synced. */
export async function countUnsyncedItems(
  database: Database,
  hasFile: FileCheck,
): Promise<UnsyncedCount[]> {
  const uploads = await selectUploads(database, hasFile);
  const counts = await Promise.all(
    UNSYNCED_KINDS.map(async kind => ({
      kind,
      count:
        kind === 'uploads'
          ? uploads.length
          : await selectCount(
              database,
              sql`select count(*) as count from (${buildUnsyncedSql(kind)})`,
            ),
    })),
  );
  return counts.filter(({count}) => count > 0);
}

export async function selectUnsyncedConcerts(
  database: Database,
  hasFile: FileCheck,
  limit: number,
  nowMs: number,
): Promise<ResolvedConcert[]> {
  const uploads = await selectUploads(database, hasFile);
  const uploadConcertIds = uniq(uploads.map(upload => upload.concertId)).slice(
    0,
    limit,
  );
  const records = await selectRecords(
    database,
    'concerts',
    sql`(id in (${buildUnsyncedSql('concerts')}) or id in ${toSqlList(uploadConcertIds)})
        and ${excludeDeleted('concerts')} order by startAt desc limit ${limit}`,
  );
  return resolveConcerts(database, records, nowMs);
}

/** True if a record that the shared ticket of `concert` shows has a queued change. */
export async function hasUnsyncedTicket(
  database: Database,
  {id, venue, lineup}: ResolvedConcert,
): Promise<boolean> {
  const tables: TableName[] = [
    'concerts',
    'concert_artists',
    'playlist_tracks',
    'artists',
    'venues',
  ];
  const ids = [id, venue.id, ...lineup.map(entry => entry.artist.id)];
  const count = await selectCount(
    database,
    sql`with queued(id) as (${join(tables.map(buildQueuedIdsSql), ' union ')})
        select count(*) as count from queued where id in ${toSqlList(ids)}`,
  );
  return count > 0;
}
