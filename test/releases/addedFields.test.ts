import {z} from 'zod';
import {recordSchemas} from '@stublight/domain/records/recordSchemas';
import {SCHEMA_CHANGES} from '../../src/database/schemaChanges';
import {readReleasedFile, readReleasedJson} from './releasedFiles';

// This file adds two fields as a release would, before it imports the modules that read the schemas.
recordSchemas.concerts = recordSchemas.concerts.extend({
  encoreCount: z.int().default(9),
  tags: z.array(z.string()).default([]),
});
SCHEMA_CHANGES.push({
  toVersion: SCHEMA_CHANGES.length + 2,
  addedTables: [],
  addedColumns: [
    ['concerts', 'encoreCount'],
    ['concerts', 'tags'],
  ],
});
const {formatArchiveJson, parseArchiveJson} =
  await import('@stublight/domain/archive/archiveFormat');
const {mergeRecords} = await import('@stublight/domain/records/mergeRecords');
const {createMemoryDatabase} =
  await import('../../dev/database/createMemoryDatabase');
const {parsePushedRecords} =
  await import('../../server/src/sync/parsePushedRecords');
const {syncRecords} =
  await import('../../src/database/replication/syncRecords');
const {selectRecordsByIds} = await import('../../src/database/selectRows');

const releasedPage = readReleasedJson('pullResponse.json');
const [releasedConcert] = releasedPage.records.concerts;
const fieldTimestamps = {
  ...releasedConcert.fieldTimestamps,
  encoreCount: releasedConcert.updatedAt,
};
/** The released app keeps the timestamp of a pulled field, and drops its value. */
const releasedRecords = {
  ...releasedPage.records,
  concerts: [{...releasedConcert, fieldTimestamps}],
};

test('a migration gives stored records the defaults', async () => {
  const database = await createMemoryDatabase(
    readReleasedFile('device.sqlite'),
  );

  expect(
    await selectRecordsByIds(database, 'concerts', [releasedConcert.id]),
  ).toMatchObject([{encoreCount: 9, tags: []}]);
});

test('an upgraded device pulls a field that it skipped', async () => {
  const database = await createMemoryDatabase(
    readReleasedFile('device.sqlite'),
  );
  const records = {concerts: [{...releasedConcert, encoreCount: 2}]};

  await syncRecords(database, {
    pullRecords: async since => ({
      ...releasedPage,
      records: since === 0 ? records : {},
    }),
    getMaxPushBytes: () => Infinity,
    pushRecords: async () => ({rejections: []}),
  });

  expect(
    await selectRecordsByIds(database, 'concerts', [releasedConcert.id]),
  ).toMatchObject([{encoreCount: 2}]);
});

test.each([
  ['a push', () => parsePushedRecords(releasedRecords)],
  ['an archive', () => parseArchiveJson(formatArchiveJson(releasedRecords, 0))],
])(
  'a field absent from %s takes no part in the merge',
  (_source, parseRecords) => {
    const [concert] = parseRecords().records.concerts;
    const storedConcert = {...concert, encoreCount: 2, fieldTimestamps: {}};

    expect(mergeRecords('concerts', concert, storedConcert).encoreCount).toBe(
      2,
    );
  },
);
