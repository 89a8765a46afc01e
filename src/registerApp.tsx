import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import appConfig from '../app.json';
import {App, type AppProps} from './App';

export function registerApp(props: AppProps): void {
  function AppRoot(): ReactElement {
    return <App {...props} />;
  }
  AppRegistry.registerComponent(appConfig.name, () => AppRoot);
}
