import {memoize} from 'es-toolkit';
import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import appConfig from '../app.json';
import {App} from './App';
import {createAppServices} from './createAppServices';
import {LaunchBoundary} from './features/crashReports/LaunchBoundary';
import type {PlatformAdapters} from './platform/PlatformAdapters';

interface AppOptions {
  platformAdapters: PlatformAdapters;
  apiUrl: string;
}

export function registerApp({platformAdapters, apiUrl}: AppOptions): void {
  // Android remounts the root when it recreates the activity. The store and
  // the database connection of the JavaScript runtime must outlive that.
  const loadServices = memoize(() =>
    createAppServices(platformAdapters, apiUrl),
  );

  function AppRoot(): ReactElement {
    return (
      <LaunchBoundary
        platform={platformAdapters}
        onRetry={() => loadServices.cache.clear()}>
        <App loadServices={loadServices} />
      </LaunchBoundary>
    );
  }
  AppRegistry.registerComponent(appConfig.name, () => AppRoot);
}
