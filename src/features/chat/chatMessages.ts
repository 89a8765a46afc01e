import type {Database} from '@nozbe/watermelondb';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {
  planCreation,
  planDeletion,
  planUserEdit,
} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import type {Answer} from './answers/AnswerScope';
import {selectChatMessages} from './queries/selectChatMessages';

export function addChatExchange(
  database: Database,
  question: string,
  answer: Answer,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planCreation('chat_messages', createRandomId(), {
      role: 'user',
      text: question,
      citedConcertIds: [],
    }),
    planCreation('chat_messages', createRandomId(), {
      role: 'assistant',
      ...answer,
    }),
  ]);
}

/** Also blanks each message, because a deleted record stays on the server and on every device. */
export function clearChat(database: Database, nowMs: number): Promise<void> {
  return writeChanges(database, nowMs, async () =>
    (await selectChatMessages(database)).flatMap(({id}) => [
      planUserEdit('chat_messages', id, {text: '', citedConcertIds: []}),
      planDeletion('chat_messages', id, nowMs),
    ]),
  );
}
