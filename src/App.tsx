import {Suspense, use, useState, type ReactElement} from 'react';
import {AppProviders} from './AppProviders';
import {createAppServices, type AppServices} from './createAppServices';
import {CrashBoundary} from './features/crashReports/CrashBoundary';
import {RootNavigator} from './navigation/RootNavigator';
import type {PlatformAdapters} from './platform/PlatformAdapters';
import {RecordSyncProvider} from './sync/RecordSyncProvider';

export interface AppProps {
  platformAdapters: PlatformAdapters;
  apiUrl: string;
}

function LoadedApp({
  servicesPromise,
}: {
  servicesPromise: Promise<AppServices>;
}): ReactElement {
  return (
    <AppProviders services={use(servicesPromise)}>
      <RecordSyncProvider>
        <CrashBoundary>
          <RootNavigator />
        </CrashBoundary>
      </RecordSyncProvider>
    </AppProviders>
  );
}

/** The native launch screen stays up while the stored session loads. */
export function App({platformAdapters, apiUrl}: AppProps): ReactElement {
  const [servicesPromise] = useState(() =>
    createAppServices(platformAdapters, apiUrl),
  );
  return (
    <Suspense>
      <LoadedApp servicesPromise={servicesPromise} />
    </Suspense>
  );
}
