import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {selectRecords} from '../../database/selectRows';

/** Returns tickets, then photos, then documents, each oldest first. */
export function selectAttachments(
  database: Database,
  concertId: string,
): Promise<Attachment[]> {
  return selectRecords(
    database,
    'attachments',
    sql`concertId = ${concertId} and deletedAt is null
        order by kind <> 'ticket', kind <> 'photo', createdAt, fileName, id`,
  );
}
