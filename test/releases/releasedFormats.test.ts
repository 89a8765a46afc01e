import {randomUUID} from 'node:crypto';
import {mapValues, pick, sortBy} from 'es-toolkit';
import {Client} from 'pg';
import sql from 'sql-template-tag';
import {z} from 'zod';
import {getFieldDefaults} from '@stublight/domain/records/fieldDefaults';
import {getFieldGroups} from '@stublight/domain/records/fieldGroups';
import {recordSchemas} from '@stublight/domain/records/recordSchemas';
import {getFieldNames} from '@stublight/domain/records/tables';
import {createMemoryDatabase} from '../../dev/database/createMemoryDatabase';
import {importCsv} from '../../dev/import/importCsv';
import {
  dropDatabase,
  ensureDatabaseExists,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/postgres';
import {createPool} from '../../server/src/database/createPool';
import {runMigrations} from '../../server/src/database/runMigrations';
import {pullRecords} from '../../server/src/sync/pullRecords';
import {selectConcerts} from '../../src/database/queries/concertQueries';
import {syncRecords} from '../../src/database/replication/syncRecords';
import {selectRows} from '../../src/database/selectRows';
import {selectAllRecords} from '../../src/features/export/queries/archiveQueries';
import {restoreArchive} from '../../src/features/export/restoreArchive';
import {createSyncTransport} from '../../src/sync/syncTransport';
import {createFakeFileStorage} from '../fakes/createFakeFileStorage';
import {createFakeZipArchiver} from '../fakes/createFakeZipArchiver';
import {createTestUser, setUpTestApi} from '../server/testApi';
import {readReleasedFile, readReleasedJson} from './releasedFiles';

const api = setUpTestApi();
const RELEASED_SCHEMAS = readReleasedJson('recordSchemas.json');

const sortRecords = records =>
  mapValues(records, tableRecords => sortBy(tableRecords, ['id']));
const openReleasedDatabase = () =>
  createMemoryDatabase(readReleasedFile('device.sqlite'));

describe.each(Object.keys(RELEASED_SCHEMAS))('the schema of %s', table => {
  const releasedFields = Object.keys(RELEASED_SCHEMAS[table]);

  test('keeps the type of each released field', () => {
    const {properties} = z.toJSONSchema(recordSchemas[table], {io: 'input'});

    expect(pick(properties, releasedFields)).toEqual(RELEASED_SCHEMAS[table]);
  });

  test('has a default for each added field', () => {
    const addedFields = getFieldNames(table).filter(
      field => !releasedFields.includes(field),
    );

    expect(Object.keys(getFieldDefaults(table))).toEqual(addedFields);
  });

  test('has no timestamp shared by a released and an added field', () => {
    const mixedGroups = getFieldGroups(table).filter(
      group =>
        new Set(group.map(field => releasedFields.includes(field))).size > 1,
    );

    expect(mixedGroups).toEqual([]);
  });
});

describe('the released SQLite database', () => {
  test('opens with every record', async () => {
    const records = await selectAllRecords(await openReleasedDatabase());

    expect(sortRecords(records)).toMatchObject(
      readReleasedJson('deviceRecords.json'),
    );
  });

  test('migrates to the columns and indexes of a new database', async () => {
    const query = sql`select object.name as objectName, info.name as columnName
      from sqlite_master object left join pragma_table_info(object.name) info order by 1, 2`;

    expect(await selectRows(await openReleasedDatabase(), query)).toEqual(
      await selectRows(await createMemoryDatabase(), query),
    );
  });

  test('recomputes the derived columns', async () => {
    const rows = await selectRows(
      await openReleasedDatabase(),
      sql`select nameKey from venues where name = 'Óbudai-sziget'`,
    );

    expect(rows).toEqual([{nameKey: 'obudaisziget'}]);
  });

  test('pushes its queued edits', async () => {
    const user = await createTestUser(api);
    await user.pushRecords(readReleasedJson('pullResponse.json').records);

    await syncRecords(
      await openReleasedDatabase(),
      createSyncTransport(() => ({apiUrl: api.url, token: user.token})),
    );

    expect((await user.pullRecords()).records.concerts).toEqual(
      expect.arrayContaining([
        expect.objectContaining({notes: 'Edited offline'}),
        expect.objectContaining({localDate: '2025-02-01'}),
      ]),
    );
  });
});

test('the released PostgreSQL diary migrates with every record', async () => {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `stublight_test_${randomUUID()}`,
  );
  await ensureDatabaseExists(databaseUrl);
  const pool = createPool(databaseUrl, api.server.log);
  onTestFinished(() => pool.end().then(() => dropDatabase(databaseUrl)));
  // The dump clears its connection's search_path.
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(readReleasedFile('postgres.sql').toString());
  await client.end();

  await runMigrations(pool, api.server.log);

  const {rows} = await pool.query('select id from users');
  const {json} = await pullRecords(pool, rows[0].id, 0, Infinity);
  const page = JSON.parse(json);
  const expected = readReleasedJson('pullResponse.json');
  expect(sortRecords(page.records)).toMatchObject(
    sortRecords(expected.records),
  );
  expect(page.purgedConcertIds).toEqual(expected.purgedConcertIds);
});

test('the server stores every record of the released push body', async () => {
  const user = await createTestUser(api);
  await user.pushRecords(readReleasedJson('pullResponse.json').records);
  const {cursor} = await user.pullRecords();

  const response = await user.sendRequest(
    'POST',
    '/sync/push',
    readReleasedJson('pushBody.json'),
  );

  expect(response.json()).toMatchObject({rejections: []});
  expect(
    mapValues(
      (await user.pullRecords(cursor)).records,
      records => records.length,
    ),
  ).toEqual({artists: 1, concerts: 2, concert_artists: 1});
});

test('the released archive restores every concert and file', async () => {
  const fileStorage = createFakeFileStorage();
  const {uri} = fileStorage.addTemporaryFile(
    'archive.zip',
    readReleasedFile('archive.zip'),
  );

  const report = await restoreArchive(
    await createMemoryDatabase(),
    {fileStorage, zipArchiver: createFakeZipArchiver(fileStorage)},
    uri,
  );

  expect(report).toMatchObject({
    addedConcertCount: 5,
    addedFileCount: 2,
    invalidRecordCount: 0,
    missingFileCount: 0,
  });
});

test('the released CSV export imports every concert', async () => {
  const database = await createMemoryDatabase();

  await importCsv(database, readReleasedFile('export.csv'), Date.now());

  expect(
    await selectConcerts(database, {filter: {}, order: 'oldest'}, Date.now()),
  ).toMatchObject([
    {
      localDate: '2016-03-01',
      datePrecision: 'month',
      priceMinorUnits: 8800,
      currency: 'JPY',
    },
    {
      festivalName: 'Sziget',
      priceMinorUnits: 15000,
      currency: 'HUF',
      venue: {name: 'Óbudai-sziget'},
    },
    {localDate: '2022-06-12', venue: {name: 'Roundhouse'}},
    {
      startAt: Date.parse('2024-11-23T19:30Z'),
      endAt: Date.parse('2024-11-23T23:00Z'),
      rating: 5,
      favourite: true,
      tourName: 'Blue Weekend',
      notes: 'Front row,\n"loud"',
      companions: ['Sam', 'Zoë'],
      seat: 'Standing',
      priceMinorUnits: 4250,
      lineup: [
        {artist: {name: 'Wolf Alice'}},
        {artist: {name: 'Bloxx'}, role: 'support'},
      ],
    },
    {localDate: '2025-02-01', lineup: [{artist: {name: 'Idles'}}]},
  ]);
});
