import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ChatMessage} from '@stublight/domain/records/recordTypes';
import {selectRecords, excludeDeleted} from '../../../database/selectRows';

/** Oldest first. A question and its answer share `createdAt`, so the role orders them. */
export function selectChatMessages(database: Database): Promise<ChatMessage[]> {
  return selectRecords(
    database,
    'chat_messages',
    sql`${excludeDeleted('chat_messages')} order by createdAt, role = 'assistant'`,
  );
}
