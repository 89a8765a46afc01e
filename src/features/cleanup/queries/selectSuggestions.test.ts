import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {findEntityId} from '../../../../test/builders/entityRecords';
import {renameEntity} from '../../../database/mutations/entityMutations';
import {
  restoreSkippedSuggestions,
  skipSuggestion,
} from '../mutations/skipSuggestions';
import {selectMergeTargetPage} from './mergeQueries';
import {selectSuggestions} from './selectSuggestions';

let database;
beforeEach(async () => {
  database = await createMemoryDatabase();
});

/** Gives each concert its own year. */
async function suggestFor(...inputOverrides) {
  await addConcerts(
    database,
    ...inputOverrides.map((overrides, index) => ({
      date: `${2001 + index}-06-01`,
      ...overrides,
    })),
  );
  return selectSuggestions(database);
}

const suggestForArtists = (...names) =>
  suggestFor(...names.map(name => ({artists: [name]})));
const suggestForVenues = (...venues) =>
  suggestFor(...venues.map(venue => ({venue})));

describe('merges', () => {
  test('two records with one key are a confident merge', async () => {
    await suggestForArtists('Fontaines D.C.', 'Fontaines D.C.', 'Other');
    const id = await findEntityId(database, 'artists', 'Other');
    await renameEntity(database, 'artists', id, 'Fontaines DC', Date.now());

    expect(await selectSuggestions(database)).toMatchObject([
      {
        sources: [{name: 'Fontaines DC'}],
        target: {name: 'Fontaines D.C.'},
        isConfident: true,
        concertCount: 3,
      },
    ]);
  });

  test('a typo merges into the usual spelling, without confidence', async () => {
    expect(
      await suggestForArtists('Big Theif', 'Big Thief', 'Big Thief'),
    ).toMatchObject([{target: {name: 'Big Thief'}, isConfident: false}]);
  });

  test.each([
    ['Low', 'Love'],
    ['Wild Beasts', 'Mild Beasts'],
    ['Unit 4 Plus 2', 'Unit 4 Plus 3'],
    ['Jim Jones Revue', 'Jam Jones Revue'],
  ])('%s and %s are not suggested', async (...names) => {
    expect(await suggestForArtists(...names)).toEqual([]);
  });

  test('similar names that share a lineup are not suggested', async () => {
    expect(await suggestFor({artists: ['Big Theif', 'Big Thief']})).toEqual([]);
  });

  test('a misspelt short form merges into the full name of its venue', async () => {
    expect(
      await suggestForVenues(
        {name: 'Barowland'},
        {name: 'Barrowland Ballroom', city: 'Glasgow'},
      ),
    ).toMatchObject([
      {subject: 'venues', target: {name: 'Barrowland Ballroom'}},
    ]);
  });

  test.each([
    [
      {name: 'The Garage', city: 'London'},
      {name: 'The Garage', city: 'Glasgow'},
    ],
    [{name: 'Leeds Academy 2'}, {name: 'Leeds Academy 3'}],
    [{name: 'Roxy'}, {name: 'Roxy Theatre'}],
  ])('%j and %j are not suggested', async (...venues) => {
    expect(await suggestForVenues(...venues)).toEqual([]);
  });

  test('companions merge by punctuation, and not by initial', async () => {
    const names = ['Alex B.', 'Alex B', 'Alex F.'];

    expect(
      await suggestFor(...names.map(name => ({companions: [name]}))),
    ).toMatchObject([{sources: [{name: 'Alex B'}], target: {name: 'Alex B.'}}]);
  });
});

describe('splits', () => {
  test('two artists who were also seen alone are a confident split', async () => {
    expect(
      await suggestForArtists(
        'Kurt Vile & Cate Le Bon',
        'Kurt Vile',
        'Cate Le Bon',
      ),
    ).toMatchObject([
      {
        billing: {artists: [{name: 'Kurt Vile'}, {name: 'Cate Le Bon'}]},
        isConfident: true,
      },
    ]);
  });

  test('one known artist of two is a split without confidence', async () => {
    expect(
      await suggestForArtists('Kurt Vile & Steve Gunn', 'Kurt Vile'),
    ).toMatchObject([{kind: 'split', isConfident: false}]);
  });

  test.each([
    ['Kurt Vile & the Violators', 'Kurt Vile'],
    ['Nils Frahm & Orchestra', 'Nils Frahm'],
    ['Love and Rockets', 'Love'],
    ['Black Country, New Road', 'Black Country'],
  ])('%s is not split for %s', async (...names) => {
    expect(await suggestForArtists(...names)).toEqual([]);
  });
});

describe('festivals', () => {
  test('the years of a festival stored as artists are one suggestion', async () => {
    expect(
      await suggestForArtists(
        'Green Man Festival 2001',
        'Green Man Festival 2002',
      ),
    ).toMatchObject([
      {kind: 'festival', festivalName: 'Green Man Festival', concertCount: 2},
    ]);
  });

  test('Royal Festival Hall is not suggested', async () => {
    expect(await suggestForVenues({name: 'Royal Festival Hall'})).toEqual([]);
  });
});

describe('duplicates', () => {
  const date = '2024-11-23';

  test('two typed concerts are a merge without confidence', async () => {
    expect(await suggestFor({date}, {date, startTime: '19:30'})).toMatchObject([
      {kind: 'duplicate', isConfident: false},
    ]);
  });

  test('an early and a late show are not suggested', async () => {
    expect(
      await suggestFor({date, startTime: '15:00'}, {date, startTime: '20:00'}),
    ).toEqual([]);
  });
});

describe('a skipped suggestion', () => {
  beforeEach(async () => {
    const [suggestion] = await suggestForArtists('Big Theif', 'Big Thief');
    await skipSuggestion(database, suggestion, Date.now());
  });

  test('stays away when the other spelling becomes the usual one', async () => {
    await addConcerts(database, {artists: ['Big Theif']});

    expect(await selectSuggestions(database)).toEqual([]);
  });

  test('returns when it is restored', async () => {
    await restoreSkippedSuggestions(database, Date.now());

    expect(await selectSuggestions(database)).toHaveLength(1);
  });
});

test('merge targets start with a typo, then a longer name', async () => {
  await suggestForArtists('Low', 'Patti Smith Group', 'Patty Smith');
  const query = {table: 'artists', text: '', source: {name: 'Patti Smith'}};

  const page = await selectMergeTargetPage(
    database,
    query,
    {offset: 0, limit: 3},
    Date.now(),
  );

  expect(page.items.map(({entity}) => entity.name)).toEqual([
    'Patty Smith',
    'Patti Smith Group',
    'Low',
  ]);
});
