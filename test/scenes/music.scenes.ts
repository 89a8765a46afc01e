import {range} from 'es-toolkit';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {getButton, getVisibleText, pressButton} from '../e2e/support/actions';
import {
  openArtist,
  openConcert,
  openConcertOffline,
  openLinkPage,
  openMusicSettings,
  openOnboarding,
  openPlayerSheet,
  openPlaylist,
  playConcert,
} from '../e2e/support/musicActions';
import {
  disableOptionalServices,
  failRequests,
} from '../e2e/support/networkActions';
import {createLinkPath, linkMusicAccount} from '../fakes/musicAccounts';

const LONG_NAME =
  'The World Is a Beautiful Place & I Am No Longer Afraid to Die';
const SETLIST = [
  'Romance',
  'Jackie Down the Line',
  'Televised Mind',
  'New Song',
  'Big',
  'Favourite',
  'Starburster',
];

function scrollToText(page, text) {
  return getVisibleText(page, text)
    .first()
    .evaluate(element => element.scrollIntoView({block: 'center'}));
}

async function savePlaylist(fixtures, expectedText) {
  await openPlaylist(fixtures);
  await pressButton(fixtures.page, 'Save to Apple Music');
  await fixtures.page.getByText(expectedText).waitFor();
}

async function openForecast(fixtures, expectedText, overrides) {
  await openConcert(fixtures, {
    ...buildRelativeSchedule(72),
    startTime: '19:30',
    ...overrides,
  });
  await scrollToText(fixtures.page, expectedText);
}

