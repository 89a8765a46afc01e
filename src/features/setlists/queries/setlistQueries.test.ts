import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {addSetlist} from '../../../../test/builders/addSetlist';
import {planUserEdit} from '../../../database/mutations/recordChanges';
import {deleteConcert} from '../../../database/mutations/updateConcert';
import {writeChanges} from '../../../database/mutations/writeChanges';
import {selectConcert} from '../../../database/queries/concertQueries';
import {selectConcertSetlists, selectSongSuggestions} from './setlistQueries';

let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
});

async function addConcert(date, titles, overrides) {
  const [concertId] = await addConcerts(database, {date, ...overrides});
  await addSetlist(database, concertId, titles.join('\n'));
  return selectConcert(database, concertId, Date.now());
}

describe('songs heard for the first time', () => {
  async function listFirstHeardTitles({id}) {
    const concert = await selectConcert(database, id, Date.now());
    const [{items, firstHeardItemIds}] = await selectConcertSetlists(
      database,
      concert,
    );
    return items
      .filter(item => firstHeardItemIds.includes(item.id))
      .map(item => item.title);
  }

  test('leave out an earlier song, whatever its case or apostrophe', async () => {
    await addConcert('2018', ["Don't Delete the Kisses"]);
    const concert = await addConcert('2022', [
      'don’t delete the kisses',
      'Smile',
    ]);

    expect(await listFirstHeardTitles(concert)).toEqual(['Smile']);
  });

  test('ignore later concerts', async () => {
    const concert = await addConcert('2018', ['Bros']);
    await addConcert('2022', ['Bros']);

    expect(await listFirstHeardTitles(concert)).toEqual(['Bros']);
  });

  test('ignore missed and deleted concerts', async () => {
    await addConcert('2016', ['Bros'], {status: 'missed'});
    await deleteConcert(
      database,
      (await addConcert('2017', ['Bros'])).id,
      Date.now(),
    );

    expect(
      await listFirstHeardTitles(await addConcert('2018', ['Bros'])),
    ).toEqual(['Bros']);
  });

  test("ignore another artist's song of the same title", async () => {
    await addConcert('2009', ['Smile'], {artists: ['Lily Allen']});

    expect(
      await listFirstHeardTitles(await addConcert('2022', ['Smile'])),
    ).toEqual(['Smile']);
  });

  test('count a song that is played twice once', async () => {
    expect(
      await listFirstHeardTitles(await addConcert('2018', ['Bros', 'Bros'])),
    ).toEqual(['Bros']);
  });

  test('are unknown when no earlier concert has a setlist', async () => {
    await addConcert('2018', []);

    expect(
      await listFirstHeardTitles(await addConcert('2022', ['Bros'])),
    ).toEqual([]);
  });

  test('follow merged artists', async () => {
    const earlierConcert = await addConcert('2018', ['Bros']);
    const concert = await addConcert('2022', ['Bros', 'Smile'], {
      artists: ['Wolf Alise'],
    });
    await writeChanges(database, Date.now(), () => [
      planUserEdit('artists', concert.headliner.id, {
        mergedIntoId: earlierConcert.headliner.id,
      }),
    ]);

    expect(await listFirstHeardTitles(concert)).toEqual(['Smile']);
  });
});

describe('song suggestions', () => {
  function listSuggestions(concert, text) {
    return selectSongSuggestions(
      database,
      {concertId: concert.id, artistId: concert.headliner.id},
      text,
    );
  }

  test('put the most logged song first', async () => {
    await addConcert('2016', ['Bros', 'Silk']);
    await addConcert('2018', ['Silk']);

    expect(await listSuggestions(await addConcert('2022', []), '')).toEqual([
      'Silk',
      'Bros',
    ]);
  });

  test('leave out the songs of this setlist', async () => {
    await addConcert('2016', ['Bros', 'Silk']);

    expect(
      await listSuggestions(await addConcert('2022', ['silk']), ''),
    ).toEqual(['Bros']);
  });

  test('match typed text without case or accents', async () => {
    await addConcert('2016', ['Hoppípolla', 'Glósóli']);

    expect(await listSuggestions(await addConcert('2022', []), 'GLOS')).toEqual(
      ['Glósóli'],
    );
  });
});
