import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {selectConcert} from '../queries/concertQueries';
import {mergeEntity, unmergeEntity} from './entityMutations';

const PIN = {city: 'London', lat: 51.5, lng: -0.1, locationPrecision: 'exact'};
let database;
let keptConcertId;
let pinnedVenueId;

const getVenue = async concertId =>
  (await selectConcert(database, concertId, Date.now())).venue;

beforeEach(async () => {
  database = await createMemoryDatabase();
  const concertIds = await addConcerts(
    database,
    {venue: {name: 'KOKO', country: 'England'}},
    {venue: {name: 'Camden Palace', country: 'United Kingdom', ...PIN}},
  );
  [keptConcertId] = concertIds;
  const [keptVenue, pinnedVenue] = await Promise.all(concertIds.map(getVenue));
  pinnedVenueId = pinnedVenue.id;
  await mergeEntity(
    database,
    'venues',
    pinnedVenueId,
    keptVenue.id,
    Date.now(),
  );
});

test('a kept venue takes only the location fields that it lacks', async () => {
  expect(await getVenue(keptConcertId)).toMatchObject({
    name: 'KOKO',
    country: 'England',
    ...PIN,
  });
});

test('undoing the merge takes those fields back', async () => {
  await unmergeEntity(database, 'venues', pinnedVenueId, Date.now());

  expect(await getVenue(keptConcertId)).toMatchObject({
    country: 'England',
    city: '',
    lat: null,
  });
});
