import {toConcertInput} from '@stublight/domain/concerts/concertInput';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {addSetlist} from '../../../test/builders/addSetlist';
import {mergeByName} from '../../../test/builders/entityRecords';
import {updateConcert} from '../../database/mutations/updateConcert';
import {
  countConcerts,
  selectConcert,
} from '../../database/queries/concertQueries';
import {selectTopSongs} from '../../database/queries/rankingQueries';
import {selectSearchFilter} from '../../database/search/searchPages';
import {selectSetlistItems} from './queries/setlistQueries';
import {editSetlistItems} from './setlistMutations';

let database;
let concert;
let setlistKey;

beforeEach(async () => {
  database = await createMemoryDatabase();
  const [concertId] = await addConcerts(database, {
    artists: ['Radiohead', 'Radiohed'],
  });
  concert = await selectConcert(database, concertId, Date.now());
  setlistKey = {concertId, artistId: concert.headliner.id};
  await addSetlist(database, concertId, 'Airbag\nLucky');
});

const getTitles = async () =>
  (await selectSetlistItems(database, setlistKey)).map(item => item.title);

async function editFirstSong(edit) {
  const [item] = await selectSetlistItems(database, setlistKey);
  await editSetlistItems(database, setlistKey, [item.id], edit, Date.now());
}

test.each([
  ['a deletion', {deletedAt: 1}, ['Lucky', 'AIRBAG']],
  ['a rename', {title: 'Creep'}, ['Creep', 'Lucky', 'AIRBAG']],
  ['no change', {}, ['Airbag', 'Lucky', 'AIRBAG']],
])(
  'a song pasted again after %s appears as pasted',
  async (_name, edit, expected) => {
    await editFirstSong(edit);

    await addSetlist(database, concert.id, 'AIRBAG');

    expect(await getTitles()).toEqual(expected);
  },
);

describe('after a merge of two artists with one setlist', () => {
  beforeEach(async () => {
    await addSetlist(database, concert.id, 'Airbag\nLucky\nLucky', 1);
    await mergeByName(database, 'artists', 'Radiohed', 'Radiohead');
  });

  test('each song shows once, with its reprise', async () => {
    expect(await getTitles()).toEqual(['Airbag', 'Lucky', 'Lucky']);
  });

  test('a deleted song does not return from the other artist', async () => {
    await editFirstSong({deletedAt: 1});

    expect(await getTitles()).toEqual(['Lucky', 'Lucky']);
  });

  test('an added reprise shows', async () => {
    await addSetlist(database, concert.id, 'Lucky');

    expect(await getTitles()).toEqual(['Airbag', 'Lucky', 'Lucky', 'Lucky']);
  });
});

describe.each([
  ['missed', ([first, second]) => [{...first, wasSeen: false}, second]],
  ['removed', lineup => lineup.slice(1)],
])('the songs of a %s artist', (_name, editLineup) => {
  beforeEach(() =>
    updateConcert(
      database,
      concert,
      {...toConcertInput(concert), lineup: editLineup(concert.lineup)},
      Date.now(),
    ),
  );

  test('are in no ranking', async () => {
    expect(await selectTopSongs(database, {}, Date.now(), 10)).toEqual([]);
  });

  test('match no search', async () => {
    const filter = await selectSearchFilter(database, {}, 'airbag');

    expect(await countConcerts(database, filter, Date.now())).toBe(0);
  });
});
