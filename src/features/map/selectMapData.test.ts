import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {
  buildRelativeSchedule,
  LEEDS_VENUE,
} from '../../../test/builders/buildConcertInput';
import {selectMapData} from './selectMapData';

async function selectMapOf(concerts, filter) {
  const database = await createMemoryDatabase();
  await addConcerts(database, ...concerts);
  return selectMapData(database, Date.now(), filter);
}

test('gives venues that share a point one pin', async () => {
  const {pins} = await selectMapOf([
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
  expect(await selectMapOf([{venue: {name: 'The Shed'}}])).toMatchObject({
    pins: [],
    unlocatedVenueCount: 1,
  });
});

test('leaves out missed and cancelled concerts', async () => {
  const {venues} = await selectMapOf([
    {status: 'missed'},
    {status: 'cancelled'},
  ]);

  expect(venues).toEqual([]);
});

test('counts only upcoming concerts under the upcoming filter', async () => {
  const {pins} = await selectMapOf(
    [{}, {}, buildRelativeSchedule(48)],
    'upcoming',
  );

  expect(pins).toMatchObject([{concertCount: 1}]);
});
