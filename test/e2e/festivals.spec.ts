import {getButton, getVisibleText, pressButton} from './support/actions';
import {test as baseTest, expect} from './support/fixtures';

const FIRST_DAY = {
  festivalName: 'Green Man',
  date: '2024-08-16',
  artists: ['Big Thief', 'Pulp', 'Mogwai'],
};

const test = baseTest.extend({
  /** Concert Detail of `FIRST_DAY`. */
  festivalPage: async ({page, user, openApp}, provide) => {
    const [concertId] = await user.addConcerts(FIRST_DAY);
    await openApp(`/concert/${concertId}`);
    await provide(page);
  },
});

async function addNextDay(page, artistNames) {
  await pressButton(page, 'Add next day');
  await pressButton(page, 'Paste a line-up');
  await page.getByLabel('One act on each line').fill(artistNames.join('\n'));
  await pressButton(page, `Add ${artistNames.length} acts`);
  await pressButton(page, 'Save');
}

function getLineupRows(page) {
  return getButton(page, /^(Caribou|Pulp|Mogwai)/);
}

test('the second and third days need only their lineups', async ({
  festivalPage: page,
}) => {
  await addNextDay(page, ['Caribou', 'Bicep']);
  await addNextDay(page, ['IDLES', 'Wet Leg']);

  await expect(getVisibleText(page, /^18 Aug 2024$/)).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Green Man'})).toBeVisible();
});

test('a day leads to the next one once that is in the diary', async ({
  festivalPage: page,
}) => {
  await addNextDay(page, ['Caribou', 'Bicep']);
  await pressButton(page, 'Back');

  await pressButton(page, 'Go to next day');

  await expect(getVisibleText(page, '17 Aug 2024')).toBeVisible();
});

test('an artist can be marked as missed afterwards', async ({
  festivalPage: page,
}) => {
  await pressButton(page, 'Edit');

  await page.getByRole('checkbox', {name: 'Saw Pulp'}).click();
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Pulp Missed')).toBeVisible();
});

test('an artist that replaces the headliner headlines', async ({
  festivalPage: page,
}) => {
  await pressButton(page, 'Edit');

  await pressButton(page, 'Remove Big Thief');
  await page.getByLabel('Add artist').fill('Caribou');
  await pressButton(page, 'Save');

  await expect(getLineupRows(page)).toContainText([
    'CaribouHeadliner',
    /^Pulp\W+$/,
    /^Mogwai\W+$/,
  ]);
});
