import sql from 'sql-template-tag';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {selectRecords} from '../../database/selectRows';
import {addChatExchange, clearChat} from './chatMessages';
import {selectChatMessages} from './queries/selectChatMessages';

async function createChat() {
  const database = await createMemoryDatabase();
  await addChatExchange(
    database,
    'Question 1',
    {text: 'Answer 1', citedConcertIds: []},
    1_000,
  );
  await addChatExchange(
    database,
    'Question 2',
    {text: 'Answer 2', citedConcertIds: []},
    2_000,
  );
  return database;
}

test('lists each question before its answer', async () => {
  const messages = await selectChatMessages(await createChat());

  expect(messages.map(({text}) => text)).toEqual([
    'Question 1',
    'Answer 1',
    'Question 2',
    'Answer 2',
  ]);
});

test('blanks the text of the messages that it deletes', async () => {
  const database = await createChat();

  await clearChat(database, 9_000);

  expect(await selectRecords(database, 'chat_messages', sql`1`)).toMatchObject(
    Array(4).fill({text: '', deletedAt: 9_000}),
  );
});
