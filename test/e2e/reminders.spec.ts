import {readFile} from 'node:fs/promises';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {
  deleteOpenConcert,
  fillConcertForm,
  getButton,
  getVisibleText,
  pressButton,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {
  pressNotification,
  readReminderHours,
  setNotificationPermission,
} from './support/notifications';

const NEXT_WEEK = buildRelativeSchedule(7 * 24);
const DENIED_MESSAGE = "Notifications are off, so reminders can't reach you.";

function expectReminderHours(page, expectedHours) {
  return expect.poll(() => readReminderHours(page)).toEqual(expectedHours);
}

function expectSnapshotTitles(page, expectedTitles) {
  const readTitles = () =>
    page.evaluate(() =>
      JSON.parse(localStorage.getItem('diarySnapshot'))?.concerts.map(
        concert => concert.title,
      ),
    );
  return expect.poll(readTitles).toEqual(expectedTitles);
}

async function openUpcomingConcert(user, openApp) {
  const [concertId] = await user.addConcerts(NEXT_WEEK);
  await openApp(`/concert/${concertId}`);
}

test('a concert added one week ahead is the next show, with a reminder 24 hours before', async ({
  page,
  openApp,
}) => {
  await setNotificationPermission(page, 'undetermined');
  await openApp('/add');

  await fillConcertForm(page, {
    artist: 'Big Thief',
    venue: 'Barrowland',
    date: NEXT_WEEK.date,
  });
  await pressButton(page, 'Save');

  await expectReminderHours(page, [24]);
  await pressButton(page, 'Back');
  await expect(getButton(page, /Next show.*Big Thief/)).toBeVisible();
  await expect(page.getByRole('timer')).toBeVisible();
});

test('a reminder can be added to a concert and removed', async ({
  page,
  user,
  openApp,
}) => {
  await openUpcomingConcert(user, openApp);

  await pressButton(page, 'Add reminder');
  await pressButton(page, /^3 hours before/);
  await expectReminderHours(page, [24, 3]);

  await pressButton(page, 'Remove reminder 3 hours before');
  await expectReminderHours(page, [24]);
});

test('a changed default reschedules on a second device', async ({
  page,
  user,
  openApp,
  openSecondDevice,
}) => {
  await openUpcomingConcert(user, openApp);
  await pressButton(page, /^1 day before/);

  const pushResponse = page.waitForResponse(response =>
    response.request().postData()?.includes('reminderDefaultHours'),
  );
  await page.getByRole('radio', {name: '2 days before'}).click();
  await pushResponse;

  await expectReminderHours(await openSecondDevice(), [48]);
});

test('deleting a concert removes its reminder', async ({
  page,
  user,
  openApp,
}) => {
  await openUpcomingConcert(user, openApp);
  await expectReminderHours(page, [24]);

  await deleteOpenConcert(page);

  await expectReminderHours(page, []);
});

test('a denied permission shows a banner until the settings allow notifications', async ({
  page,
  user,
  openApp,
}) => {
  await setNotificationPermission(page, 'denied');
  await openUpcomingConcert(user, openApp);
  await expect(page.getByText(DENIED_MESSAGE)).toBeVisible();

  await pressButton(page, 'Open settings');

  await expect(page.getByText(DENIED_MESSAGE)).toBeHidden();
  await expectReminderHours(page, [24]);
});

test('pressing a notification opens its concert', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts(NEXT_WEEK);
  await openApp();
  await expectReminderHours(page, [24]);

  await pressNotification(page, concertId);

  await expect(page).toHaveURL(`/concert/${concertId}`);
});

test('Add to calendar hands the concert to the event editor', async ({
  page,
  user,
  openApp,
}) => {
  await openUpcomingConcert(user, openApp);

  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Add to calendar');

  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'SUMMARY:Wolf Alice at Brudenell Social Club',
  );
});

test('signing out removes the reminders and empties the widgets', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(NEXT_WEEK);
  await openApp('/settings');
  await expectReminderHours(page, [24]);
  await expectSnapshotTitles(page, ['Wolf Alice']);

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expectReminderHours(page, []);
  await expectSnapshotTitles(page, []);
});

test.describe('deep links', () => {
  let pastId, nextId;

  test.beforeEach(async ({user}) => {
    [pastId, nextId] = await user.addConcerts(
      {artists: ['Florence + the Machine']},
      NEXT_WEEK,
      {date: '2022-02-18'},
    );
  });

  test('concert/:id opens that concert', async ({page, openApp}) => {
    await openApp(`/concert/${pastId}`);

    await expect(
      getVisibleText(page, 'Florence + the Machine').first(),
    ).toBeVisible();
    await expect(getButton(page, 'More')).toBeVisible();
  });

  test('next opens the next concert', async ({page, openApp}) => {
    await openApp('/next');

    await expect(page).toHaveURL(`/concert/${nextId}`);
  });

  test('open?name= prefers the upcoming concert', async ({page, openApp}) => {
    await openApp('/open?name=wolf%20alice');

    await expect(page).toHaveURL(`/concert/${nextId}`);
  });

  test('open?name= decodes a plus sign', async ({page, openApp}) => {
    await openApp('/open?name=Florence%20%2B%20the%20Machine');

    await expect(page).toHaveURL(`/concert/${pastId}`);
  });

  test('open?name= without a match opens Search', async ({page, openApp}) => {
    await openApp('/open?name=Radiohead');

    await expect(page.locator('input:visible')).toHaveValue('Radiohead');
  });
});

test('next without an upcoming concert offers the form', async ({
  page,
  openApp,
}) => {
  await openApp('/next');
  await expect(page.getByText('Nothing booked')).toBeVisible();

  await pressButton(page, 'Add a show');

  await expect(page.getByLabel('Add artist')).toBeVisible();
});

test('a concert link opens sign-in while signed out', async ({page}) => {
  await page.goto('/next');

  await expect(page.getByLabel('Email address')).toBeVisible();
});

test('a link cannot prefill the concert form', async ({page, openApp}) => {
  await openApp('/add?draft=text');

  await expect(page.getByRole('textbox', {name: 'Venue'})).toBeEmpty();
});
