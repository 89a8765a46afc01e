import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {buildRelativeSchedule} from '../../../../test/builders/buildConcertInput';
import {
  addArtistSongs,
  buildPartlySeenLineup,
  findEntityId,
  mergeByName,
} from '../../../../test/builders/entityRecords';
import {selectArtistDetails} from './selectArtistDetails';

let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
});

async function selectDetails(name) {
  return selectArtistDetails(
    database,
    await findEntityId(database, 'artists', name),
    Date.now(),
  );
}

test('returns null for an unknown id', async () => {
  expect(await selectArtistDetails(database, 'unknown', Date.now())).toBeNull();
});

test.each([
  ['a missed concert', {status: 'missed'}],
  ['an upcoming concert', buildRelativeSchedule(48)],
  ['a missed set', {lineup: buildPartlySeenLineup(['Pulp'], ['Wolf Alice'])}],
])('lists %s without counting it or its songs', async (_, overrides) => {
  const [concertId] = await addConcerts(database, overrides);
  await addArtistSongs(database, concertId, 'Wolf Alice', ['Silk']);

  expect(await selectDetails('Wolf Alice')).toMatchObject({
    history: {
      attendedCount: 0,
      firstDate: null,
      latestConcerts: {totalCount: 1},
    },
    songs: {items: []},
  });
});

test('returns the first and last dates with their precision', async () => {
  await addConcerts(
    database,
    {date: '2018-03-02'},
    {date: '2015'},
    {date: '2022-07'},
  );

  expect((await selectDetails('Wolf Alice')).history).toMatchObject({
    firstDate: {localDate: '2015-01-01', datePrecision: 'year'},
    lastDate: {localDate: '2022-07-01', datePrecision: 'month'},
  });
});

test('averages only the rated concerts', async () => {
  await addConcerts(database, {rating: 5}, {rating: 4}, {rating: 0});

  expect((await selectDetails('Wolf Alice')).history.averageRating).toBe(4.5);
});

test('counts a concert once when it has both merged artists', async () => {
  await addConcerts(
    database,
    {artists: ['Oh Sees', 'Osees']},
    {artists: ['Oh Sees']},
  );
  await mergeByName(database, 'artists', 'Oh Sees', 'Osees');

  expect(await selectDetails('Oh Sees')).toMatchObject({
    artist: {name: 'Osees'},
    history: {attendedCount: 2},
  });
});

test('ranks the songs of merged artists together, ignoring case', async () => {
  const concertIds = await addConcerts(
    database,
    {artists: ['Oh Sees']},
    {artists: ['Osees']},
  );
  await addArtistSongs(database, concertIds[0], 'Oh Sees', [
    'the dream',
    'Nite Expo',
  ]);
  await addArtistSongs(database, concertIds[1], 'Osees', ['The Dream']);
  await mergeByName(database, 'artists', 'Oh Sees', 'Osees');

  expect((await selectDetails('Osees')).songs.items).toMatchObject([
    {title: 'The Dream', concertCount: 2},
    {title: 'Nite Expo', concertCount: 1},
  ]);
});
