import {buildLineup} from '@stublight/domain/concerts/concertInput';
import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {buildRelativeSchedule} from '../../../../test/builders/buildConcertInput';
import {mergeByName} from '../../../../test/builders/entityRecords';
import {deleteConcert} from '../../../database/mutations/updateConcert';
import {addWishlistItem} from '../../../database/mutations/wishlistMutations';
import {
  findOrCreateArtistId,
  setArtistsDismissed,
} from '../recommendationMutations';
import {selectRecommendations} from './selectRecommendations';

const SHAME = {name: 'Shame', catalogId: '2'};
const SIMILAR_TO_IDLES = {1: {artists: [SHAME]}};
let database;
let concertId;

afterEach(() => vi.useRealTimers());

beforeEach(async () => {
  vi.setSystemTime('2025-01-01T12:00Z');
  database = await createMemoryDatabase();
  [concertId] = await addConcerts(database, {
    lineup: buildLineup([{name: 'IDLES', catalogId: '1'}, {name: 'Sprints'}]),
  });
});

async function selectNames(similarArtistLists = {}) {
  const feed = await selectRecommendations(
    database,
    similarArtistLists,
    Date.now(),
  );
  return feed.recommendations.map(({artist}) => artist.name);
}

test('recommends a support artist and a similar artist, each with its reason', async () => {
  const feed = await selectRecommendations(
    database,
    SIMILAR_TO_IDLES,
    Date.now(),
  );

  expect(feed.recommendations).toMatchObject([
    {artist: {name: 'Shame'}, reason: {kind: 'similarTo', name: 'IDLES'}},
    {artist: {name: 'Sprints'}, reason: {kind: 'openedFor', name: 'IDLES'}},
  ]);
});

test('leaves out an artist on the wishlist', async () => {
  await addWishlistItem(database, {name: 'shame'}, null, Date.now());

  expect(await selectNames(SIMILAR_TO_IDLES)).toEqual(['Sprints']);
});

test('leaves out a dismissed similar artist', async () => {
  const artistId = await findOrCreateArtistId(database, SHAME, Date.now());
  await setArtistsDismissed(database, [artistId], true, Date.now());

  expect(await selectNames(SIMILAR_TO_IDLES)).toEqual(['Sprints']);
});

test('leaves out a similar artist who was seen headlining under another spelling', async () => {
  await addConcerts(database, {
    lineup: buildLineup([{name: 'Shame (UK)', catalogId: '2'}]),
  });

  expect(await selectNames(SIMILAR_TO_IDLES)).toEqual(['Sprints']);
});

test('leaves out an artist with an upcoming concert', async () => {
  await addConcerts(database, {
    artists: ['Sprints'],
    ...buildRelativeSchedule(48),
  });

  expect(await selectNames()).toEqual([]);
});

test('leaves out a support artist who is merged into a seen headliner', async () => {
  await addConcerts(database, {artists: ['Sprintz']});
  await mergeByName(database, 'artists', 'Sprints', 'Sprintz');

  expect(await selectNames()).toEqual([]);
});

test('counts two merged artists of one lineup as one appearance', async () => {
  await addConcerts(database, {
    artists: ['Pulp', 'Wet Leg', 'Wet Legs'],
    rating: 5,
  });
  await mergeByName(database, 'artists', 'Wet Legs', 'Wet Leg');

  const feed = await selectRecommendations(database, {}, Date.now());

  expect(feed.recommendations[0].reason).toEqual({
    kind: 'openedFor',
    name: 'Pulp',
  });
});

test('ignores a deleted concert', async () => {
  await deleteConcert(database, concertId, Date.now());

  expect(await selectNames(SIMILAR_TO_IDLES)).toEqual([]);
});
