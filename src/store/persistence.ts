import type {ErrorReporter} from '../errors/createErrorReporter';
import {deviceStorage} from '../platform/keyValueStorage';
import type {SecureStorage} from '../platform/SecureStorage';
import {createTaskScheduler} from '../scheduler/createTaskScheduler';
import {sessionSlice} from './sessionSlice';
import {settingsSlice} from './settingsSlice';
import type {AppStore, RootState} from './storeTypes';

const SESSION_KEY = 'session';
const SETTINGS_KEY = 'settings';

export async function loadPersistedState(
  secureStorage: SecureStorage,
): Promise<Partial<RootState>> {
  const [sessionJson, settingsJson] = await Promise.all([
    secureStorage.getItem(SESSION_KEY),
    deviceStorage.getItem(SETTINGS_KEY),
  ]);
  return {
    session: {
      ...sessionSlice.getInitialState(),
      ...JSON.parse(sessionJson ?? '{}'),
    },
    settings: {
      ...settingsSlice.getInitialState(),
      ...JSON.parse(settingsJson ?? '{}'),
    },
  };
}

/** Retries a failed write: the iOS keychain refuses one while the phone is locked. */
function persistSlice(
  store: AppStore,
  key: keyof RootState,
  storage: Pick<SecureStorage, 'setItem'>,
  onError: ErrorReporter,
): void {
  let sliceState = store.getState()[key];
  const writeScheduler = createTaskScheduler(
    () => storage.setItem(key, JSON.stringify(sliceState)),
    onError,
  );
  store.subscribe(() => {
    if (store.getState()[key] === sliceState) return;
    sliceState = store.getState()[key];
    writeScheduler.runNow();
  });
}

export function persistStateChanges(
  store: AppStore,
  secureStorage: SecureStorage,
  onError: ErrorReporter,
): void {
  persistSlice(store, SESSION_KEY, secureStorage, onError);
  persistSlice(store, SETTINGS_KEY, deviceStorage, onError);
}
