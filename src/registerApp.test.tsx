import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {AppRegistry, AppState} from 'react-native';
import {createFakeAdapters} from '../test/fakes/createFakeAdapters';
import {registerApp} from './registerApp';

const FAILURE_TITLE = "Couldn't open your diary";
const FIND_OPTIONS = {timeout: 15_000};

let platform;

function createAppRoot() {
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation(() => {});
  registerApp({platformAdapters: platform, apiUrl: 'http://127.0.0.1'});
  const [, getAppRoot] = registerComponent.mock.lastCall;
  const AppRoot = getAppRoot();
  return <AppRoot />;
}

function findFailureTitle() {
  return screen.findByText(FAILURE_TITLE, {}, FIND_OPTIONS);
}

function findEmailField() {
  return screen.findByPlaceholderText(/email/i, {}, FIND_OPTIONS);
}

async function launchWithLockedKeychain() {
  jest
    .spyOn(platform.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
  await renderAsync(createAppRoot());
  await findFailureTitle();
}

beforeEach(async () => {
  platform = await createFakeAdapters();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
});

test('hides the launch screen when secure storage is unreadable', async () => {
  await launchWithLockedKeychain();

  expect(platform.hideLaunchScreen).toHaveBeenCalled();
});

test('launches again on request', async () => {
  await launchWithLockedKeychain();

  await fireEventAsync.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await findEmailField()).toBeOnTheScreen();
});

test('launches again when the app comes to the foreground', async () => {
  await launchWithLockedKeychain();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  await act(async () => emitAppState('active'));

  expect(await findEmailField()).toBeOnTheScreen();
});

test('shows the failure when database set-up fails and no query settles', async () => {
  const {createDatabaseAdapter} = platform;
  platform.createDatabaseAdapter = options => {
    options.onSetUpError(new Error('database or disk is full'));
    return {...createDatabaseAdapter(options), unsafeQueryRaw: () => {}};
  };

  await renderAsync(createAppRoot());

  expect(await findFailureTitle()).toBeOnTheScreen();
});

test('opens one database connection when the root remounts', async () => {
  const createDatabaseAdapter = jest.spyOn(platform, 'createDatabaseAdapter');
  const appRoot = createAppRoot();
  await renderAsync(appRoot);
  await findEmailField();

  await screen.unmountAsync();
  await renderAsync(appRoot);
  await findEmailField();

  expect(createDatabaseAdapter).toHaveBeenCalledTimes(1);
});
