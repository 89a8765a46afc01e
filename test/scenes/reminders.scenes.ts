import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {getButton, pressButton} from '../e2e/support/actions';
import {setNotificationPermission} from '../e2e/support/notifications';

async function openRemindersSection({page, user, openApp}, overrides) {
  const [concertId] = await user.addConcerts({
    ...buildRelativeSchedule(500),
    startTime: '19:30',
    ...overrides,
  });
  await openApp(`/concert/${concertId}`);
  await getButton(page, 'Add to calendar').evaluate(element =>
    element.scrollIntoView({block: 'center'}),
  );
}

async function openReminderSettings(fixtures) {
  await openRemindersSection(fixtures);
  await pressButton(fixtures.page, /^1 day before/);
  await fixtures.page.getByRole('radio', {checked: true}).waitFor();
}

export const scenes = [
  {
    name: 'section',
    isMain: true,
    async open(fixtures) {
      await openRemindersSection(fixtures);
      await pressButton(fixtures.page, 'Add reminder');
      await pressButton(fixtures.page, /^3 hours before/);
      await getButton(fixtures.page, /^Remove reminder/).waitFor();
    },
  },
  {
    name: 'section-denied',
    async open(fixtures) {
      await setNotificationPermission(fixtures.page, 'denied');
      await openRemindersSection(fixtures, {startTime: null});
    },
  },
  {
    name: 'section-none',
    open: fixtures => openRemindersSection(fixtures, buildRelativeSchedule(5)),
  },
  {
    name: 'add-sheet',
    async open(fixtures) {
      await openRemindersSection(fixtures);
      await pressButton(fixtures.page, 'Add reminder');
    },
  },
  {name: 'settings', isMain: true, open: openReminderSettings},
  {
    name: 'settings-undetermined',
    async open(fixtures) {
      await setNotificationPermission(fixtures.page, 'undetermined');
      await openReminderSettings(fixtures);
    },
  },
  {
    name: 'settings-inexact-alarms',
    async open(fixtures) {
      await fixtures.page.addInitScript(() =>
        localStorage.setItem('exactAlarmPermission', 'denied'),
      );
      await openReminderSettings(fixtures);
    },
  },
  {
    name: 'next-empty',
    async open({page, openApp}) {
      await openApp('/next');
      await page.getByText('Nothing booked').waitFor();
    },
  },
];
