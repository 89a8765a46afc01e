import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {selectOwnConcertId} from './selectOwnConcertId';

const TICKET = {
  title: 'Wolf Alice',
  artistNames: ['Wolf Alice', 'Sprints'],
  venue: {name: 'Brudenell Social Club', city: 'Leeds'},
  date: '2024-11-23',
};

test.each([
  ['another spelling of the venue', {venue: {name: 'The Brud'}}, true],
  ['only the support artist', {artists: ['SPRINTS']}, true],
  ['only the month', {date: '2024-11'}, true],
  [
    'only the month, at another venue',
    {date: '2024-11', venue: {name: 'KOKO'}},
    false,
  ],
  ['the next day', {date: '2024-11-24'}, false],
  ['another artist', {artists: ['Pulp']}, false],
])('an entry with %s matches: %j, %s', async (_name, overrides, isMatch) => {
  const database = await createMemoryDatabase();
  const [concertId] = await addConcerts(database, overrides);

  expect(await selectOwnConcertId(database, TICKET, Date.now())).toBe(
    isMatch ? concertId : null,
  );
});

test('two festivals do not match by the placeholder artist', async () => {
  const database = await createMemoryDatabase();
  const artistNames = ['Various Artists'];
  await addConcerts(database, {
    artists: artistNames,
    festivalName: 'Quay Fest',
  });
  const ticket = {...TICKET, title: 'Moor Fest', artistNames};

  expect(await selectOwnConcertId(database, ticket, Date.now())).toBeNull();
});
