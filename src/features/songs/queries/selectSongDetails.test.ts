import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {addSetlist} from '../../../../test/builders/addSetlist';
import {selectConcert} from '../../../database/queries/concertQueries';
import {selectSongDetails} from './selectSongDetails';

test("leaves out another artist's song of the same title", async () => {
  const database = await createMemoryDatabase();
  const artists = ['Wolf Alice', 'Foals'];
  const [firstId, secondId] = await addConcerts(database, {artists}, {artists});
  await addSetlist(database, firstId, 'Intro', 0);
  await addSetlist(database, secondId, 'Intro', 1);
  const {headliner} = await selectConcert(database, firstId, Date.now());

  const {concerts} = await selectSongDetails(
    database,
    'intro',
    headliner.id,
    Date.now(),
  );

  expect(concerts.items).toMatchObject([{id: firstId}]);
});
