import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {
  deleteOpenConcert,
  fillConcertForm,
  getButton,
  getVisibleText,
  pressButton,
  signInThroughForm,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('a fresh account sees "No concerts yet" with four add options', async ({
  page,
  stack,
  user,
}) => {
  await page.goto('/');

  await signInThroughForm(page, stack, user.email);

  await expect(page.getByText('No concerts yet')).toBeVisible();
  await expect(
    getButton(page, /^(Add Artist|Describe|Scan|Import CSV)/),
  ).toHaveCount(4);
});

test('a concert one week ahead becomes the next show with a countdown', async ({
  page,
  openApp,
}) => {
  await openApp('/add');

  await fillConcertForm(page, {
    artist: 'Wolf Alice',
    venue: 'The Back Room',
    date: buildRelativeSchedule(7 * 24).date,
  });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Next show Wolf Alice/)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('07Days');
});

test('saving without an artist shows the error at the artist field', async ({
  page,
  openApp,
}) => {
  await openApp('/add');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert').first()).toContainText(
    'Add at least one artist.',
  );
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
  openApp,
  openSecondDevice,
}) => {
  await openApp('/add');
  await fillConcertForm(page, {
    artist: 'Mogwai',
    venue: 'The Back Room',
    date: buildRelativeSchedule(-30 * 24).date,
  });
  const pushResponse = page.waitForResponse('**/sync/push');

  await pressButton(page, 'Save');
  await pushResponse;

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
  const pushResponse = page.waitForResponse('**/sync/push');

  await context.setOffline(false);
  await pushResponse;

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
  await deleteOpenConcert(page);

  await pressButton(page, 'Undo');

  await expect(getButton(page, /^Wolf Alice/)).toBeVisible();
});

test('a past date can be just a year', async ({page, openApp}) => {
  await openApp('/add');
  await pressButton(page, 'Date');

  for (const name of ['Year only', '1980s', '1987'])
    await page.getByRole('radio', {name}).click();

  await expect(getButton(page, 'Date, 1987')).toBeVisible();
});

test('saving a duplicate asks first', async ({page, user, openApp}) => {
  const {date} = buildRelativeSchedule(-30 * 24);
  await user.addConcerts({date});
  await openApp('/add');
  await fillConcertForm(page, {
    artist: 'wolf alice',
    venue: 'brudenell social club',
    date,
  });

  await pressButton(page, 'Save');

  await expect(page.getByText('Already in your diary')).toBeVisible();
});

test('closing a form with typed text asks before discarding it', async ({
  page,
  openApp,
}) => {
  await openApp('/add');
  await page.getByLabel('Add artist').fill('Pulp');

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await expect(getVisibleText(page, 'No concerts yet')).toBeVisible();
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
    `update sessions set last_used_at = '2020-01-01' where user_id = $1`,
    [user.id],
  );
  await page.getByRole('radio', {name: '4 stars'}).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign in');
  const pushResponse = page.waitForResponse('**/sync/push');

  await signInThroughForm(page, stack, user.email);
  await pushResponse;

  await expect(
    (await openSecondDevice()).getByRole('img', {name: '4 stars'}),
  ).toBeVisible();
});
