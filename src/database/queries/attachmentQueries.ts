import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {selectRecords, excludeDeleted, selectRows} from '../selectRows';

/** Returns tickets, then photos, then documents, each oldest first. */
export function selectAttachments(
  database: Database,
  concertId: string,
): Promise<Attachment[]> {
  return selectRecords(
    database,
    'attachments',
    sql`concertId = ${concertId} and ${excludeDeleted('attachments')}
        order by kind <> 'ticket', kind <> 'photo', createdAt, fileName, id`,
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
