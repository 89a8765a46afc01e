import {use, type ReactElement} from 'react';
import {AppProviders} from './AppProviders';
import type {AppServices} from './createAppServices';
import {CrashBoundary} from './features/crashReports/CrashBoundary';
import {RootNavigator} from './navigation/RootNavigator';
import {RecordSyncProvider} from './sync/RecordSyncProvider';

interface AppProps {
  /** Must return the same promise on every call. */
  loadServices: () => Promise<AppServices>;
}

export function App({loadServices}: AppProps): ReactElement {
  return (
    <AppProviders services={use(loadServices())}>
      <RecordSyncProvider>
        <CrashBoundary>
          <RootNavigator />
        </CrashBoundary>
      </RecordSyncProvider>
    </AppProviders>
  );
}
