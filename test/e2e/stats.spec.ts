import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {deleteOpenConcert, getButton, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

const getTotalCard = (page, label) =>
  page.getByText(label, {exact: true}).locator('..');

test('a concert counts in the totals when the app reopens an hour after its start', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(buildRelativeSchedule(1));
  await page.clock.setSystemTime(Date.now() + 2 * 3_600_000);

  await openApp('/stats');

  await expect(getTotalCard(page, 'Shows')).toHaveText(/^Shows1since/);
});

test('a two-hour concert and one without an end time make 5.0 hours', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(
    {startTime: '20:00', endTime: '22:00'},
    {date: '2023-05-05'},
  );

  await openApp('/stats');

  await expect(getTotalCard(page, 'Hours live')).toContainText('5.0');
});

test('a bar opens the concerts that it counts', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(
    {artists: ['Pulp'], date: '2023-05-05'},
    {artists: ['Mogwai'], date: '2024-11-23'},
  );
  await openApp('/stats');

  await pressButton(page, 'May: 1 show');

  await expect(getButton(page, /^(Pulp|Mogwai) Brudenell/)).toHaveText([
    /Pulp/,
  ]);
});

test('a chart says how many concerts it leaves out', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({date: '1995'}, {});

  await openApp('/stats');

  await expect(
    page.getByText("1 show has no month and isn't charted."),
  ).toBeVisible();
});

test('a single year is locked on a free account', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({});
  await openApp('/stats');

  await page.getByRole('radio', {name: '2024'}).click();

  await expect(getButton(page, 'See Premium')).toBeVisible();
});

test('the year in review goes to the share sheet as an image', async ({
  page,
  user,
  openApp,
}) => {
  await user.grantPremium();
  await user.addConcerts({});
  await openApp('/stats');
  await pressButton(page, 'Year in review');
  await page.getByText('My year in live music').waitFor();
  const download = page.waitForEvent('download');

  await pressButton(page, 'Share poster');

  expect((await download).suggestedFilename()).toBe('stublight-2024.png');
});

test("deleting the selected year's last concert returns to all years", async ({
  page,
  user,
  openApp,
}) => {
  await user.grantPremium();
  await user.addConcerts({artists: ['Pulp'], date: '2023-05-05'}, {});
  await openApp('/stats');
  await page.getByRole('radio', {name: '2023'}).click();
  await page.getByText('1 more than 2022').waitFor();
  await pressButton(page, /^Pulp Brudenell/);

  await deleteOpenConcert(page);

  await expect(page.getByRole('radio', {name: 'All'})).toBeChecked();
});
