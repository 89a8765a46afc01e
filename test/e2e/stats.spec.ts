import {range} from 'es-toolkit';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {deleteOpenConcert, getButton, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

test('a concert counts in the totals when the app reopens an hour after its start', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(buildRelativeSchedule(1));
  await page.clock.setSystemTime(Date.now() + 2 * 3_600_000);

  await openApp('/stats');

  await expect(getButton(page, /^Gig passport 1 show/)).toBeVisible();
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

  await expect(getButton(page, '5.0 Hours')).toBeVisible();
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

  await expect(getButton(page, /^(Pulp|Mogwai), Brudenell/)).toHaveText([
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

test('a page of the year in review goes to the share sheet as an image', async ({
  page,
  user,
  openApp,
}) => {
  await user.grantPremium();
  await user.addConcerts({});
  await openApp('/stats');
  await pressButton(page, /^Your 2024 in review/);
  await pressButton(page, 'Next page');
  await pressButton(page, 'Share this page');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Share picture');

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
  await page.getByText('Where it all began').waitFor();
  await pressButton(page, /^Pulp 5 May 2023/);

  await deleteOpenConcert(page);

  await expect(page.getByRole('radio', {name: 'All'})).toBeChecked();
});

test('a free account shares its passport as an image', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({});
  await openApp('/stats');
  await pressButton(page, 'Share passport');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Share picture');

  expect((await download).suggestedFilename()).toBe('stublight-passport.png');
});

test('the artist total opens the full ranking, which leads to an artist outside the top ten', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({
    artists: range(1, 12).map(number => `Act ${number}`),
  });
  await openApp('/stats');

  await pressButton(page, '11 Artists');
  await pressButton(page, 'Act 11: 1 show');

  await expect(page.getByRole('heading', {name: 'Act 11'})).toBeVisible();
});

test("the month grid leads to each year's new artists", async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(
    {artists: ['Pulp', 'Ash'], date: '2023-05-05'},
    {artists: ['Pulp', 'Mogwai']},
  );
  await openApp('/stats');

  await pressButton(page, 'Every month');
  await pressButton(page, '1 new artist');

  await expect(getButton(page, /: 1 show$/)).toHaveText([/Mogwai/]);
});
