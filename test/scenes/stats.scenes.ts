import {openDuringFirstSync, pressButton} from '../e2e/support/actions';

const LAST_YEAR = String(new Date().getFullYear() - 1);
const FIRST_DEMO_YEAR = String(new Date().getFullYear() - 15);

async function openStats({page, user, openApp}, year, isPremium = true) {
  if (isPremium) await user.grantPremium();
  await user.addDemoDiary();
  await openApp('/stats');
  await page.getByRole('radio', {name: year}).click();
}

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', {name})
    .evaluate(heading => heading.parentElement.parentElement.scrollIntoView());
}

export const scenes = [
  {
    name: 'all-years',
    isMain: true,
    open: fixtures => openStats(fixtures, 'All'),
  },
  {name: 'one-year', open: fixtures => openStats(fixtures, LAST_YEAR)},
  {
    name: 'rankings',
    async open(fixtures) {
      await openStats(fixtures, 'All');
      await scrollToHeading(fixtures.page, 'Most seen');
    },
  },
  {
    name: 'firsts-and-spending',
    async open(fixtures) {
      await openStats(fixtures, FIRST_DEMO_YEAR);
      await scrollToHeading(fixtures.page, 'Seen for the first time');
    },
  },
  {
    name: 'locked-year',
    open: fixtures => openStats(fixtures, LAST_YEAR, false),
  },
  {name: 'loading', open: fixtures => openDuringFirstSync(fixtures, '/stats')},
  {
    name: 'empty',
    async open({page, openApp}) {
      await openApp('/stats');
      await page.getByText('Your numbers start here').waitFor();
    },
  },
  {
    name: 'year-in-review',
    isMain: true,
    async open(fixtures) {
      await openStats(fixtures, LAST_YEAR);
      await pressButton(fixtures.page, 'Year in review');
      await fixtures.page.getByText('My year in live music').waitFor();
    },
  },
];
