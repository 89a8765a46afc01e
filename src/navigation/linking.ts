import type {LinkingOptions} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import {Linking} from 'react-native';
import {DEEP_LINK_PREFIX} from '../features/deepLinks/deepLinkUrls';
import type {RootStackParamList} from '../routes';

export function createLinkingOptions(
  apiUrl: string,
  isSignedIn: boolean,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [DEEP_LINK_PREFIX, apiUrl],
    // The default gives up after 150 ms, which a cold start can exceed.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      initialRouteName: isSignedIn ? 'Tabs' : 'SignIn',
      screens: {
        Tabs: {
          screens: {
            Home: '',
            Stats: 'stats',
            Map: 'map',
            Discover: 'discover',
            Settings: 'settings',
          },
        },
        // A link's query can hold only text, so the params that are objects are dropped.
        AddConcert: {path: 'add', parse: {draft: noop}},
        Search: {path: 'search', parse: {filter: noop, segment: noop}},
        Diary: {path: 'diary', parse: {filter: noop}},
        AddPhotos: 'photos',
        Festival: 'festival/:concertId',
        Companion: 'companion/:name',
        ConcertDetail: 'concert/:concertId',
        ConcertLookup: {path: 'open', alias: ['next']},
        Artist: 'artist/:artistId',
        Venue: 'venue/:venueId',
        RecentlyDeleted: 'recently-deleted',
        Import: 'import',
        ImportHistory: 'imports',
        Cleanup: 'tidy-up',
        Export: 'export',
        Describe: 'describe',
        Scan: {path: 'scan', parse: {file: noop}},
        AskHistory: 'ask',
        SharedTicket: 's/:token',
      },
    },
  };
}