export const scenes = [
  {name: 'onboarding', isMain: true, open: openOnboarding},
  {name: 'settings', isMain: true, open: openMusicSettings},
  {
    name: 'settings-waiting',
    async open(fixtures) {
      await openMusicSettings(fixtures);
      await (await openLinkPage(fixtures.page)).close();
    },
  },
  {
    name: 'settings-unlink',
    async open(fixtures) {
      await linkMusicAccount(fixtures.stack, fixtures.user);
      await openMusicSettings(fixtures);
      await pressButton(fixtures.page, 'Unlink Apple Music');
    },
  },
  {
    name: 'settings-not-configured',
    async open(fixtures) {
      await disableOptionalServices(fixtures.page);
      await openMusicSettings(fixtures);
      await fixtures.page.getByText("Music isn't set up").waitFor();
    },
  },
  {
    name: 'link-page',
    async open({page, stack, user}) {
      await page.goto(stack.url + (await createLinkPath(stack, user)));
    },
  },
  {
    name: 'link-page-expired',
    open: ({page, stack}) => page.goto(`${stack.url}/music/link/unknown`),
  },
  {
    name: 'artist-music',
    isMain: true,
    async open(fixtures) {
      await openArtist(fixtures, 'Wolf Alice');
      await pressButton(fixtures.page, 'Play Silk by Wolf Alice');
      await scrollToText(fixtures.page, 'Show more songs');
    },
  },
  {
    name: 'artist-unmatched',
    async open(fixtures) {
      await openArtist(fixtures, 'Unsigned Band');
      await scrollToText(fixtures.page, 'Find artist');
    },
  },
  {
    name: 'artist-offline',
    async open(fixtures) {
      await openArtist(fixtures, 'Wolf Alice');
      await getButton(fixtures.page, 'Wrong artist?').waitFor();
      await fixtures.context.setOffline(true);
      await scrollToText(fixtures.page, 'Songs and albums need');
    },
  },
  {
    name: 'artist-match',
    isMain: true,
    async open(fixtures) {
      await openArtist(fixtures, 'Nirvana');
      await pressButton(fixtures.page, 'Wrong artist?');
      await fixtures.page.getByText('Psychedelic').waitFor();
    },
  },
  {
    name: 'artist-match-empty',
    async open(fixtures) {
      await openArtist(fixtures, 'Unsigned Band');
      await pressButton(fixtures.page, 'Find artist');
      await fixtures.page.getByText('No artists found').waitFor();
    },
  },
  {
    name: 'album',
    isMain: true,
    async open(fixtures) {
      await openArtist(fixtures, 'Wolf Alice');
      await pressButton(fixtures.page, /2025$/);
      await pressButton(fixtures.page, 'Play all');
    },
  },
  {name: 'mini-player-concert', open: playConcert},
  {
    name: 'mini-player',
    isMain: true,
    async open(fixtures) {
      await fixtures.user.addDemoDiary();
      await playConcert(fixtures);
      await pressButton(fixtures.page, 'Back');
      await fixtures.page.getByText('On this day').waitFor();
    },
  },
  {name: 'player', isMain: true, open: openPlayerSheet},
  {
    name: 'player-offline',
    async open(fixtures) {
      const sheet = await openPlayerSheet(fixtures, {artists: [LONG_NAME]});
      await fixtures.context.setOffline(true);
      await pressButton(sheet, 'Next song');
    },
  },
  {
    name: 'playlist-review',
    isMain: true,
    async open(fixtures) {
      await openPlaylist(fixtures, {setlist: SETLIST});
      await getButton(fixtures.page, 'Shuffle').waitFor();
    },
  },
  {
    name: 'playlist-festival',
    async open(fixtures) {
      await openPlaylist(fixtures, {
        festivalName: 'Live at Leeds',
        artists: [
          '東京事変',
          LONG_NAME,
          ...range(3, 41).map(number => `Band ${number}`),
        ],
      });
      await getButton(fixtures.page, 'Shuffle').waitFor();
    },
  },
  {
    name: 'playlist-saved',
    isMain: true,
    async open(fixtures) {
      await linkMusicAccount(fixtures.stack, fixtures.user);
      await savePlaylist(fixtures, 'Saved to your Apple Music library');
    },
  },
  {
    name: 'playlist-link-required',
    open: fixtures => savePlaylist(fixtures, 'Sign in once'),
  },
  {
    name: 'playlist-no-subscription',
    async open(fixtures) {
      await linkMusicAccount(fixtures.stack, fixtures.user, 'nonSubscriber');
      await savePlaylist(fixtures, 'needs an Apple Music subscription');
    },
  },
  {
    name: 'playlist-loading',
    async open(fixtures) {
      await fixtures.page.route('**/music/top-songs', () => {});
      await openPlaylist(fixtures);
      await fixtures.page.getByText('New playlist').waitFor();
    },
  },
  {
    name: 'playlist-empty',
    async open(fixtures) {
      await openPlaylist(fixtures, {artists: ['Unsigned Band']});
      await fixtures.page.getByText('No songs found').waitFor();
    },
  },
  {
    name: 'playlist-error',
    async open(fixtures) {
      await failRequests(fixtures.page, '**/music/top-songs', 'provider_busy');
      await openPlaylist(fixtures);
      await getButton(fixtures.page, 'Try again').waitFor();
    },
  },
  {
    name: 'playlist-offline',
    async open(fixtures) {
      await openConcertOffline(fixtures);
      await pressButton(fixtures.page, 'Playlist');
      await fixtures.page.getByText('Connect to build').waitFor();
    },
  },
  {
    name: 'weather',
    isMain: true,
    open: fixtures => openForecast(fixtures, 'Open-Meteo'),
  },
  {
    name: 'weather-no-location',
    open: fixtures =>
      openForecast(fixtures, 'to get the forecast', {
        venue: {name: "Sam's garden"},
      }),
  },
  {
    name: 'weather-loading',
    async open(fixtures) {
      await fixtures.page.route('**/api/weather?*', () => {});
      await openForecast(fixtures, /^Reminders$/);
    },
  },
  {
    name: 'weather-error',
    async open(fixtures) {
      await failRequests(fixtures.page, '**/api/weather?*', 'provider_busy');
      await openForecast(fixtures, 'weather service is busy');
    },
  },
];
