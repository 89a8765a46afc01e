import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {
  buildRelativeSchedule,
  LEEDS_VENUE,
} from '../../../../test/builders/buildConcertInput';
import {selectMapData} from './selectMapData';

async function buildMapData(concerts, filter = 'all') {
  const database = await createMemoryDatabase();
  await addConcerts(database, ...concerts);
  return selectMapData(database, filter, Date.now());
}

test('gives venues that share a point one pin', async () => {
  const {pins} = await buildMapData([
    {},
    {},
    {venue: {...LEEDS_VENUE, name: 'Stylus'}},
  ]);

  expect(pins).toMatchObject([
    {
      concertCount: 3,
      venues: [{name: 'Brudenell Social Club'}, {name: 'Stylus'}],
    },
  ]);
});

test('counts an unlocated venue and gives it no pin', async () => {
  expect(await buildMapData([{venue: {name: 'The Shed'}}])).toMatchObject({
    pins: [],
    unlocatedVenueCount: 1,
  });
});

test('leaves out missed and cancelled concerts', async () => {
  const {venues} = await buildMapData([
    {status: 'missed'},
    {status: 'cancelled'},
  ]);

  expect(venues).toEqual([]);
});

test('counts only upcoming concerts under the upcoming filter', async () => {
  const {pins} = await buildMapData(
    [{}, {}, buildRelativeSchedule(48)],
    'upcoming',
  );

  expect(pins).toMatchObject([{concertCount: 1}]);
});
