import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {buildRelativeSchedule} from '../../../test/builders/buildConcertInput';
import {mergeByName} from '../../../test/builders/entityRecords';
import {selectWishlist} from '../queries/wishlistQueries';
import {
  addWishlistItem,
  editWishlistNote,
  removeBookedWishlistEntries,
  removeWishlistEntry,
} from './wishlistMutations';

const NOW_MS = Date.parse('2025-01-01T00:00Z');
let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
  await addWishlistItem(database, {name: 'Osees'}, 'Standing', NOW_MS);
});

test('adding an artist again keeps the note', async () => {
  await addWishlistItem(database, {name: 'OSEES'}, null, NOW_MS);

  expect(await selectWishlist(database)).toMatchObject([{note: 'Standing'}]);
});

test.each([
  [0, 'an upcoming concert that they support', ['Pulp', 'osees'], 48],
  [1, 'their past concert', ['Osees'], -48],
  [1, "another artist's upcoming concert", ['Pulp'], 48],
])(
  '%i entries remain after saving %s',
  async (expected, _name, artists, hourCount) => {
    const [concertId] = await addConcerts(database, {
      artists,
      ...buildRelativeSchedule(hourCount),
    });

    await removeBookedWishlistEntries(database, concertId, Date.now());

    expect(await selectWishlist(database)).toHaveLength(expected);
  },
);

describe('after a merge of two wishlisted artists', () => {
  let entry;

  beforeEach(async () => {
    await addWishlistItem(database, {name: 'Oh Sees'}, 'With Sam', NOW_MS + 1);
    await mergeByName(database, 'artists', 'Oh Sees', 'Osees');
    [entry] = await selectWishlist(database);
  });

  test('one entry has both notes', async () => {
    expect(await selectWishlist(database)).toMatchObject([
      {artist: {name: 'Osees'}, note: 'With Sam\nStanding'},
    ]);
  });

  test('an edit replaces both notes', async () => {
    await editWishlistNote(database, entry, 'Anywhere', NOW_MS);

    expect(await selectWishlist(database)).toMatchObject([{note: 'Anywhere'}]);
  });

  test('a removal deletes both items', async () => {
    await removeWishlistEntry(database, entry, NOW_MS);

    expect(await selectWishlist(database)).toEqual([]);
  });
});
