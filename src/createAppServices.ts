import {setDatabaseOwner} from './database/databaseOwner';
import {openDatabase} from './database/openDatabase';
import {createErrorReporter} from './errors/createErrorReporter';
import type {PlatformAdapters} from './platform/PlatformAdapters';
import {createStore} from './store/createStore';
import {loadPersistedState, persistStateChanges} from './store/persistence';
import type {AppStore, ThunkServices} from './store/storeTypes';
import {trackConnectivity} from './store/trackConnectivity';

export interface AppServices extends ThunkServices {
  store: AppStore;
}

export async function createAppServices(
  platform: PlatformAdapters,
  apiUrl: string,
): Promise<AppServices> {
  const persistedState = await loadPersistedState(platform.secureStorage);
  const database = await openDatabase(platform.createDatabaseAdapter);
  const reportUnexpectedError = createErrorReporter(
    platform.crashReporter,
    () => store.getState().settings.isCrashReportingEnabled,
  );
  const services = {apiUrl, platform, database, reportUnexpectedError};
  const store: AppStore = createStore(services, persistedState);
  const {account} = store.getState().session;
  // The iOS keychain outlives a reinstall, so a session can meet a new database.
  if (account) await setDatabaseOwner(database, account.id);
  persistStateChanges(store, platform.secureStorage, reportUnexpectedError);
  trackConnectivity(store.dispatch);
  return {...services, store};
}
