import {selectConcerts} from '../../src/database/queries/concertQueries';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {
  deleteOpenConcert,
  fillConcertForm,
  getButton,
  pressButton,
  pressButtonTwice,
  signInThroughForm,
} from './support/actions';
import {disableToastTimeout} from './support/disableToastTimeout';
import {expect, test} from './support/fixtures';

/** Resolves once the server's only concert has `expectedFields`. */
function waitForSyncedConcert(user, expectedFields) {
  return expect
    .poll(async () => {
      await user.syncRecords();
      return selectConcerts(user.database, {filter: {}}, Date.now());
    })
    .toMatchObject([expectedFields]);
}

test('a fresh account sees "No concerts yet" with four add options', async ({
  page,
  stack,
  user,
}) => {
  await page.goto('/');

  await signInThroughForm(page, stack, user.email);

  await expect(page.getByText('No concerts yet')).toBeVisible();
  await expect(
    getButton(page, /^(Add Type|Describe|Scan|Import CSV)/),
  ).toHaveCount(4);
});

test('a concert one week ahead becomes the next show with a countdown', async ({
  page,
  openApp,
}) => {
  await page.clock.setSystemTime('2026-06-10T12:00Z');
  await openApp('/add');

  await fillConcertForm(page, {
    artist: 'Wolf Alice',
    venue: 'The Back Room',
    date: '2026-06-17',
  });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Next show Wolf Alice/)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('07Days');
});

test('a concert is attended when the app reopens an hour after its start', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts(buildRelativeSchedule(1));
  await page.clock.setSystemTime(Date.now() + 2 * 3_600_000);

  await openApp(`/concert/${concertId}`);

  await expect(page.getByText('1st time seen')).toBeVisible();
});

test('a saved concert appears on a second device', async ({
  page,
  user,
  openApp,
  openSecondDevice,
}) => {
  await openApp('/add');
  await fillConcertForm(page, {
    artist: 'Mogwai',
    venue: 'The Back Room',
    date: '2024-11-23',
  });

  await pressButton(page, 'Save');
  await waitForSyncedConcert(user, {headliner: {name: 'Mogwai'}});

  await expect(getButton(await openSecondDevice(), /^Mogwai/)).toBeVisible();
});

test('notes edited offline reach a second device after reconnecting', async ({
  page,
  context,
  user,
  openApp,
  openSecondDevice,
}) => {
  const [concertId] = await user.addConcerts({});
  await openApp(`/concert/${concertId}`);
  await pressButton(page, 'Add notes');
  await context.setOffline(true);
  await page.getByRole('textbox', {name: 'Notes'}).fill('Written in the queue');
  await pressButton(page, 'Save');
  await getButton(page, 'Edit notes').waitFor();

  await context.setOffline(false);
  await waitForSyncedConcert(user, {notes: 'Written in the queue'});

  const secondPage = await openSecondDevice(`/concert/${concertId}`);
  await expect(secondPage.getByText('Written in the queue')).toBeVisible();
});

test('the diary opens without the API after the first sign-in', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({});
  await openApp();
  await getButton(page, /^Wolf Alice/).waitFor();
  await page.route('**/api/**', route => route.abort());

  await page.reload();

  await expect(getButton(page, /^Wolf Alice/)).toBeVisible();
});

test('Undo restores a deleted concert', async ({page, user, openApp}) => {
  const [concertId] = await user.addConcerts({});
  await openApp(`/concert/${concertId}`);
  await disableToastTimeout(page);
  await deleteOpenConcert(page);

  await pressButton(page, 'Undo');

  await expect(getButton(page, /^Wolf Alice/)).toBeVisible();
});

test('an expired session keeps its queue through a new sign-in', async ({
  page,
  stack,
  pool,
  user,
  openApp,
  openSecondDevice,
}) => {
  const [concertId] = await user.addConcerts({});
  await openApp(`/concert/${concertId}`);
  await getButton(page, 'More').waitFor();
  await pool.query(
    `update sessions set last_used_at = '2020-01-01'
     where user_id = $1 and device_name = 'Test phone'`,
    [user.id],
  );
  await page.getByRole('radio', {name: '4 stars'}).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign in');

  await signInThroughForm(page, stack, user.email);
  await waitForSyncedConcert(user, {rating: 4});

  await expect(
    (await openSecondDevice()).getByRole('img', {name: '4 stars'}),
  ).toBeVisible();
});

test('focus moves into a sheet and back to the button that opened it', async ({
  page,
  openApp,
}) => {
  await openApp();
  await getButton(page, 'Add a show').press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Add a show')).toBeFocused();
});

test('a double tap on a row opens its concert once', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({date: '2024'});
  await openApp();

  await pressButtonTwice(page, /^Wolf Alice/);
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Add a show')).toBeVisible();
});
