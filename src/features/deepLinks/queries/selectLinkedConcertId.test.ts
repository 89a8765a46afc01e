import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {buildRelativeSchedule} from '../../../../test/builders/buildConcertInput';
import {deleteConcert} from '../../../database/mutations/updateConcert';
import {selectLinkedConcertId} from './selectLinkedConcertId';

let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
});

function resolveName(name) {
  return selectLinkedConcertId(database, name, Date.now());
}

test('prefers the next upcoming concert of an artist', async () => {
  const [, nextId] = await addConcerts(
    database,
    buildRelativeSchedule(-30),
    buildRelativeSchedule(100),
    buildRelativeSchedule(500),
  );

  expect(await resolveName('wolf alice')).toBe(nextId);
});

test('falls back to the latest past concert', async () => {
  const [, latestId] = await addConcerts(
    database,
    {date: '2019-05-01'},
    {date: '2024-05-01'},
  );

  expect(await resolveName('Wolf Alice')).toBe(latestId);
});

test('prefers a past concert to a cancelled one', async () => {
  const [pastId] = await addConcerts(
    database,
    {},
    {...buildRelativeSchedule(100), status: 'cancelled'},
  );

  expect(await resolveName('Wolf Alice')).toBe(pastId);
});

test.each(['Live at Leeds', 'Yard Act'])(
  'finds a festival day by "%s"',
  async name => {
    const [concertId] = await addConcerts(database, {
      festivalName: 'Live at Leeds',
      artists: ['Pulp', 'Yard Act'],
    });

    expect(await resolveName(name)).toBe(concertId);
  },
);

test('ignores a name that occurs only in notes', async () => {
  await addConcerts(database, {notes: 'Better than Radiohead'});

  expect(await resolveName('Radiohead')).toBeNull();
});

test('ignores a deleted concert', async () => {
  const [concertId] = await addConcerts(database, {});
  await deleteConcert(database, concertId, Date.now());

  expect(await resolveName('Wolf Alice')).toBeNull();
});

test('resolves an empty name to the next concert', async () => {
  const [, nextId] = await addConcerts(database, buildRelativeSchedule(500), {
    ...buildRelativeSchedule(100),
    artists: ['Pulp'],
  });

  expect(await resolveName('')).toBe(nextId);
});
