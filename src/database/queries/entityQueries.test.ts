import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {
  buildPartlySeenLineup,
  findEntityId,
  mergeByName,
} from '../../../test/builders/entityRecords';
import {deleteConcert} from '../mutations/updateConcert';
import {selectNameConflict, selectEntityPage} from './entityQueries';

let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
  await addConcerts(
    database,
    {
      artists: ['Pulp'],
      date: '1995',
      venue: {name: 'Leadmill', city: 'Sheffield'},
    },
    {artists: ['Pulp', 'The Cribs'], venue: {name: 'Palladium', city: 'Köln'}},
    {
      lineup: buildPartlySeenLineup(['Mogwai'], ['Björk']),
      venue: {name: 'Palladium', city: 'Köln'},
    },
  );
});

async function selectCounts(query) {
  const page = await selectEntityPage(
    database,
    query,
    {offset: 0, limit: 10},
    Date.now(),
  );
  return page.items.map(({name, attendedCount}) => `${name} ${attendedCount}`);
}

describe('selectEntityPage', () => {
  test('orders artists by the times that they were seen', async () => {
    expect(await selectCounts({table: 'artists'})).toEqual([
      'Pulp 2',
      'The Cribs 1',
      'Mogwai 1',
      'Björk 0',
    ]);
  });

  test('ignores a leading "The" in name order', async () => {
    expect(await selectCounts({table: 'artists', order: 'name'})).toEqual([
      'Björk 0',
      'The Cribs 1',
      'Mogwai 1',
      'Pulp 2',
    ]);
  });

  test('counts an artist once in a concert that lists two merged spellings', async () => {
    await mergeByName(database, 'artists', 'The Cribs', 'Pulp');

    expect(await selectCounts({table: 'artists'})).toEqual([
      'Pulp 2',
      'Mogwai 1',
      'Björk 0',
    ]);
  });

  test('lists the artist of a cancelled concert, and not of a deleted one', async () => {
    const [deletedId] = await addConcerts(
      database,
      {artists: ['Low']},
      {artists: ['Ride'], status: 'cancelled'},
    );
    await deleteConcert(database, deletedId, Date.now());

    expect((await selectCounts({table: 'artists'})).slice(3)).toEqual([
      'Björk 0',
      'Ride 0',
    ]);
  });

  test('lists firstIds before the others', async () => {
    const firstIds = [
      await findEntityId(database, 'artists', 'Björk'),
      await findEntityId(database, 'artists', 'Mogwai'),
    ];

    expect(await selectCounts({table: 'artists', firstIds})).toEqual([
      'Björk 0',
      'Mogwai 1',
      'Pulp 2',
      'The Cribs 1',
    ]);
  });

  test('counts only the concerts of the filter', async () => {
    expect(
      await selectCounts({table: 'artists', filter: {toDate: '1999-12-31'}}),
    ).toEqual(['Pulp 1']);
  });

  test('lists merged venues as one', async () => {
    await mergeByName(database, 'venues', 'Palladium', 'Leadmill');

    expect(await selectCounts({table: 'venues'})).toEqual(['Leadmill 3']);
  });

  test('counts the whole result on a later page', async () => {
    const page = await selectEntityPage(
      database,
      {table: 'artists'},
      {offset: 3, limit: 2},
      Date.now(),
    );

    expect(page).toMatchObject({
      items: [{name: 'Björk'}],
      offset: 3,
      totalCount: 4,
    });
  });
});

describe('selectNameConflict', () => {
  test('follows an old spelling to its canonical artist', async () => {
    await mergeByName(database, 'artists', 'The Cribs', 'Mogwai');
    const id = await findEntityId(database, 'artists', 'Pulp');

    expect(
      await selectNameConflict(database, 'artists', {id}, 'cribs'),
    ).toMatchObject({name: 'Mogwai'});
  });

  test('does not return the entity itself', async () => {
    const id = await findEntityId(database, 'artists', 'Pulp');

    expect(
      await selectNameConflict(database, 'artists', {id}, 'PULP'),
    ).toBeNull();
  });

  test('does not return a venue in another city', async () => {
    const id = await findEntityId(database, 'venues', 'Leadmill');

    expect(
      await selectNameConflict(
        database,
        'venues',
        {id, city: 'Sheffield'},
        'Palladium',
      ),
    ).toBeNull();
  });
});
