import {hasUnsyncedChanges} from '@nozbe/watermelondb/sync';
import {range} from 'es-toolkit';
import sql, {raw} from 'sql-template-tag';
import {applyUserEdit} from '@stublight/domain/records/stampRecords';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {
  buildConcertRecords,
  combineRecords,
} from '../../../test/builders/buildRecords';
import {editConcertFields} from '../mutations/updateConcert';
import {resetDatabase} from '../resetDatabase';
import {selectCount, selectRecordsByIds, selectRows} from '../selectRows';
import {markPullCompleted} from './completedPull';
import {syncRecords} from './syncRecords';

/** After this page, the next four pages of one concert are one batch. */
const LARGE_PAGE = {
  records: combineRecords(range(20).map(() => buildConcertRecords())),
};
const SMALL_PAGE = {records: buildConcertRecords()};
const [CONCERT] = SMALL_PAGE.records.concerts;
const RATING_PAGE = {
  records: {
    concerts: [applyUserEdit('concerts', CONCERT, {rating: 2}, Date.now())],
  },
};

let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
});

/** A page can be a function, which runs when the device requests it. */
function pullPages(pages, targetDatabase = database) {
  return syncRecords(targetDatabase, {
    pullRecords: async since => ({
      records: {},
      purgedConcertIds: [],
      cursor: since + 1,
      latestCursor: pages.length,
      ...(typeof pages[since] === 'function'
        ? await pages[since]()
        : pages[since]),
    }),
    pushRecords: async () => ({rejections: []}),
    getMaxPushBytes: () => Infinity,
  });
}

const failRequest = () => Promise.reject(new Error('offline'));
const countConcerts = () =>
  selectCount(database, sql`select count(*) as count from concerts`);
const selectConcert = async () =>
  (await selectRecordsByIds(database, 'concerts', [CONCERT.id]))[0];
const selectAllRows = sourceDatabase =>
  Promise.all(
    TABLE_NAMES.map(table =>
      selectRows(sourceDatabase, sql`select * from ${raw(table)} order by id`),
    ),
  );

test('stores the rows that a later pull does', async () => {
  const pages = [LARGE_PAGE, {...SMALL_PAGE, serverTime: 1}];
  const syncedDatabase = await createMemoryDatabase();
  await markPullCompleted(syncedDatabase);

  await pullPages(pages);
  await pullPages(pages, syncedDatabase);

  expect(await selectAllRows(database)).toEqual(
    await selectAllRows(syncedDatabase),
  );
});

test('queues nothing for a push', async () => {
  let hasQueuedChanges;

  await pullPages([
    LARGE_PAGE,
    SMALL_PAGE,
    async () => {
      hasQueuedChanges = await hasUnsyncedChanges({database});
    },
  ]);

  expect(hasQueuedChanges).toBe(false);
});

test('keeps the later copy of a record in one batch', async () => {
  await pullPages([LARGE_PAGE, SMALL_PAGE, RATING_PAGE]);

  expect(await selectConcert()).toMatchObject({rating: 2});
});

test('drops a concert that the next page purges', async () => {
  await pullPages([LARGE_PAGE, SMALL_PAGE, {purgedConcertIds: [CONCERT.id]}]);

  expect(await selectConcert()).toBeUndefined();
});

test('keeps the pages before a failed request', async () => {
  await expect(
    pullPages([LARGE_PAGE, SMALL_PAGE, failRequest]),
  ).rejects.toThrow('offline');

  expect(await countConcerts()).toBe(21);
});

test('merges an edit from before the pull completed', async () => {
  await pullPages([SMALL_PAGE, failRequest]).catch(() => {});
  await editConcertFields(database, CONCERT.id, {notes: 'Loud'}, Date.now());

  await pullPages([SMALL_PAGE, RATING_PAGE]);

  expect(await selectConcert()).toMatchObject({notes: 'Loud', rating: 2});
});

test('stores nothing once a sign-out has reset the database', async () => {
  await expect(
    pullPages([() => resetDatabase(database).then(() => LARGE_PAGE)]),
  ).rejects.toThrow('reset');

  expect(await countConcerts()).toBe(0);
});
