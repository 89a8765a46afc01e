import {omit} from 'es-toolkit';
import fc from 'fast-check';
import {toConcertInput} from '@stublight/domain/concerts/concertInput';
import {formatDiaryCsv} from '@stublight/domain/csvExport/formatDiaryCsv';
import {normalizeName} from '@stublight/domain/text/normalizeText';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {importCsv} from '../../../dev/import/importCsv';
import {addConcerts} from '../../../test/builders/addConcerts';
import {
  buildConcertInput,
  LEEDS_VENUE,
} from '../../../test/builders/buildConcertInput';
import {selectConcerts} from '../../database/queries/concertQueries';
import {buildDiaryCsv} from './exportCsv';

const FRAGMENTS = [
  'a',
  'É',
  '東',
  '🎸',
  ' ',
  ';',
  ',',
  '"',
  "'",
  '=',
  '+',
  '-',
  '@',
  ' / ',
  ' w/ ',
  ' @ ',
  '&amp;',
  'n/a',
  '0',
  'Solo',
];
const joinFragments = fragments =>
  fc
    .string({unit: fc.constantFrom(...fragments), maxLength: 5})
    .map(text => text.trim());

const text = joinFragments(FRAGMENTS);
const name = text.filter(Boolean);
const time = fc.constantFrom(null, '00:00', '07:30', '19:45');
const venue = fc.oneof(
  fc.constant(LEEDS_VENUE),
  fc.record({name, city: name, region: text, country: text}),
  fc.record({
    name: fc.uuid(),
    lat: fc.double({min: 1, max: 90, noNaN: true}),
    lng: fc.double({min: -180, max: -1e-9, noNaN: true}),
    locationPrecision: fc.constant('exact'),
    timezone: fc.constantFrom(null, 'America/Chicago'),
  }),
);
const lineupEntry = fc.record({
  artist: fc.record({name}),
  role: fc.constantFrom('headliner', 'support'),
  wasSeen: fc.boolean(),
});
const price = fc.record({
  priceMinorUnits: fc.nat(9_999_999),
  currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
});
const concertInput = fc
  .tuple(
    fc.record({
      date: fc.constantFrom(
        '1950',
        '1994-02',
        '2019-03-04',
        `${new Date().getFullYear() + 2}-07-01`,
      ),
      doorsTime: time,
      startTime: time,
      endTime: time,
      venue,
      lineup: fc.array(lineupEntry, {minLength: 1, maxLength: 4}),
      status: fc.constantFrom('attended', 'missed', 'cancelled'),
      rating: fc.nat(5),
      favourite: fc.boolean(),
      tourName: fc.option(name),
      festivalName: fc.option(name),
      seat: fc.option(name),
      notes: joinFragments([...FRAGMENTS, '\n', '\t']),
      companions: fc.uniqueArray(name, {selector: normalizeName, maxLength: 3}),
    }),
    fc.option(price),
  )
  .map(([fields, priceFields]) => ({...fields, ...priceFields}));

/** Returns every concert's values without ids, in a fixed order. */
async function selectDiaryValues(database) {
  const concerts = await selectConcerts(database, {filter: {}}, Date.now());
  return concerts
    .map(toConcertInput)
    .map(input =>
      JSON.stringify({
        ...input,
        venue: omit(input.venue, ['id']),
        lineup: input.lineup.map(entry => ({
          ...entry,
          artist: entry.artist.name,
        })),
      }),
    )
    .sort();
}

async function exportAndImport(source, target) {
  await importCsv(
    target,
    Buffer.from(await buildDiaryCsv(source, Date.now())),
    Date.now(),
  );
}

function assertForAnyDiary(checkDiary) {
  return fc.assert(
    fc.asyncProperty(fc.array(concertInput, {minLength: 1}), async inputs => {
      const database = await createMemoryDatabase();
      await addConcerts(database, ...inputs, inputs[0]);
      await checkDiary(database, await selectDiaryValues(database));
    }),
    {seed: 7, numRuns: 40},
  );
}

test('an export imports into an empty diary with the same values', () =>
  assertForAnyDiary(async (source, expected) => {
    const target = await createMemoryDatabase();

    await exportAndImport(source, target);

    expect(await selectDiaryValues(target)).toEqual(expected);
  }));

test('an export imported into its own diary changes nothing', () =>
  assertForAnyDiary(async (database, expected) => {
    await exportAndImport(database, database);

    expect(await selectDiaryValues(database)).toEqual(expected);
  }));

test('starts with a byte order mark', () => {
  expect(formatDiaryCsv([])).toMatch(/^\ufeffDate,Artist,/);
});

test.each(['=1+1', '+44', '-2+3', '@SUM(A1)', '=A1\nsecond line'])(
  'keeps %j as text in a spreadsheet',
  notes => {
    expect(formatDiaryCsv([buildConcertInput({notes})])).toContain(
      `,"'${notes}",`,
    );
  },
);
