import './src/polyfills';
import {createNativeAdapters} from './src/platform/native/createNativeAdapters';
import {getReleaseApiUrl} from './src/platform/native/getReleaseApiUrl';
import {registerApp} from './src/registerApp';
import {systemPresentation} from './src/systemPresentation';

registerApp({
  platformAdapters: createNativeAdapters(systemPresentation),
  apiUrl: getReleaseApiUrl(),
});
