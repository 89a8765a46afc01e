import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {addSetlist} from '../../../test/builders/addSetlist';
import {findEntityId, mergeByName} from '../../../test/builders/entityRecords';
import {renameEntity} from '../mutations/entityMutations';
import {resetDatabase} from '../resetDatabase';
import {
  selectConcertMatchPage,
  selectEntityMatchPage,
  selectSearchedText,
} from './searchPages';

const PAGE_RANGE = {offset: 0, limit: 10};

let database;
beforeEach(async () => {
  database = await createMemoryDatabase();
  const [concertId] = await addConcerts(
    database,
    {
      artists: ['Björk', 'Arca'],
      date: '2016-03-04',
      venue: {name: 'Palladium', city: 'Köln'},
      companions: ['Priya'],
      tourName: 'Vulnicura',
    },
    {
      artists: ['Belle & Sebastian'],
      date: '2016-11-02',
      venue: {name: 'St. Luke’s'},
      notes: 'We read an article, and it was 100% right about the encore',
    },
    {artists: ['M.I.A.', 'alt-J'], date: '2018-03'},
    {artists: ['Arctic Lake', '!!!', 'Jeremiah'], date: '1975'},
    {artists: ['The 1975', 'Wet Leg', 'Girlpool'], date: '2023-01-20'},
  );
  await addSetlist(database, concertId, 'Stonemilker');
});

async function searchConcerts(typedText) {
  const text = await selectSearchedText(database, 'concerts', typedText);
  const search = {filter: {}, text, order: 'oldest'};
  return (
    await selectConcertMatchPage(database, search, PAGE_RANGE, Date.now())
  ).items;
}

async function searchHeadliners(text) {
  return (await searchConcerts(text)).map(
    ({concert}) => concert.headliner.name,
  );
}

test.each([
  ['BJORK koln', ['Björk']],
  ['belle and sebastian', ['Belle & Sebastian']],
  ['st lukes', ['Belle & Sebastian']],
  ['mia', ['M.I.A.']],
  ['alt j', ['M.I.A.']],
  ['the arca', ['Björk']],
  ['!!!', ['Arctic Lake']],
  ['%', ['Belle & Sebastian']],
  ['2016', ['Björk', 'Belle & Sebastian']],
  ['march', ['Björk', 'M.I.A.']],
  ['january', ['The 1975']],
  ['arca mar 2016', ['Björk']],
  ['2nd november', ['Belle & Sebastian']],
  ['2016-11', ['Belle & Sebastian']],
  ['1975', ['Arctic Lake', 'The 1975']],
  ['the 1975', ['The 1975']],
  ['arca 2018', []],
  ['mogwai', []],
])('"%s" finds %j', async (text, expectedNames) => {
  expect(await searchHeadliners(text)).toEqual(expectedNames);
});

test.each([
  ['Sebastain 2016', 'sebastian 2016'],
  ['bjrok paladium', 'bjork palladium'],
  ['artic lake', 'arctic lake'],
  ['wet-leg', 'wet leg'],
  ['girlpo ol', 'girlpool'],
  ['artic', 'artic'],
  ['2017', '2017'],
  ['mai', 'mai'],
])('searches "%s" as "%s"', async (text, expectedText) => {
  expect(await selectSearchedText(database, 'concerts', text)).toBe(
    expectedText,
  );
});

test.each([
  ['bjork 2016', []],
  ['arca', [{kind: 'artist', text: 'Arca'}]],
  ['priya', [{kind: 'companion', text: 'Priya'}]],
  ['vulnicura', [{kind: 'tour', text: 'Vulnicura'}]],
  ['milker', [{kind: 'song', text: 'Stonemilker'}]],
  ['right', [{kind: 'notes', text: '…was 100% right about the encore'}]],
])('says why "%s" matched', async (text, expectedReasons) => {
  expect((await searchConcerts(text))[0].reasons).toEqual(expectedReasons);
});

test('finds every concert of an artist by a merged name', async () => {
  await mergeByName(database, 'artists', 'Girlpool', 'Björk');

  expect(await searchHeadliners('girlpool')).toEqual(['Björk', 'The 1975']);
});

test('finds a venue by its name before a rename', async () => {
  const id = await findEntityId(database, 'venues', 'Palladium');
  await renameEntity(database, 'venues', id, 'E-Werk', Date.now());

  const page = await selectEntityMatchPage(
    database,
    {table: 'venues', text: 'palladium'},
    PAGE_RANGE,
    Date.now(),
  );

  expect(page.items).toMatchObject([
    {entity: {name: 'E-Werk'}, otherName: 'Palladium'},
  ]);
});

test('finds a concert that was added after a search', async () => {
  await searchConcerts('mogwai');

  await addConcerts(database, {artists: ['Mogwai']});

  expect(await searchHeadliners('mogwai')).toEqual(['Mogwai']);
});

test('suggests no word of an erased diary', async () => {
  await searchConcerts('bjork');

  await resetDatabase(database);

  expect(await selectSearchedText(database, 'concerts', 'bjrok')).toBe('bjrok');
});
