import {AppRegistry} from 'react-native';
import appConfig from '../../app.json';
import {registerApp} from '../../src/registerApp';
import {createBrowserAdapters} from './createBrowserAdapters';
import {installFontScaleEmulation} from './emulateFontScale';
import {forwardConnectivityEvents} from './forwardConnectivityEvents';
import './preview.css';

installFontScaleEmulation();
forwardConnectivityEvents();
registerApp({
  platformAdapters: await createBrowserAdapters(),
  apiUrl: `${location.origin}/api`,
});
AppRegistry.runApplication(appConfig.name, {
  rootTag: document.getElementById('root'),
});
