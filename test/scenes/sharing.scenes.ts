import {range} from 'es-toolkit';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {planCreation} from '../../src/database/mutations/recordChanges';
import {writeChanges} from '../../src/database/mutations/writeChanges';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {getButton, pressButton} from '../e2e/support/actions';
import {createUser} from '../e2e/support/fixtures';
import {createShareLink} from '../e2e/support/mediaActions';

const CONCERT = {
  artists: ['Fontaines D.C.', 'Wunderhorse'],
  tourName: 'Romance Tour',
  startTime: '19:30',
};
const FESTIVAL = {
  festivalName: 'The World Is a Beautiful Place & I Am No Longer Afraid Fest',
  artists: ['東京事変', ...range(39).map(index => `Act ${index + 2}`)],
  date: '2016-07',
};
const TRACKS = [
  {title: 'Starburster', artistName: 'Fontaines D.C.'},
  {title: 'Favourite', artistName: 'Fontaines D.C.'},
  {title: 'Midas', artistName: 'Wunderhorse'},
];

async function addSharedConcert(
  {stack, user},
  overrides = CONCERT,
  tracks = TRACKS,
) {
  const [concertId] = await user.addConcerts(overrides);
  await writeChanges(user.database, Date.now(), () =>
    tracks.map((track, position) =>
      planCreation('playlist_tracks', createRandomId(), {
        ...track,
        concertId,
        position,
        catalogId: String(position),
        durationMs: 200_000,
        artworkUrl: null,
        previewUrl: null,
        songUrl: `https://music.example.com/song/${position}`,
      }),
    ),
  );
  await user.syncRecords();
  return {concertId, ...(await createShareLink({stack, user}, concertId))};
}

async function openSharedConcert(fixtures) {
  const {concertId} = await addSharedConcert(fixtures);
  await fixtures.openApp(`/concert/${concertId}`);
  await getButton(fixtures.page, 'Stop sharing').waitFor();
}

async function openShareScreen({page, user, openApp}, overrides = CONCERT) {
  const [concertId] = await user.addConcerts(overrides);
  await openApp(`/concert/${concertId}`);
  await pressButton(page, 'Share');
  await page.getByText('Admit one').waitFor();
}

async function openFriendsTicket(
  {page, stack, pool, openApp},
  overrides,
  expectedText,
) {
  const friend = await createUser({stack, pool});
  const {token} = await addSharedConcert({stack, user: friend}, overrides);
  await openApp(`/s/${token}`);
  await page.getByText(expectedText).waitFor();
  await page.getByRole('progressbar').waitFor({state: 'hidden'});
}

export const scenes = [
  {name: 'share', isMain: true, open: openShareScreen},
  {
    name: 'share-festival-offline',
    async open(fixtures) {
      await openShareScreen(fixtures, FESTIVAL);
      await fixtures.context.setOffline(true);
      await fixtures.page.getByText('A link needs a connection').waitFor();
    },
  },
  {
    name: 'share-error',
    async open(fixtures) {
      await fixtures.page.route('**/api/share/*', route => route.abort());
      await openShareScreen(fixtures);
      await pressButton(fixtures.page, 'Share link and ticket');
      await fixtures.page.getByRole('alert').waitFor();
    },
  },
  {name: 'shared-notice', open: openSharedConcert},
  {
    name: 'page',
    isMain: true,
    async open(fixtures) {
      await fixtures.page.goto((await addSharedConcert(fixtures)).url);
    },
  },
  {
    name: 'page-festival',
    async open(fixtures) {
      await fixtures.page.goto(
        (await addSharedConcert(fixtures, FESTIVAL, [])).url,
      );
    },
  },
  {
    name: 'page-revoked',
    open: ({page, stack}) => page.goto(`${stack.url}/s/revoked`),
  },
  {
    name: 'in-app',
    isMain: true,
    open: fixtures => openFriendsTicket(fixtures, CONCERT, 'I was there too'),
  },
  {
    name: 'in-app-upcoming',
    open: fixtures =>
      openFriendsTicket(fixtures, buildRelativeSchedule(500), "I'm going too"),
  },
  {
    name: 'in-app-cancelled',
    open: fixtures =>
      openFriendsTicket(
        fixtures,
        {...CONCERT, status: 'cancelled'},
        'nothing to add',
      ),
  },
  {
    name: 'in-app-own-entry',
    async open(fixtures) {
      await fixtures.user.addConcerts(CONCERT);
      await openFriendsTicket(fixtures, CONCERT, 'Open my entry');
    },
  },
  {
    name: 'in-app-loading',
    async open({page}) {
      // A frame fires no load event for a 204.
      await page.route('**/api/s/*', route => route.fulfill({status: 204}));
      await page.goto('/s/slow');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'in-app-offline',
    async open({page, context}) {
      await page.goto('/s/unknown');
      await getButton(page, 'Close').waitFor();
      await page.evaluate(() =>
        Promise.all([...document.fonts].map(font => font.load())),
      );
      await context.setOffline(true);
      await page.getByText("You're offline").waitFor();
    },
  },
  {
    name: 'in-app-error',
    async open({page}) {
      await page.route('**/api/s/*', route => route.abort());
      await page.goto('/s/unreachable');
      await getButton(page, 'Try again').waitFor();
    },
  },
];
