import {range} from 'es-toolkit';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {applyUserEdit} from '@stublight/domain/records/stampRecords';
import {
  buildArtist,
  buildAttachment,
  buildConcertRecords,
  combineRecords,
} from '../../../test/builders/buildRecords';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';
import {runInTransaction} from '../database/runInTransaction';
import {purgeConcerts} from './purgedConcerts';

const api = setUpTestApi();
let user;
let records;
let concert;

beforeEach(async () => {
  user = await createTestUser(api);
  records = buildConcertRecords();
  [concert] = records.concerts;
});

const editConcert = (changes, delayMs) =>
  applyUserEdit('concerts', concert, changes, concert.updatedAt + delayMs);
const getRejectionCodes = response =>
  response.rejections.map(rejection => rejection.code);

function buildImport(concertCount) {
  const importJobId = createRandomId();
  return combineRecords(
    range(concertCount).map(() => buildConcertRecords({importJobId})),
  );
}

test('returns pushed records unchanged in a pull', async () => {
  await user.pushRecords(records);

  expect((await user.pullRecords()).records).toEqual(records);
});

test('keeps the cursor after a replayed push', async () => {
  await user.pushRecords(records);
  const {cursor} = await user.pullRecords();

  await user.pushRecords(records);

  expect((await user.pullRecords()).cursor).toBe(cursor);
});

test('keeps the later edit when the earlier one arrives last', async () => {
  await user.pushRecords({
    ...records,
    concerts: [editConcert({notes: 'later'}, 9_000)],
  });

  await user.pushRecords({concerts: [editConcert({notes: 'earlier'}, 5_000)]});

  expect((await user.pullRecords()).records.concerts[0].notes).toBe('later');
});

test('ignores a pushed shareToken', async () => {
  await user.pushRecords({
    ...records,
    concerts: [{...concert, shareToken: 'chosen'}],
  });

  expect((await user.pullRecords()).records.concerts[0].shareToken).toBeNull();
});

test('names the field and the limit of an oversized value', async () => {
  const {rejections} = await user.pushRecords({
    concerts: [{...concert, notes: 'x'.repeat(10_001)}],
  });

  expect(rejections).toEqual([
    {
      table: 'concerts',
      id: concert.id,
      code: 'invalid_record',
      message: expect.stringMatching(/notes.*10000/),
    },
  ]);
});

test.each([
  ['NUL', {notes: 'a\0b'}],
  ['an unpaired surrogate', {notes: '\ud83c'}],
  ['a date before 1950', {localDate: '1949-12-31'}],
  ['a date more than five years ahead', {localDate: '2999-01-01'}],
  ['an unknown timezone', {timezone: 'Mars/Olympus'}],
  ['a rating of 6', {rating: 6}],
])('rejects a concert with %s', async (_, overrides) => {
  expect(
    getRejectionCodes(
      await user.pushRecords({concerts: [{...concert, ...overrides}]}),
    ),
  ).toEqual(['invalid_record']);
});

test('stores the valid records beside a rejected one', async () => {
  const artist = buildArtist();

  await user.pushRecords({artists: [buildArtist({name: ''}), artist]});

  expect((await user.pullRecords()).records).toEqual({artists: [artist]});
});

test('rejects the dependants of a missing venue', async () => {
  const {rejections} = await user.pushRecords({...records, venues: []});

  expect(rejections).toMatchObject([
    {table: 'concerts', code: 'missing_reference'},
    {table: 'concert_artists', code: 'missing_reference'},
  ]);
});

test('rejects a new concert without a lineup', async () => {
  expect(
    getRejectionCodes(
      await user.pushRecords({...records, concert_artists: []}),
    ),
  ).toEqual(['missing_lineup']);
});

test('rejects the 51st attachment of a concert', async () => {
  const attachments = range(51).map(() =>
    buildAttachment({concertId: concert.id}),
  );

  expect(
    getRejectionCodes(await user.pushRecords({...records, attachments})),
  ).toEqual(['attachment_limit_exceeded']);
});

test('accepts an attachment that replaces one of 50 in the same push', async () => {
  const attachments = range(50).map(() =>
    buildAttachment({concertId: concert.id}),
  );
  await user.pushRecords({...records, attachments});
  const deletedAttachment = applyUserEdit(
    'attachments',
    attachments[0],
    {deletedAt: Date.now()},
    Date.now(),
  );

  const response = await user.pushRecords({
    attachments: [buildAttachment({concertId: concert.id}), deletedAttachment],
  });

  expect(response.rejections).toEqual([]);
});

test('rejects the 51st imported concert and its lineup on a free account', async () => {
  expect(getRejectionCodes(await user.pushRecords(buildImport(51)))).toEqual([
    'import_limit_exceeded',
    'missing_reference',
  ]);
});

test('accepts a large import from an account whose premium has lapsed', async () => {
  await api.server.pool.query(
    `update users set granted_premium_expires_at = '2020-01-01' where id = $1`,
    [user.id],
  );

  expect((await user.pushRecords(buildImport(51))).rejections).toEqual([]);
});

test('does not recreate a purged concert', async () => {
  await user.pushRecords(records);
  await runInTransaction(api.server.pool, client =>
    purgeConcerts(client, user.id, [concert.id]),
  );
  const {cursor} = await user.pullRecords();

  await user.pushRecords({
    ...records,
    concerts: [editConcert({notes: 'late'}, 5_000)],
  });

  expect(await user.pullRecords(cursor)).toEqual(
    expect.objectContaining({records: {}, purgedConcertIds: [concert.id]}),
  );
});

test('refuses more than 5,000 records in one request', async () => {
  const response = await user.pushRecords({
    artists: range(5_001).map(() => ({id: ''})),
  });

  expect(response).toEqual({
    code: 'invalid_request',
    message: expect.stringMatching(/records.*5000/),
  });
});

test('refuses a body over 16 MiB', async () => {
  const response = await user.pushRecords({
    artists: [{id: 'x'.repeat(2 ** 24)}],
  });

  expect(response).toEqual({
    code: 'body_too_large',
    message: 'body exceeds the limit of 16777216 bytes',
  });
});

describe('another account', () => {
  let otherUser;

  beforeEach(async () => {
    await user.pushRecords(records);
    otherUser = await createTestUser(api);
  });

  test('pulls none of the records', async () => {
    expect((await otherUser.pullRecords()).records).toEqual({});
  });

  test('cannot overwrite a record by its id', async () => {
    await otherUser.pushRecords({
      ...records,
      concerts: [editConcert({notes: 'overwritten'}, 5_000)],
    });

    expect((await user.pullRecords()).records).toEqual(records);
  });

  test('cannot attach a record to the concert', async () => {
    const response = await otherUser.pushRecords({
      attachments: [buildAttachment({concertId: concert.id})],
    });

    expect(getRejectionCodes(response)).toEqual(['missing_reference']);
  });
});
