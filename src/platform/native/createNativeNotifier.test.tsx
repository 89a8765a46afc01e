// Notifee's own JavaScript, validators included, runs over a fake of its native module.
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const HOUR_MS = 3_600_000;
const START_AT = Date.parse('2030-01-15T19:30Z');
const FIRE_AT = START_AT - 24 * HOUR_MS;
const REMINDER = {
  kind: 'reminder',
  concertId: 'concert-1',
  title: 'Wolf Alice tomorrow',
  body: 'Brudenell Social Club',
  startAt: START_AT,
  expiresAt: START_AT + HOUR_MS,
};
const COUNTDOWN = {...REMINDER, kind: 'countdown'};
const PRESS = {kind: 'morningAfter', concertId: 'concert-1'};
const PRESSED = {notification: {id: 'a', data: PRESS}};

function createNotifeeModule({authorizationStatus = 1, alarm = 1}) {
  return {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(),
    createTriggerNotification: jest.fn().mockResolvedValue(),
    displayNotification: jest.fn().mockResolvedValue(),
    requestPermission: jest.fn().mockResolvedValue({}),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getTriggerNotificationIds: async () => ['pending'],
    getDisplayedNotifications: async () => [
      PRESSED,
      {notification: {id: 'summary'}},
    ],
    getNotificationSettings: async () => ({
      authorizationStatus,
      android: {alarm},
    }),
  };
}

/** Notifee reads the platform on import, so each test loads the modules again. */
function loadNotifier(platform, settings = {}) {
  jest.resetModules();
  const {DeviceEventEmitter, NativeModules, Platform} =
    jest.requireActual('react-native');
  const notifeeModule = createNotifeeModule(settings);
  const liveActivities = {
    requestActivity: jest.fn(),
    listNotificationIds: async () => ['activity'],
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = notifeeModule;
  NativeModules.NativeLiveActivities =
    platform === 'ios' ? liveActivities : null;
  const {systemPresentation} = jest.requireActual('../../systemPresentation');
  const notifier = jest
    .requireActual('./createNativeNotifier')
    .createNativeNotifier(systemPresentation.notificationStyle);
  return {notifier, notifeeModule, liveActivities, DeviceEventEmitter};
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(FIRE_AT - HOUR_MS);
});

test.each(['ios', 'android'])('schedules a reminder on %s', async platform => {
  const {notifier, notifeeModule} = loadNotifier(platform);

  await notifier.schedule('a', FIRE_AT, REMINDER);

  expect(notifeeModule.createTriggerNotification.mock.lastCall).toMatchObject([
    {id: 'a', title: 'Wolf Alice tomorrow', data: {concertId: 'concert-1'}},
    {timestamp: FIRE_AT},
  ]);
});

test.each([
  [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [0, 'SET_AND_ALLOW_WHILE_IDLE'],
])(
  'with an exact-alarm setting of %i the alarm type is %s',
  async (alarm, expectedType) => {
    const {notifier, notifeeModule} = loadNotifier('android', {alarm});
    const {AlarmType} = jest.requireActual('@notifee/react-native');

    await notifier.schedule('a', FIRE_AT, REMINDER);

    const [, trigger] = notifeeModule.createTriggerNotification.mock.lastCall;
    expect(AlarmType[trigger.alarmManager.type]).toBe(expectedType);
  },
);

test.each([
  ['android', '&lt;b&gt; &amp; Sons'],
  ['ios', '<b> & Sons'],
])('keeps markup in a name as text on %s', async (platform, expectedTitle) => {
  const {notifier, notifeeModule} = loadNotifier(platform);

  await notifier.schedule('a', FIRE_AT, {...REMINDER, title: '<b> & Sons'});

  const [notification] = notifeeModule.createTriggerNotification.mock.lastCall;
  expect(notification.title).toBe(expectedTitle);
});

test('schedules the Android countdown as a chronometer that times out at the start', async () => {
  const {notifier, notifeeModule} = loadNotifier('android');

  await notifier.schedule('a', FIRE_AT, COUNTDOWN);

  const [notification] = notifeeModule.createTriggerNotification.mock.lastCall;
  expect(notification.android).toMatchObject({
    ongoing: true,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: START_AT,
    timeoutAfter: 24 * HOUR_MS,
  });
});

test('displays a late Android countdown at once, for the time that remains', async () => {
  const {notifier, notifeeModule} = loadNotifier('android');
  Date.now.mockReturnValue(START_AT - 2 * HOUR_MS);

  await notifier.schedule('a', FIRE_AT, COUNTDOWN);

  const [notification] = notifeeModule.displayNotification.mock.lastCall;
  expect(notification.android.timeoutAfter).toBe(2 * HOUR_MS);
});

test("shortens the countdown by an inexact alarm's possible delay", async () => {
  const {notifier, notifeeModule} = loadNotifier('android', {alarm: 0});

  await notifier.schedule('a', FIRE_AT, COUNTDOWN);

  const [notification] = notifeeModule.createTriggerNotification.mock.lastCall;
  expect(notification.android.timeoutAfter).toBe(23 * HOUR_MS);
});

test('displays no Android countdown once the concert has started', async () => {
  const {notifier, notifeeModule} = loadNotifier('android');
  Date.now.mockReturnValue(START_AT);

  await notifier.schedule('a', FIRE_AT, COUNTDOWN);

  expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
});

test('requests a Live Activity from seven hours before the start', async () => {
  const {notifier, liveActivities} = loadNotifier('ios');

  await notifier.schedule('a', FIRE_AT, COUNTDOWN);

  expect(
    JSON.parse(liveActivities.requestActivity.mock.lastCall[0]),
  ).toMatchObject({
    notificationId: 'a',
    activityStartAt: Date.parse('2030-01-15T12:30Z'),
  });
});

test("lists pending, displayed and Live Activity ids, but not the system's summary", async () => {
  const {notifier} = loadNotifier('ios');

  expect(await notifier.listIds()).toEqual(['pending', 'a', 'activity']);
});

test("reads Android's denial as undetermined until the first request", async () => {
  const {notifier} = loadNotifier('android', {authorizationStatus: 0});
  expect(await notifier.permission()).toBe('undetermined');

  await notifier.requestPermission();

  expect(await notifier.permission()).toBe('denied');
});

test('reports the press that launched the app', async () => {
  const {notifier, notifeeModule} = loadNotifier('android');
  notifeeModule.getInitialNotification.mockResolvedValue(PRESSED);

  expect(await new Promise(notifier.subscribeToPresses)).toEqual(PRESS);
});

test('reports a press that precedes the subscription once', () => {
  const {notifier, DeviceEventEmitter} = loadNotifier('ios');
  const {EventType} = jest.requireActual('@notifee/react-native');
  const listener = jest.fn();
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: PRESSED,
  });

  const unsubscribe = notifier.subscribeToPresses(listener);
  unsubscribe();
  notifier.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[PRESS]]);
});
