import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {selectConcert} from '../../database/queries/concertQueries';
import {selectCompanionDetails} from './queries/selectCompanionDetails';
import {renameCompanion} from './renameCompanion';

let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
});

const selectPriya = () => selectCompanionDetails(database, 'Priya', Date.now());

test('counts the attended concerts under any case of the whole name', async () => {
  await addConcerts(
    database,
    {companions: ['priya']},
    {companions: ['Priya'], status: 'missed'},
    {companions: ['Priyanka']},
  );

  expect(await selectPriya()).toMatchObject({attendedCount: 1});
});

test('ranks the artists seen together, with the last date', async () => {
  await addConcerts(
    database,
    {companions: ['Priya'], artists: ['Foals'], date: '2016-02-20'},
    {companions: ['Priya'], artists: ['Foals'], date: '2019-06-11'},
    {companions: ['Priya'], artists: ['CMAT'], date: '2024-12-12'},
    {artists: ['Foals'], date: '2022-04-23'},
  );

  expect((await selectPriya()).topArtists).toMatchObject([
    {name: 'Foals', concertCount: 2, localDate: '2019-06-11'},
    {name: 'CMAT', concertCount: 1},
  ]);
});

test('does not rank the placeholder artist', async () => {
  await addConcerts(database, {
    companions: ['Priya'],
    artists: ['Various Artists'],
  });

  expect((await selectPriya()).topArtists).toEqual([]);
});

test('renaming to the name of another companion lists that name once', async () => {
  const [concertId] = await addConcerts(database, {
    companions: ['Pri', 'Tom', 'Priya'],
  });

  await renameCompanion(database, 'Pri', 'Priya', Date.now());

  const {companions} = await selectConcert(database, concertId, Date.now());
  expect(companions.sort()).toEqual(['Priya', 'Tom']);
});
