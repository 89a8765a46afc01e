import {millisecondsInDay} from 'date-fns/constants';
import {deleteConcert} from '../../src/database/mutations/updateConcert';
import {getButton, pressButton} from '../e2e/support/actions';
import {
  chooseMergeTarget,
  getEntityPath,
  submitNewName,
} from '../e2e/support/entityActions';
import {defineLoadingScene} from './defineLoadingScene';

const LONG_NAME =
  'The World Is a Beautiful Place & I Am No Longer Afraid to Die';

function defineSearchScene(name, arrangePage, isMain = false) {
  return {
    name,
    isMain,
    async open({page, user, openApp}) {
      await user.addDemoDiary();
      await openApp('/search');
      await page.getByText(/^\d{3} shows$/).waitFor();
      await arrangePage(page);
    },
  };
}

async function openEntity({page, user, openApp}, table, name) {
  await openApp(await getEntityPath(user, table, name));
  await getButton(page, 'More').waitFor();
}

async function openDemoEntity(fixtures, table, name) {
  await fixtures.user.addDemoDiary();
  await openEntity(fixtures, table, name);
}

export const scenes = [
  defineSearchScene('search', () => {}, true),
  defineSearchScene('search-filtered', async page => {
    await page.getByLabel('Search your diary').fill('leeds');
    await pressButton(page, 'Favourites');
  }),
  defineSearchScene(
    'search-artists',
    page => page.getByRole('tab', {name: 'Artists'}).click(),
    true,
  ),
  defineSearchScene('search-venues', page =>
    page.getByRole('tab', {name: 'Venues'}).click(),
  ),
  defineSearchScene('search-corrected', async page => {
    await page.getByLabel('Search your diary').fill('pirya 2024');
    await page.getByText(/^Nothing for/).waitFor();
  }),
  defineSearchScene('search-companion-filter', page =>
    pressButton(page, 'Friend'),
  ),
  defineSearchScene('search-no-matches', page =>
    page.getByLabel('Search your diary').fill('東京事変'),
  ),
  defineSearchScene('search-dates', page => pressButton(page, 'Dates'), true),
  defineSearchScene('search-artist-filter', page =>
    pressButton(page, 'Artist'),
  ),
  defineSearchScene('search-status', async page => {
    await pressButton(page, 'Status');
    await page.getByRole('checkbox', {name: 'Missed'}).click();
  }),
  defineSearchScene('search-sort', page => pressButton(page, /^Sort/)),
  defineLoadingScene('search-loading', '/search'),
  {
    name: 'search-empty',
    async open({page, openApp}) {
      await openApp('/search');
      await page.getByText('Nothing to search yet').waitFor();
    },
  },
  {
    name: 'artist',
    isMain: true,
    open: fixtures => openDemoEntity(fixtures, 'artists', 'Wolf Alice'),
  },
  {
    name: 'artist-songs',
    async open(fixtures) {
      await openDemoEntity(fixtures, 'artists', 'Wolf Alice');
      await getButton(fixtures.page, /, heard /)
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'artist-wishlisted',
    open: fixtures => openDemoEntity(fixtures, 'artists', 'Björk'),
  },
  {
    name: 'artist-long-name',
    isMain: true,
    async open(fixtures) {
      await fixtures.user.addConcerts({artists: [LONG_NAME], date: '2016-05'});
      await openEntity(fixtures, 'artists', LONG_NAME);
    },
  },
  defineLoadingScene('artist-loading', '/artist/unknown'),
  {
    name: 'artist-missing',
    async open({page, openApp}) {
      await openApp('/artist/unknown');
      await page.getByText("This artist isn't here").waitFor();
    },
  },
  {
    name: 'rename-onto-existing-name',
    async open(fixtures) {
      await openDemoEntity(fixtures, 'artists', 'Wolf Alice');
      await submitNewName(fixtures.page, 'big thief');
      await getButton(fixtures.page, 'Merge them').waitFor();
    },
  },
  {
    name: 'merge-confirmation',
    async open(fixtures) {
      await openDemoEntity(fixtures, 'artists', 'Wolf Alice');
      await chooseMergeTarget(fixtures.page, 'Fontaines');
    },
  },
  {
    name: 'venue',
    isMain: true,
    open: fixtures =>
      openDemoEntity(fixtures, 'venues', 'Brudenell Social Club'),
  },
  {
    name: 'venue-menu',
    async open(fixtures) {
      await openDemoEntity(fixtures, 'venues', 'Brudenell Social Club');
      await fixtures.page.getByText('Most seen here').scrollIntoViewIfNeeded();
      await pressButton(fixtures.page, 'More');
    },
  },
  {
    name: 'merge-target',
    isMain: true,
    async open(fixtures) {
      await openDemoEntity(fixtures, 'venues', 'Brudenell Social Club');
      await pressButton(fixtures.page, 'More');
      await pressButton(fixtures.page, /^Merge into another/);
      await fixtures.page.getByText('Choose the venue to keep').waitFor();
    },
  },
  {
    name: 'recently-deleted',
    isMain: true,
    async open({page, user, openApp}) {
      const concertIds = await user.addConcerts(
        {},
        {artists: ['東京事変']},
        {artists: [LONG_NAME]},
      );
      for (const [index, concertId] of concertIds.entries())
        await deleteConcert(
          user.database,
          concertId,
          Date.now() - index * 14.7 * millisecondsInDay,
        );
      await user.syncRecords();
      await openApp('/recently-deleted');
      await page.getByText('30 days left').waitFor();
    },
  },
  {
    name: 'recently-deleted-empty',
    async open({page, openApp}) {
      await openApp('/recently-deleted');
      await page.getByText('Nothing deleted').waitFor();
    },
  },
];
