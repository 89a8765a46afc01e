import {range} from 'es-toolkit';
import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {buildDiaryItems} from '../diaryItems';
import {formatYearSummary} from '../formatYearSummary';
import {selectDiaryEntries} from './selectDiaryEntries';
import {selectDiaryYears} from './selectDiaryYears';

const NOW_MS = Date.parse('2027-01-08T12:00Z');

let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
});

function addFestivalDays(...dates) {
  return addConcerts(
    database,
    ...dates.map(date => ({date, festivalName: 'Green Man'})),
  );
}

/** Returns each year, followed by the dates of each of its entries. */
async function readDiary(filter = {}) {
  const items = buildDiaryItems(
    await selectDiaryYears(database, filter, NOW_MS),
    'list',
  );
  const lines = items.map(async ({diaryYear, block}) => {
    if (!block) return [diaryYear.year];
    const entries = await selectDiaryEntries(database, block, NOW_MS);
    return entries.map(({concerts}) =>
      concerts.map(concert => concert.localDate).join(' '),
    );
  });
  return (await Promise.all(lines)).flat();
}

async function readSummaries(view) {
  const years = await selectDiaryYears(database, {}, NOW_MS);
  return years.map(year =>
    formatYearSummary(year, {view, years, newArtistCount: 0}),
  );
}

test('lists concerts under their years, newest first', async () => {
  await addConcerts(
    database,
    {date: '2019'},
    {date: '2021-03-02'},
    {date: '2021-11-05'},
  );

  expect(await readDiary()).toEqual([
    2021,
    '2021-11-05',
    '2021-03-02',
    2019,
    '2019-01-01',
  ]);
});

test('makes one entry of a festival, around a concert between its days', async () => {
  await addFestivalDays('2024-08-16', '2024-08-18');
  await addConcerts(database, {date: '2024-08-17'});

  expect(await readDiary()).toEqual([
    2024,
    '2024-08-17',
    '2024-08-16 2024-08-18',
  ]);
});

test('files a festival over the new year under its first day', async () => {
  await addFestivalDays('2022-12-31', '2023-01-01');
  await addConcerts(database, {date: '2023-01-01', startTime: '01:00'});

  expect(await readDiary()).toEqual([
    2023,
    '2023-01-01',
    2022,
    '2022-12-31 2023-01-01',
  ]);
});

test('lists each concert once across the blocks of a year', async () => {
  const dates = range(28, 9, -1).map(day => `2024-05-${day}`);
  await addConcerts(database, ...dates.map(date => ({date})));

  expect(await readDiary()).toEqual([2024, ...dates]);
});

test('leaves out the years without a matching concert', async () => {
  await addConcerts(
    database,
    {date: '2021-03-02', companions: ['Priya']},
    {date: '2022-03-02'},
  );

  expect(await readDiary({companion: 'Priya'})).toEqual([2021, '2021-03-02']);
});

test('counts attended concerts and festivals in a summary', async () => {
  await addFestivalDays('2024-08-16', '2024-08-17');
  await addConcerts(database, {date: '2024-02-01', status: 'missed'});

  expect(await readSummaries('list')).toEqual(['2 shows · 1 festival']);
});

test('names a gap of more than a year', async () => {
  await addConcerts(database, {date: '2020-03-11'}, {date: '2021-06-18'});

  expect(await readSummaries('list')).toEqual([
    '1 show',
    '1 show, then 464 days without one',
  ]);
});

test('names no gap after a concert without a day', async () => {
  await addConcerts(database, {date: '2020'}, {date: '2021-06-18'});

  expect(await readSummaries('list')).toEqual(['1 show', '1 show']);
});

test('names the biggest year on the wall of stubs', async () => {
  await addConcerts(
    database,
    {date: '2023-01-05'},
    {date: '2023-02-05'},
    {date: '2024-01-05'},
  );

  expect(await readSummaries('stubs')).toEqual([
    '1 stub',
    '2 stubs · your biggest year',
  ]);
});
