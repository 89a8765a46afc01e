import {range} from 'es-toolkit';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {
  buildArtist,
  buildConcert,
  buildConcertArtist,
} from '../../../test/builders/buildRecords';
import {insertRecords} from '../mutations/insertRecords';
import {selectRows} from '../selectRows';
import {buildEntityCountsSql} from './entityCountsSql';

const NOW_MS = Date.parse('2025-06-01T00:00Z');
const EDITED = {updatedAt: NOW_MS};
const ARTIST_IDS = range(4).map(index => `artist-${index}`);

/** Each of `concerts` has its `overrides`, and those of each lineup entry in `entries`. */
async function createDiary(concerts, mergedIntoIds = []) {
  const database = await createMemoryDatabase();
  await insertRecords(database, [
    {
      table: 'artists',
      records: ARTIST_IDS.map((id, index) =>
        buildArtist({id, mergedIntoId: mergedIntoIds[index] ?? null}),
      ),
    },
    {
      table: 'concerts',
      records: concerts.map(({overrides}, index) =>
        buildConcert({id: `concert-${index}`, ...overrides}),
      ),
    },
    {
      table: 'concert_artists',
      records: concerts.flatMap(({entries}, index) =>
        entries.map(entry =>
          buildConcertArtist({concertId: `concert-${index}`, ...entry}),
        ),
      ),
    },
  ]);
  return database;
}

function selectCounts(database, selection = {}) {
  const countsSql = buildEntityCountsSql(
    {table: 'artists', ...selection},
    NOW_MS,
  );
  return selectRows(
    database,
    sql`select id, attendedCount from (${countsSql}) order by id`,
  );
}

test('counts an edited entry and its duplicate once', async () => {
  const database = await createDiary([
    {entries: [{artistId: 'artist-0', ...EDITED}, {artistId: 'artist-0'}]},
  ]);

  expect(await selectCounts(database)).toEqual([
    {id: 'artist-0', attendedCount: 1},
  ]);
});

test('counts the artists of a merge cycle as the one with the lowest id', async () => {
  const database = await createDiary(
    [
      {entries: [{artistId: 'artist-0'}, {artistId: 'artist-1'}]},
      {entries: [{artistId: 'artist-1'}]},
    ],
    ['artist-1', 'artist-0'],
  );

  expect(await selectCounts(database)).toEqual([
    {id: 'artist-0', attendedCount: 2},
  ]);
});

test('counts all artists as it counts a list of their ids', async () => {
  const artistIdArbitrary = fc.constantFrom(...ARTIST_IDS);
  const uneditedEntriesArbitrary = fc.uniqueArray(
    fc.record({artistId: artistIdArbitrary, wasSeen: fc.boolean()}),
    {selector: entry => entry.artistId},
  );
  const editedEntryArbitrary = fc.record({
    artistId: artistIdArbitrary,
    wasSeen: fc.boolean(),
    updatedAt: fc.constant(EDITED.updatedAt),
    deletedAt: fc.constantFrom(null, NOW_MS - 1, NOW_MS),
  });
  const concertArbitrary = fc.record({
    overrides: fc.oneof(
      fc.constant({}),
      fc.constantFrom(
        {status: 'missed'},
        {startAt: NOW_MS + 1},
        {deletedAt: NOW_MS},
      ),
    ),
    entries: fc
      .tuple(
        uneditedEntriesArbitrary,
        fc.array(editedEntryArbitrary, {maxLength: 3}),
      )
      .map(entryLists => entryLists.flat()),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(concertArbitrary, {maxLength: 6}),
      fc.array(fc.option(artistIdArbitrary, {freq: 2}), {maxLength: 4}),
      async (concerts, mergedIntoIds) => {
        const database = await createDiary(concerts, mergedIntoIds);

        expect(await selectCounts(database)).toEqual(
          await selectCounts(database, {ids: ARTIST_IDS}),
        );
      },
    ),
    {seed: 5, numRuns: 100},
  );
});
