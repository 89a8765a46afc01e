import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import {selectRecords} from '../../database/selectRows';

export async function selectTicketAttachmentId(
  database: Database,
  concertId: string,
): Promise<string | null> {
  const [ticket] = await selectRecords(
    database,
    'attachments',
    sql`concertId = ${concertId} and kind = 'ticket' and deletedAt is null order by createdAt limit 1`,
  );
  return ticket?.id ?? null;
}
