import type {SecureStorage} from '../platform/SecureStorage';
import {deviceStorage} from './keyValueStorage';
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

export function persistStateChanges(
  store: AppStore,
  secureStorage: SecureStorage,
): void {
  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    if (state.session !== previousState.session)
      secureStorage.setItem(SESSION_KEY, JSON.stringify(state.session));
    if (state.settings !== previousState.settings)
      deviceStorage.setItem(SETTINGS_KEY, JSON.stringify(state.settings));
    previousState = state;
  });
}
