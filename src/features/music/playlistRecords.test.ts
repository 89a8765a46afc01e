import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {buildSong} from '../../../test/builders/buildSong';
import {editConcertFields} from '../../database/mutations/updateConcert';
import {selectConcert} from '../../database/queries/concertQueries';
import {clearLibraryPlaylistIds, storePlaylist} from './playlistRecords';
import {selectPlaylistTracks} from './queries/playlistQueries';

let database;
let concertId;

function storeTitles(...titles) {
  return storePlaylist(
    database,
    concertId,
    titles.map(title => buildSong(title)),
    Date.now(),
  );
}

async function getPlaylistId() {
  return (await selectConcert(database, concertId, Date.now())).playlistId;
}

beforeEach(async () => {
  database = await createMemoryDatabase();
  [concertId] = await addConcerts(database, {});
  await storeTitles('Silk', 'Bros');
  await editConcertFields(database, concertId, {playlistId: 'p.1'}, Date.now());
});

test('replaces the stored songs, in the new order', async () => {
  await storeTitles('Blush', 'Silk');

  expect(await selectPlaylistTracks(database, concertId)).toMatchObject([
    {title: 'Blush'},
    {title: 'Silk'},
  ]);
});

test('different songs clear playlistId', async () => {
  await storeTitles('Silk');

  expect(await getPlaylistId()).toBeNull();
});

test('the same songs keep playlistId', async () => {
  await storeTitles('Silk', 'Bros');

  expect(await getPlaylistId()).toBe('p.1');
});

test('unlinking the library clears playlistId', async () => {
  await clearLibraryPlaylistIds(database, Date.now());

  expect(await getPlaylistId()).toBeNull();
});
