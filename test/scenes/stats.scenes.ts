import {
  getButton,
  getVisibleText,
  openDuringFirstSync,
  pressButton,
} from '../e2e/support/actions';

const LAST_YEAR = String(new Date().getFullYear() - 1);
const STORY_PAGE_NAMES = [
  'totals',
  'months',
  'top-artist',
  'first-seen',
  'best-concert',
  'places',
  'companions',
  'poster',
];

async function openStats({page, user, openApp}, year, isPremium = true) {
  if (isPremium) await user.grantPremium();
  await user.addDemoDiary();
  await openApp('/stats');
  await page.getByRole('radio', {name: year}).click();
}

async function openStory(page, pageIndex) {
  await pressButton(page, /^Your \d+ in review/);
  for (let index = 0; index < pageIndex; index += 1)
    await pressButton(page, 'Next page');
}

function defineScrolledScene(name, year, heading) {
  return {
    name,
    async open(fixtures) {
      await openStats(fixtures, year);
      await fixtures.page
        .getByRole('heading', {name: heading})
        .evaluate(element =>
          element.parentElement.parentElement.scrollIntoView(),
        );
    },
  };
}

function defineLinkedScene(name, buttonName, expectedText, isMain = true) {
  return {
    name,
    isMain,
    async open(fixtures) {
      await openStats(fixtures, 'All');
      await pressButton(fixtures.page, buttonName);
      await getVisibleText(fixtures.page, expectedText).first().waitFor();
    },
  };
}

export const scenes = [
  {
    name: 'all-years',
    isMain: true,
    open: fixtures => openStats(fixtures, 'All'),
  },
  {name: 'one-year', open: fixtures => openStats(fixtures, LAST_YEAR)},
  {
    name: 'one-concert',
    async open({page, user, openApp}) {
      await user.addConcerts({});
      await openApp('/stats');
      await page.getByText('By year').waitFor();
    },
  },
  defineScrolledScene('charts', 'All', 'By year'),
  defineScrolledScene('festivals', 'All', 'Festivals'),
  defineScrolledScene('rankings', 'All', 'Most seen'),
  defineScrolledScene(
    'firsts-and-spending',
    LAST_YEAR,
    'seen for the first time',
  ),
  defineLinkedScene('full-ranking', /\d+ Artists$/, /^\d+ artists$/),
  defineLinkedScene('calendar', 'Every month', /new artist/),
  defineLinkedScene('share-passport', 'Share passport', 'Share picture', false),
  {
    name: 'locked-year',
    open: fixtures => openStats(fixtures, LAST_YEAR, false),
  },
  {
    name: 'empty-ranking',
    async open({page, user, openApp}) {
      await user.addConcerts({});
      await openApp('/diary');
      await pressButton(page, 'Festivals');
      await page.getByText('Nothing to rank yet').waitFor();
    },
  },
  {name: 'loading', open: fixtures => openDuringFirstSync(fixtures, '/stats')},
  {
    name: 'empty',
    async open({page, openApp}) {
      await openApp('/stats');
      await page.getByText('Your numbers start here').waitFor();
    },
  },
  ...STORY_PAGE_NAMES.map((pageName, pageIndex) => ({
    name: `story-${pageName}`,
    isMain: pageName === 'best-concert',
    async open(fixtures) {
      await openStats(fixtures, LAST_YEAR);
      await openStory(fixtures.page, pageIndex);
    },
  })),
  {
    name: 'story-poster-long-names',
    async open({page, user, openApp}) {
      await user.grantPremium();
      await user.addConcerts({
        artists: [
          'Einstürzende Neubauten',
          'The World Is a Beautiful Place & I Am No Longer Afraid to Die',
          '東京事変',
          'Iwrestledabearonce',
        ],
      });
      await openApp('/stats');
      await openStory(page, 4);
    },
  },
  {
    name: 'story-share',
    async open(fixtures) {
      await openStats(fixtures, LAST_YEAR);
      await openStory(fixtures.page, STORY_PAGE_NAMES.indexOf('best-concert'));
      await pressButton(fixtures.page, 'Share this page');
    },
  },
  {
    name: 'story-locked',
    async open(fixtures) {
      await openStats(fixtures, 'All', false);
      await openStory(fixtures.page, 0);
      await getButton(fixtures.page, 'See Premium').waitFor();
    },
  },
];
