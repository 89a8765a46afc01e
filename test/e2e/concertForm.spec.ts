import {
  fillConcertForm,
  getButton,
  getVisibleText,
  pickCalendarDate,
  pressButton,
  pressButtonTwice,
  pressCalendarDay,
} from './support/actions';
import {expect, test} from './support/fixtures';

/** Returns a function that resolves with the number of taps since this call. */
async function startCountingTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  return () => page.evaluate(() => window.tapCount);
}

test('a concert by a known artist at a known venue takes at most seven taps from Home', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({date: '2024'});
  await openApp();
  await getButton(page, /^Wolf Alice/).waitFor();
  const getTapCount = await startCountingTaps(page);

  await pressButton(page, 'Add a show');
  await pressButton(page, /^Add Type it in/);
  await expect(page.getByLabel('Add artist')).toBeFocused();
  await page.keyboard.type('wol');
  await pressButton(page, 'Wolf Alice In your diary');
  await pressButton(page, /^Brudenell Social Club/);
  await pressButton(page, 'Date');
  await pressCalendarDay(page, 15);
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', {name: 'Wolf Alice'})).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(7);
});

test('an exact day in 1987 takes five taps in the calendar', async ({
  page,
  openApp,
}) => {
  await openApp('/add');
  await pressButton(page, 'Date');
  const getTapCount = await startCountingTaps(page);

  await pickCalendarDate(page, '1987-01-01');

  await expect(getButton(page, 'Date, Thu, 1 Jan 1987')).toBeVisible();
  expect(await getTapCount()).toBe(5);
});

test('the calendar steps from December into the next year', async ({
  page,
  openApp,
}) => {
  await page.clock.setSystemTime('2025-12-31T12:00Z');
  await openApp('/add');
  await pressButton(page, 'Date');

  await pressButton(page, 'Next month');
  await pressCalendarDay(page, 31);

  await expect(getButton(page, 'Date, Sat, 31 Jan 2026')).toBeVisible();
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

test('a past date can be just a year', async ({page, openApp}) => {
  await openApp('/add');
  await pressButton(page, 'Date');

  for (const name of ['Year only', '1980s', '1987'])
    await page.getByRole('radio', {name}).click();

  await expect(getButton(page, 'Date, 1987')).toBeVisible();
});

test('saving a duplicate asks first', async ({page, user, openApp}) => {
  const date = '2024-11-23';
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

test('a double tap on Save adds one concert', async ({page, openApp}) => {
  await openApp('/add');
  await fillConcertForm(page, {
    artist: 'Mogwai',
    venue: 'The Back Room',
    date: '2024-11-23',
  });

  await pressButtonTwice(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Mogwai/)).toHaveCount(1);
});

test('the edit form deletes its concert after a confirmation', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({});
  await openApp(`/concert/${concertId}`);
  await pressButton(page, 'Edit');

  await pressButton(page, 'Delete show');
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'No concerts yet')).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({locale: 'en-US', timezoneId: 'America/Los_Angeles'});

  test('the date starts with its month', async ({page, openApp}) => {
    await openApp('/add');
    await pressButton(page, 'Date');

    await pickCalendarDate(page, '1987-06-12');

    await expect(getButton(page, 'Date, Fri, Jun 12, 1987')).toBeVisible();
  });

  test('the time uses the 12-hour clock', async ({page, openApp}) => {
    await openApp('/add');
    await pressButton(page, 'Time');

    await page.getByRole('radio', {name: '7 PM'}).click();
    await page.getByRole('radio', {name: ':30'}).click();
    await pressButton(page, 'Done');

    await expect(getButton(page, 'Time, 7:30 PM')).toBeVisible();
  });
});
