import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {selectTours} from './selectTours';

test('counts one tour for each headliner of a tour name', async () => {
  const database = await createMemoryDatabase();
  await addConcerts(
    database,
    {tourName: 'World Tour', artists: ['Muse', 'Nova Twins']},
    {tourName: 'world tour', artists: ['Muse']},
    {tourName: 'World Tour', artists: ['Blur']},
  );

  expect(await selectTours(database, {}, Date.now())).toMatchObject([
    {name: 'World Tour', artistName: 'Muse', concertCount: 2},
    {name: 'World Tour', artistName: 'Blur', concertCount: 1},
  ]);
});
