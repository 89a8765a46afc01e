import {applyUserEdit} from '@stublight/domain/records/stampRecords';
import {buildConcertRecords} from '../../../test/builders/buildRecords';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';

// A concert has four records, so a second one is over the limit by one.
const api = setUpTestApi({MAX_RECORDS_PER_ACCOUNT: '7'});
let user;
let storedConcert;
let secondPush;

beforeEach(async () => {
  user = await createTestUser(api);
  const records = buildConcertRecords();
  [storedConcert] = records.concerts;
  await user.pushRecords(records);
  secondPush = await user.pushRecords(buildConcertRecords());
});

test('rejects a concert together with the lineup that does not fit', () => {
  expect(secondPush.rejections).toMatchObject([
    {table: 'concerts', code: 'record_limit_exceeded'},
    {table: 'concert_artists', code: 'record_limit_exceeded'},
  ]);
});

test('reports the record count and its limit', async () => {
  expect(await user.getStorageUsage()).toMatchObject({
    recordCount: 6,
    maxRecordCount: 7,
  });
});

test.each([
  ['an edit', {notes: 'Front row'}],
  ['a deletion', {deletedAt: 1_700_000_000_000}],
])('stores %s at the limit', async (_name, fields) => {
  await user.pushRecords({
    concerts: [applyUserEdit('concerts', storedConcert, fields, Date.now())],
  });

  expect((await user.pullRecords()).records.concerts).toMatchObject([fields]);
});
