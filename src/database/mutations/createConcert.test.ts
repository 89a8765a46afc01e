import {buildLineup} from '@stublight/domain/concerts/concertInput';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {selectConcert} from '../queries/concertQueries';
import {planUserEdit} from './recordChanges';
import {writeChanges} from './writeChanges';

let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
});

async function saveConcert(overrides) {
  const [concertId] = await addConcerts(database, overrides);
  return selectConcert(database, concertId, Date.now());
}

test('resolves two spellings of a name to one artist', async () => {
  const first = await saveConcert({artists: ['The Nátional']});

  expect((await saveConcert({artists: ['national']})).headliner).toEqual(
    first.headliner,
  );
});

test('gives homonyms with different catalogIds their own records', async () => {
  const first = await saveConcert({
    lineup: buildLineup([{name: 'Nirvana', catalogId: '1'}]),
  });
  const second = await saveConcert({
    lineup: buildLineup([{name: 'Nirvana', catalogId: '2'}]),
  });

  expect(second.headliner.id).not.toBe(first.headliner.id);
});

test('creates a new artist for the former name of a renamed one', async () => {
  const {headliner} = await saveConcert({artists: ['Warsaw']});
  await writeChanges(database, Date.now(), () => [
    planUserEdit('artists', headliner.id, {name: 'Joy Division'}),
  ]);

  expect((await saveConcert({artists: ['Warsaw']})).headliner.id).not.toBe(
    headliner.id,
  );
});

test('keeps venues of one name in two cities apart', async () => {
  await saveConcert({venue: {name: 'O2 Academy', city: 'Leeds'}});

  expect(
    (await saveConcert({venue: {name: 'O2 Academy', city: 'Bristol'}})).venue
      .city,
  ).toBe('Bristol');
});

test('lists an artist that is entered twice once', async () => {
  expect((await saveConcert({artists: ['Pulp', 'PULP']})).lineup).toHaveLength(
    1,
  );
});

test('removes characters that the server cannot store', async () => {
  expect((await saveConcert({notes: 'a\0b🎸\ud83c'})).notes).toBe('ab🎸');
});

test('removes those characters from a list of names', async () => {
  expect((await saveConcert({companions: ['An\0a']})).companions).toEqual([
    'Ana',
  ]);
});

test('keeps venues of one name and city in two regions apart', async () => {
  await saveConcert({
    venue: {name: 'State Theatre', city: 'Portland', region: 'ME'},
  });

  expect(
    (
      await saveConcert({
        venue: {name: 'State Theatre', city: 'Portland', region: 'OR'},
      })
    ).venue.region,
  ).toBe('OR');
});
