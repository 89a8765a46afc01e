import {hasUnsyncedChanges} from '@nozbe/watermelondb/sync';
import {noop} from 'es-toolkit';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {editConcertFields} from '../mutations/updateConcert';
import {resetDatabase} from '../resetDatabase';
import {pushQueuedRecords} from './pushQueuedRecords';

let database;
let concertId;

beforeEach(async () => {
  database = await createMemoryDatabase();
  [concertId] = await addConcerts(database, {});
});

/** Returns the sent pages. The artist, the venue and the concert take one each. */
async function pushPages(onPage = noop, rejections = []) {
  const pages = [];
  await pushQueuedRecords(database, {
    getMaxPushBytes: () => 1,
    async pushRecords(page) {
      pages.push(page);
      await onPage(page);
      return {rejections};
    },
  });
  return pages;
}

const listQueuedTables = async () => (await pushPages()).flatMap(Object.keys);
const rateConcert = () =>
  editConcertFields(database, concertId, {rating: 4}, Date.now());

test('empties the queue', async () => {
  await pushPages();

  expect(await hasUnsyncedChanges({database})).toBe(false);
});

test('keeps a rejected record queued', async () => {
  await pushPages(noop, [{table: 'concerts', id: concertId}]);

  expect(await listQueuedTables()).toEqual(['concerts']);
});

test('keeps an edit made during the push queued', async () => {
  await pushPages(page => page.concerts && rateConcert());

  expect(await pushPages()).toMatchObject([{concerts: [{rating: 4}]}]);
});

test('queues an edit made after the push', async () => {
  await pushPages();

  await rateConcert();

  expect(await pushPages()).toMatchObject([{concerts: [{rating: 4}]}]);
});

test('resumes at the page that failed', async () => {
  await pushPages(
    page => page.venues && Promise.reject(new Error('offline')),
  ).catch(noop);

  expect(await listQueuedTables()).toEqual([
    'venues',
    'concerts',
    'concert_artists',
  ]);
});

test("notifies the observers of a pushed record's table", async () => {
  const onChange = vi.fn();
  database.get('concerts').changes.subscribe(onChange);

  await pushPages();

  expect(onChange).toHaveBeenCalledOnce();
});

test('stops once a sign-out has reset the database', async () => {
  await expect(
    pushPages(page => page.concerts && resetDatabase(database)),
  ).rejects.toThrow('The database was reset during the push');
});
