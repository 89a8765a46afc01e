import {toConcertInput} from '@stublight/domain/concerts/concertInput';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {createFakeNotifier} from '../../../test/fakes/createFakeNotifier';
import {
  deleteConcert,
  restoreConcert,
  updateConcert,
} from '../../database/mutations/updateConcert';
import {selectConcert} from '../../database/queries/concertQueries';
import {reconcileNotifications} from './reconcileNotifications';
import {
  addReminder,
  removeReminder,
  setReminderDefaultHours,
} from './reminderMutations';
import {requestReminderPermission} from './requestReminderPermission';

const DEVICE_INFO = {locale: 'en-GB', uses24HourClock: true};

let database, notifier, account, settings, concertId;

function dispatch(thunk) {
  return thunk(dispatch, () => ({session: {account}, settings}), {
    database,
    platform: {notifier, deviceInfo: DEVICE_INFO},
  });
}

async function editConcert(changes) {
  const concert = await selectConcert(database, concertId, Date.now());
  await updateConcert(
    database,
    concert,
    {...toConcertInput(concert), ...changes},
    Date.now(),
  );
}

function listNotifications(kind) {
  return [...notifier.notifications.values()].filter(
    notification => notification.kind === kind,
  );
}

function listFireTimes(kind) {
  return listNotifications(kind).map(({fireAt}) =>
    new Date(fireAt).toISOString().slice(0, 16),
  );
}

beforeEach(async () => {
  vi.stubEnv('TZ', 'Europe/London');
  vi.setSystemTime('2030-01-08T12:00Z');
  database = await createMemoryDatabase();
  notifier = createFakeNotifier();
  account = {id: 'account-1'};
  settings = {isMorningAfterEnabled: false};
  [concertId] = await addConcerts(database, {
    date: '2030-01-15',
    startTime: '19:30',
  });
  await dispatch(reconcileNotifications());
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('schedules a reminder 24 hours before the concert', () => {
  expect(listFireTimes('reminder')).toEqual(['2030-01-14T19:30']);
});

test('words the reminder for the day on which it fires', () => {
  expect(listNotifications('reminder')).toMatchObject([
    {
      title: 'Wolf Alice tomorrow',
      body: 'Brudenell Social Club · Tue 15 Jan · 19:30',
    },
  ]);
});

test('schedules the countdown from 24 hours before until one hour after the start', () => {
  expect(listNotifications('countdown')).toMatchObject([
    {
      fireAt: Date.parse('2030-01-14T19:30Z'),
      expiresAt: Date.parse('2030-01-15T20:30Z'),
    },
  ]);
});

test('creates no duplicate on a second run', async () => {
  await dispatch(reconcileNotifications());

  expect(notifier.notifications.size).toBe(2);
});

test('reschedules after a date change', async () => {
  await editConcert({date: '2030-02-01'});

  await dispatch(reconcileNotifications());

  expect(listFireTimes('reminder')).toEqual(['2030-01-31T19:30']);
});

test('rewords after a title change', async () => {
  await editConcert({festivalName: 'Live at Leeds'});

  await dispatch(reconcileNotifications());

  expect(listNotifications('reminder')).toMatchObject([
    {title: 'Live at Leeds tomorrow'},
  ]);
});

test.each([
  ['a deletion', () => deleteConcert(database, concertId, Date.now())],
  ['a cancellation', () => editConcert({status: 'cancelled'})],
  ['a sign-out', () => (account = null)],
  [
    'the first hour of the concert',
    () => vi.setSystemTime('2030-01-15T20:30Z'),
  ],
])('removes every notification after %s', async (_, applyChange) => {
  await applyChange();

  await dispatch(reconcileNotifications());

  expect(notifier.notifications.size).toBe(0);
});

test('restores the reminder after Undo', async () => {
  await deleteConcert(database, concertId, Date.now());
  await dispatch(reconcileNotifications());
  await restoreConcert(database, concertId, Date.now());

  await dispatch(reconcileNotifications());

  expect(listFireTimes('reminder')).toEqual(['2030-01-14T19:30']);
});

test.each([
  [3, ['2030-01-15T16:30']],
  [null, []],
])('follows a default of %s hours', async (hours, expectedTimes) => {
  await setReminderDefaultHours(database, hours, Date.now());

  await dispatch(reconcileNotifications());

  expect(listFireTimes('reminder')).toEqual(expectedTimes);
});

test('schedules a reminder that was removed and added again', async () => {
  const reminder = {concertId, offsetMinutes: 60};
  await addReminder(database, reminder, Date.now());
  await removeReminder(database, reminder, Date.now());
  await addReminder(database, reminder, Date.now());

  await dispatch(reconcileNotifications());

  expect(listFireTimes('reminder')).toEqual([
    '2030-01-14T19:30',
    '2030-01-15T18:30',
  ]);
});

test('keeps a reminder that is due, which an inexact alarm may not have shown yet', async () => {
  vi.setSystemTime('2030-01-14T19:35Z');

  await dispatch(reconcileNotifications());

  expect(listFireTimes('reminder')).toEqual(['2030-01-14T19:30']);
});

describe('on a device that first runs on the day of the concert', () => {
  beforeEach(async () => {
    vi.setSystemTime('2030-01-15T12:00Z');
    notifier = createFakeNotifier();
    await dispatch(reconcileNotifications());
  });

  test('schedules no reminder in the past', () => {
    expect(listNotifications('reminder')).toEqual([]);
  });

  test('starts the countdown late', () => {
    expect(listNotifications('countdown')).toHaveLength(1);
  });
});

test.each([
  ['undetermined', ['2030-01-14T19:30']],
  ['denied', []],
])(
  'a permission request while %s schedules %j',
  async (permission, expectedTimes) => {
    notifier = createFakeNotifier(permission);

    await dispatch(requestReminderPermission());

    expect(listFireTimes('reminder')).toEqual(expectedTimes);
  },
);

describe('the morning after', () => {
  beforeEach(async () => {
    settings = {isMorningAfterEnabled: true};
    await dispatch(reconcileNotifications());
  });

  test('asks at 10:00 how the concert was', () => {
    expect(listNotifications('morningAfter')).toMatchObject([
      {title: 'How was Wolf Alice?', fireAt: Date.parse('2030-01-16T10:00Z')},
    ]);
  });

  test.each([
    ['2030-01-16T08:00Z', 1],
    ['2030-01-17T08:00Z', 1],
    ['2030-01-18T08:00Z', 0],
  ])('a run at %s leaves %i on the device', async (time, expected) => {
    vi.setSystemTime(time);

    await dispatch(reconcileNotifications());

    expect(listNotifications('morningAfter')).toHaveLength(expected);
  });

  test.each([{rating: 4}, {status: 'missed'}, {status: 'cancelled'}])(
    'is dropped after the edit %j',
    async changes => {
      vi.setSystemTime('2030-01-16T08:00Z');
      await editConcert(changes);

      await dispatch(reconcileNotifications());

      expect(listNotifications('morningAfter')).toEqual([]);
    },
  );
});
