import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {
  selectRecords,
  excludeDeleted,
  selectRows,
  toSqlList,
} from '../selectRows';

const OLDEST_FIRST_SQL = sql`captureTime is null, captureTime, createdAt, fileName, id`;

/** Returns tickets, then photos, then documents, each oldest first. */
export function selectAttachments(
  database: Database,
  concertId: string,
): Promise<Attachment[]> {
  return selectRecords(
    database,
    'attachments',
    sql`concertId = ${concertId} and ${excludeDeleted('attachments')}
        order by kind <> 'ticket', kind <> 'photo', ${OLDEST_FIRST_SQL}`,
  );
}

/** Returns, for each concert that has one, the chosen cover or else the first photo. */
export function selectCovers(
  database: Database,
  concertIds: string[],
): Promise<Attachment[]> {
  const isOwnAttachment = sql`concertId = concerts.id and ${excludeDeleted('attachments')}`;
  return selectRecords(
    database,
    'attachments',
    sql`id in (
      select coalesce(
        (select id from attachments where ${isOwnAttachment} and id = concerts.coverAttachmentId),
        (select id from attachments where ${isOwnAttachment} and kind = 'photo' order by ${OLDEST_FIRST_SQL} limit 1)
      ) from concerts where id in ${toSqlList(concertIds)}
    )`,
  );
}

export function selectAttachmentKeys(
  database: Database,
): Promise<Pick<Attachment, 'id' | 'concertId' | 'storageKey'>[]> {
  return selectRows(
    database,
    sql`select id, concertId, storageKey from attachments where ${excludeDeleted('attachments')}`,
  );
}

/** Returns the tickets and documents on the server of the concerts that start after `minStartAt`. */
export function selectUploadedTickets(
  database: Database,
  minStartAt: number,
): Promise<Attachment[]> {
  return selectRecords(
    database,
    'attachments',
    sql`kind <> 'photo' and uploadState = 'uploaded' and ${excludeDeleted('attachments')} and concertId in (
      select id from concerts where ${excludeDeleted('concerts')} and startAt > ${minStartAt}
    )`,
  );
}

/** The server takes a file only after its record, so this omits queued records. Tickets come first. */
export function selectPendingUploads(
  database: Database,
): Promise<Attachment[]> {
  return selectRecords(
    database,
    'attachments',
    sql`uploadState = 'pending' and ${excludeDeleted('attachments')} and _status = 'synced'
        order by kind <> 'ticket', createdAt`,
  );
}

export function selectFailedUploads(database: Database): Promise<Attachment[]> {
  return selectRecords(
    database,
    'attachments',
    sql`uploadState = 'failed' and ${excludeDeleted('attachments')}`,
  );
}
