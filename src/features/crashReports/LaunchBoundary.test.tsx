import {
  act,
  configure,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {memoize} from 'es-toolkit';
import {use} from 'react';
import {AppState, Text} from 'react-native';
import {createFakeAdapters} from '../../../test/fakes/createFakeAdapters';
import {createAppServices} from '../../createAppServices';
import {LaunchBoundary} from './LaunchBoundary';

const FAILURE_TITLE = "Couldn't open your diary";

configure({asyncUtilTimeout: 15_000});

function Diary({loadServices}) {
  use(loadServices());
  return <Text>Shows</Text>;
}

function launchApp(platform) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const loadServices = memoize(() =>
    createAppServices(platform, 'http://127.0.0.1'),
  );
  return renderAsync(
    <LaunchBoundary
      platform={platform}
      onRetry={() => loadServices.cache.clear()}>
      <Diary loadServices={loadServices} />
    </LaunchBoundary>,
  );
}

async function launchWithLockedKeychain() {
  const platform = await createFakeAdapters();
  jest
    .spyOn(platform.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
  await launchApp(platform);
  await screen.findByText(FAILURE_TITLE);
  return platform;
}

test('hides the launch screen when secure storage is unreadable', async () => {
  const {hideLaunchScreen} = await launchWithLockedKeychain();

  expect(hideLaunchScreen).toHaveBeenCalled();
});

test('launches again on request', async () => {
  await launchWithLockedKeychain();

  await fireEventAsync.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('Shows')).toBeOnTheScreen();
});

test('launches again when the app comes to the foreground', async () => {
  await launchWithLockedKeychain();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  await act(async () => emitAppState('active'));

  expect(await screen.findByText('Shows')).toBeOnTheScreen();
});

test('shows the failure when database set-up fails and no query settles', async () => {
  const platform = await createFakeAdapters();
  function createDatabaseAdapter(options) {
    options.onSetUpError(new Error('database or disk is full'));
    return {...platform.createDatabaseAdapter(options), unsafeQueryRaw() {}};
  }

  await launchApp({...platform, createDatabaseAdapter});

  expect(await screen.findByText(FAILURE_TITLE)).toBeOnTheScreen();
});
