import {sortBy} from 'es-toolkit';
import {toConcertInput} from '@stublight/domain/concerts/concertInput';
import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {addSetlist} from '../../../../test/builders/addSetlist';
import {restoreConcert} from '../../../database/mutations/updateConcert';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {selectChildRecords} from '../queries/duplicateQueries';
import {selectSuggestions} from '../queries/selectSuggestions';
import {acceptSuggestions, undoWrites} from './acceptSuggestions';

let database;
beforeEach(async () => {
  database = await createMemoryDatabase();
});

const acceptAll = async () =>
  acceptSuggestions(database, await selectSuggestions(database), Date.now());
const selectDiary = () =>
  selectConcerts(database, {filter: {}, order: 'oldest'}, Date.now());
const listLineup = ({lineup}) =>
  lineup.map(({artist, role}) => `${artist.name} ${role}`);

async function selectSongs({id}) {
  return sortBy(await selectChildRecords(database, 'setlist_items', [id]), [
    'position',
  ]);
}

describe('a split', () => {
  test('puts the artists where their name was', async () => {
    await addConcerts(database, {artists: ['Shame w/ Sorry', 'Goat Girl']});

    await acceptAll();

    expect(listLineup((await selectDiary())[0])).toEqual([
      'Shame headliner',
      'Sorry support',
      'Goat Girl support',
    ]);
  });

  test('gives the songs to the first artist', async () => {
    const [id] = await addConcerts(database, {artists: ['Shame / Sorry']});
    await addSetlist(database, id, 'Concrete');

    await acceptAll();

    const [concert] = await selectDiary();
    expect(await selectSongs(concert)).toMatchObject([
      {artistId: concert.headliner.id},
    ]);
  });

  test('keeps a title in the notes if the concert has another tour', async () => {
    await addConcerts(database, {
      artists: ['Shame: Cutthroat Tour'],
      tourName: 'Winter',
    });

    await acceptAll();

    expect(await selectDiary()).toMatchObject([
      {tourName: 'Winter', notes: 'Cutthroat Tour'},
    ]);
  });
});

describe('a festival', () => {
  test.each([
    [
      ['Green Man Festival', 'Low', 'Yeule'],
      ['Low headliner', 'Yeule support'],
    ],
    [['Green Man Festival'], ['Various Artists headliner']],
  ])('leaves the lineup %j as %j', async (artists, expectedLineup) => {
    await addConcerts(database, {artists});

    await acceptAll();

    const [concert] = await selectDiary();
    expect([concert.festivalName, listLineup(concert)]).toEqual([
      'Green Man Festival',
      expectedLineup,
    ]);
  });

  test('that is stored as a venue names all its days', async () => {
    const venue = {name: 'End of the Road Festival'};
    await addConcerts(database, {venue}, {venue, date: '2023-09-01'});

    await acceptAll();

    expect((await selectDiary()).map(concert => concert.festivalName)).toEqual([
      venue.name,
      venue.name,
    ]);
  });
});

describe('a merge of duplicates', () => {
  test('keeps the notes, companions and artists of all', async () => {
    await addConcerts(
      database,
      {notes: 'Loud', rating: 4},
      {notes: 'Front row', companions: ['Sam']},
      {artists: ['Wolf Alice', 'Bloxx']},
    );

    await acceptAll();

    const concerts = await selectDiary();
    expect(concerts).toMatchObject([
      {rating: 4, companions: ['Sam'], lineup: [{}, {artist: {name: 'Bloxx'}}]},
    ]);
    expect(concerts[0].notes.split('\n\n').sort()).toEqual([
      'Front row',
      'Loud',
    ]);
  });

  test('keeps each song once, and a reprise twice', async () => {
    const [firstId, secondId] = await addConcerts(database, {}, {});
    await addSetlist(database, firstId, 'Silk\nBros\nSilk');
    await addSetlist(database, secondId, 'Silk\nBros\nBlush');

    await acceptAll();

    const songs = await selectSongs((await selectDiary())[0]);
    expect(songs.map(song => song.title).sort()).toEqual([
      'Blush',
      'Bros',
      'Silk',
      'Silk',
    ]);
  });

  test('keeps a song that is added to the restored duplicate', async () => {
    await addConcerts(database, {}, {});
    const [{kept, duplicates}] = await selectSuggestions(database);
    await addSetlist(database, duplicates[0].id, 'Blush');
    await acceptAll();

    await restoreConcert(database, duplicates[0].id, Date.now());
    await addSetlist(database, duplicates[0].id, 'Blush');

    expect(await selectSongs(kept)).toMatchObject([{title: 'Blush'}]);
  });
});

describe('several kinds at once', () => {
  beforeEach(() =>
    addConcerts(
      database,
      {date: '2020', artists: ['Big Theif'], companions: ['sam', 'priya']},
      {date: '2021', artists: ['Big Thief'], companions: ['Sam', 'Priya']},
      {artists: ['Green Man Festival', 'Shame / Sorry'], notes: 'Rain'},
      {artists: ['Green Man Festival', 'Shame / Sorry'], companions: ['sam']},
    ),
  );

  test('leave no suggestion', async () => {
    await acceptAll();

    expect(await selectSuggestions(database)).toEqual([]);
  });

  test('are undone together', async () => {
    const initialInputs = (await selectDiary()).map(toConcertInput);

    await undoWrites(database, await acceptAll(), Date.now());

    expect((await selectDiary()).map(toConcertInput)).toEqual(initialInputs);
  });
});
