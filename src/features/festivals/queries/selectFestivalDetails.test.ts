import {summarizeFestival} from '@stublight/domain/concerts/festivalEditions';
import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {selectFestivalDetails} from './selectFestivalDetails';

/** Returns the details of the first concert. */
async function selectDetails(...concertOverrides) {
  const database = await createMemoryDatabase();
  const [concertId] = await addConcerts(
    database,
    ...concertOverrides.map(overrides => ({
      festivalName: 'Download',
      ...overrides,
    })),
  );
  return selectFestivalDetails(database, concertId, Date.now());
}

test('finds the whole edition from any of its days', async () => {
  const {days} = await selectDetails(
    {date: '2023-06-10'},
    {date: '2023-06-09'},
    {date: '2019-06-14'},
  );

  expect(days.map(day => day.localDate)).toEqual(['2023-06-09', '2023-06-10']);
});

test('counts an artist who played twice in another year once', async () => {
  const {otherEditions} = await selectDetails(
    {date: '2023-06-09'},
    {date: '2019-06-14', artists: ['Tool', 'Clutch']},
    {date: '2019-06-15', artists: ['Tool']},
  );

  expect(otherEditions).toMatchObject([{year: 2019, seenArtistCount: 2}]);
});

test('links years whose names hold the year', async () => {
  const {otherEditions} = await selectDetails(
    {date: '2023-06-09', festivalName: 'Download 2023'},
    {date: '2019-06-14', festivalName: 'Download 2019'},
  );

  expect(otherEditions).toMatchObject([{year: 2019}]);
});

test('does not count the festival as its own artist', async () => {
  const {days} = await selectDetails({artists: ['Download']});

  expect(summarizeFestival(days).seenArtists).toEqual([]);
});

test('does not count the placeholder artist', async () => {
  const {days} = await selectDetails({artists: ['Various Artists']});

  expect(summarizeFestival(days).seenArtists).toEqual([]);
});

test('returns null for a concert that is no festival day', async () => {
  expect(await selectDetails({festivalName: null})).toBeNull();
});
