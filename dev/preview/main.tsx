import {AppRegistry} from 'react-native';
import appConfig from '../../app.json';
import {registerApp} from '../../src/registerApp';
import {openFileCache} from './adapters/browserFiles';
import {createBrowserAdapters} from './createBrowserAdapters';
import {installFontScaleEmulation} from './emulateFontScale';
import {forwardConnectivityEvents} from './forwardConnectivityEvents';
import './preview.css';

installFontScaleEmulation();
forwardConnectivityEvents();
// Its service worker could not be installed once the page is offline.
await openFileCache();
registerApp({
  platformAdapters: await createBrowserAdapters(),
  apiUrl: `${location.origin}/api`,
});
AppRegistry.runApplication(appConfig.name, {
  rootTag: document.getElementById('root'),
});
