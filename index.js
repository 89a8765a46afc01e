import './src/polyfills';
import {createNativeAdapters} from './src/platform/native/createNativeAdapters';
import {getReleaseApiUrl} from './src/platform/native/getReleaseApiUrl';
import {registerApp} from './src/registerApp';

registerApp({
  platformAdapters: createNativeAdapters(),
  apiUrl: getReleaseApiUrl(),
});
