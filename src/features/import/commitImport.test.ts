import fc from 'fast-check';
import Papa from 'papaparse';
import sql from 'sql-template-tag';
import {toScheduleInput} from '@stublight/domain/concerts/concertSchedule';
import {DIARY_CSV_HEADERS} from '@stublight/domain/csvExport/formatDiaryCsv';
import {parseLogText} from '@stublight/domain/csvImport/formats/parseLogText';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {recordSchemas} from '@stublight/domain/records/recordSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {importCsv} from '../../../dev/import/importCsv';
import {planSuggestedImport} from '../../../dev/import/planSuggestedImport';
import {addConcerts} from '../../../test/builders/addConcerts';
import {buildCsvLines} from '../../../test/builders/planCsv';
import {
  planAutomaticEdit,
  planCreation,
  planUserEdit,
} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectConcerts} from '../../database/queries/concertQueries';
import {selectRecords} from '../../database/selectRows';
import {commitImport} from './commitImport';
import {undoImport} from './undoImport';

const NOW_MS = Date.UTC(2026, 5, 1);
const LATER_MS = NOW_MS + 60_000;
const CSV =
  'Date,Artist,Venue\n2019-03-14,Low,Koko\n2019-03-14,Beak,Koko\n2020,Slint,Scala\n2021,,Scala';

let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
});

const importText = text => importCsv(database, Buffer.from(text), NOW_MS);
const selectAll = table => selectRecords(database, table, sql`1`);
const getConcerts = () =>
  selectConcerts(database, {filter: {}, order: 'oldest'}, NOW_MS);
const getHeadliners = async () =>
  (await getConcerts()).map(concert => concert.headliner.name);

async function undoOnlyImport() {
  const [job] = await selectAll('import_jobs');
  await undoImport(database, job.id, LATER_MS + 60_000);
}

test('records the totals and the skipped rows in the import job', async () => {
  await importText(CSV);

  expect(await selectAll('import_jobs')).toMatchObject([
    {
      rowsTotal: 4,
      rowsImported: 3,
      rowsSkipped: 1,
      errors: [{rowNumber: 5, reason: 'missing_artist'}],
    },
  ]);
});

test('importing a file twice adds nothing', async () => {
  await importText(CSV);
  await importText(CSV);

  expect(await getHeadliners()).toEqual(['Low', 'Slint']);
});

test('importing again adds nothing after a venue was merged', async () => {
  await importText(CSV);
  const [first, second] = await getConcerts();
  await writeChanges(database, LATER_MS, () => [
    planUserEdit('venues', first.venueId, {mergedIntoId: second.venueId}),
  ]);

  await importText(CSV);

  expect(await getHeadliners()).toEqual(['Low', 'Slint']);
});

test('importing again adds nothing after an artist and a venue were renamed', async () => {
  await importText(CSV);
  const [{headliner, venueId}] = await getConcerts();
  await writeChanges(database, LATER_MS, () => [
    planUserEdit('artists', headliner.id, {name: 'Low (Duluth)'}),
    planUserEdit('venues', venueId, {name: 'Camden Palace'}),
  ]);

  await importText(CSV);

  expect(await getHeadliners()).toEqual(['Low (Duluth)', 'Slint']);
});

test.each([
  ['7:30', '10:30', '19:30', '22:30'],
  ['9:00', '1:30', '21:00', '01:30'],
  ['8:00', '12:15', '20:00', '00:15'],
  ['07:30', '10:30', '07:30', '10:30'],
  ['9:00', '17:00', '09:00', '17:00'],
  ['7:30 am', '10:30', '07:30', '10:30'],
])(
  'reads the times %s to %s as %s to %s',
  async (startText, endText, startTime, endTime) => {
    await importText(
      `Date,Artist,Venue,Start time,End time\n2019-03-14,Low,Koko,${startText},${endText}`,
    );

    expect((await getConcerts()).map(toScheduleInput)).toMatchObject([
      {startTime, endTime},
    ]);
  },
);

test('a cancelled import writes nothing', async () => {
  const plan = planSuggestedImport(
    [parseLogText(buildCsvLines(600).join('\n'))],
    {
      today: '2026-06-01',
    },
  );
  const controller = new AbortController();

  const importJobId = await commitImport(database, plan, {
    fileName: 'a.csv',
    nowMs: NOW_MS,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(importJobId).toBeNull();
  expect((await Promise.all(TABLE_NAMES.map(selectAll))).flat()).toEqual([]);
});

test("undo deletes only the import's concerts", async () => {
  await addConcerts(database, {artists: ['Duster']});
  await importText(CSV);

  await undoOnlyImport();

  expect(await getHeadliners()).toEqual(['Duster']);
});

test.each([
  [
    'keeps',
    'a rating',
    id => planUserEdit('concerts', id, {rating: 4}),
    ['Low'],
  ],
  [
    'keeps',
    'a new child record',
    concertId =>
      planCreation('reminders', createRandomId(), {
        concertId,
        offsetMinutes: 60,
      }),
    ['Low'],
  ],
  [
    'deletes',
    'an automatic edit',
    id => planAutomaticEdit('concerts', id, {timezone: 'Asia/Tokyo'}),
    [],
  ],
])(
  'undo %s a concert after %s',
  async (_outcome, _name, planChange, expected) => {
    await importText(CSV);
    const [concert] = await getConcerts();
    await writeChanges(database, LATER_MS, () => [planChange(concert.id)]);

    await undoOnlyImport();

    expect(await getHeadliners()).toEqual(expected);
  },
);

test('any optional cells give records that the server accepts', async () => {
  const optionalHeaders = DIARY_CSV_HEADERS.slice(4);
  const cell = fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.double().map(String),
    fc.integer({min: -200, max: 200}).map(String),
    fc.constantFrom(
      'x'.repeat(300),
      '🎸'.repeat(101),
      '99999999999',
      '25:61',
      '23:00',
      'Europe/Oslo',
    ),
  );
  const rows = fc.sample(fc.tuple(...optionalHeaders.map(() => cell)), {
    seed: 4,
    numRuns: 200,
  });
  const csv = Papa.unparse([
    ['Date', 'Artist', 'Venue', ...optionalHeaders],
    ...rows.map((cells, index) => [
      '2019-03-14',
      'Low',
      `Room ${index}`,
      ...cells,
    ]),
  ]);

  await importText(csv);

  expect(await getConcerts()).toHaveLength(200);
  for (const table of TABLE_NAMES)
    expect(
      recordSchemas[table].array().safeParse(await selectAll(table)).error,
    ).toBeUndefined();
});

test('an undo that removes nothing reports 0', async () => {
  await importText(CSV);
  const [job] = await selectAll('import_jobs');
  for (const {id} of await selectAll('concerts'))
    await writeChanges(database, LATER_MS, () => [
      planUserEdit('concerts', id, {favourite: true}),
    ]);

  expect(await undoImport(database, job.id, LATER_MS)).toBe(0);
});
