import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createTestServices, renderScreen} from '../../test/app/renderScreen';
import {ArtistScreen} from '../features/artistsAndVenues/ArtistScreen';
import {CleanupScreen} from '../features/cleanup/CleanupScreen';
import {ConcertDetailScreen} from '../features/concertDetail/ConcertDetailScreen';
import {ConcertLookupScreen} from '../features/deepLinks/ConcertLookupScreen';
import {DiaryScreen} from '../features/diary/DiaryScreen';
import {DiscoverScreen} from '../features/discover/DiscoverScreen';
import {ShelfScreen} from '../features/discover/ShelfScreen';
import {ImportHistoryScreen} from '../features/import/ImportHistoryScreen';
import {MapScreen} from '../features/map/MapScreen';
import {UnlocatedVenuesScreen} from '../features/map/UnlocatedVenuesScreen';
import {RecentlyDeletedScreen} from '../features/recentlyDeleted/RecentlyDeletedScreen';
import {SearchScreen} from '../features/search/SearchScreen';
import {SongsScreen} from '../features/songs/SongsScreen';
import {CalendarScreen} from '../features/stats/CalendarScreen';
import {RankingScreen} from '../features/stats/RankingScreen';
import {StatsScreen} from '../features/stats/StatsScreen';
import {YearInReviewScreen} from '../features/stats/YearInReviewScreen';
import {syncFailed, syncStarted} from '../store/syncSlice';
import {FirstSyncGuard} from './FirstSyncGuard';

function GuardedScreen() {
  return (
    <FirstSyncGuard skeleton={<Text>Skeleton</Text>}>
      <Text>Content</Text>
    </FirstSyncGuard>
  );
}

test('shows the skeleton during the first sync since launch', async () => {
  const services = await createTestServices();
  await renderScreen(GuardedScreen, services);
  await screen.findByText('Content');

  await act(async () => services.store.dispatch(syncStarted()));

  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
});

test('shows the content after a failed sync if an earlier pull completed', async () => {
  const services = await createTestServices();
  services.store.dispatch(syncFailed('network_error'));

  await renderScreen(GuardedScreen, services);

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test.each([
  ['Artist', ArtistScreen, {artistId: 'unknown'}],
  ['Calendar', CalendarScreen, {}],
  ['Cleanup', CleanupScreen, {}],
  ['ConcertDetail', ConcertDetailScreen, {concertId: 'unknown'}],
  ['ConcertLookup', ConcertLookupScreen, {name: 'Pulp'}],
  ['Diary', DiaryScreen, {}],
  ['Discover', DiscoverScreen, {}],
  ['ImportHistory', ImportHistoryScreen, {}],
  ['Map', MapScreen, {}],
  ['Ranking', RankingScreen, {kind: 'artists', year: null}],
  ['RecentlyDeleted', RecentlyDeletedScreen, {}],
  ['Search', SearchScreen, {}],
  ['Search with a text', SearchScreen, {text: 'Pulp'}],
  ['Shelf', ShelfScreen, {shelfName: 'unseen'}],
  ['Songs', SongsScreen, {filter: {}, artistId: 'unknown'}],
  ['Stats', StatsScreen, {}],
  ['UnlocatedVenues', UnlocatedVenuesScreen, {}],
  ['Wishlist', DiscoverScreen, {segment: 'wishlist'}],
  ['YearInReview', YearInReviewScreen, {year: 2024}],
])('%s reports a failed first sync', async (_name, Screen, params) => {
  const services = await createTestServices({
    isPremium: true,
    isOnline: true,
    hasCompletedPull: false,
  });
  services.store.dispatch(syncFailed('network_error'));

  await renderScreen(Screen, services, params);

  expect(
    await screen.findByText("Your diary hasn't loaded yet"),
  ).toBeOnTheScreen();
});
