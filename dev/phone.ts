import '../src/polyfills';
import {createNativeAdapters} from '../src/platform/native/createNativeAdapters';
import {registerApp} from '../src/registerApp';
import {DEV_API_PORT} from './devPorts';

registerApp({
  platformAdapters: createNativeAdapters(),
  apiUrl: `http://127.0.0.1:${DEV_API_PORT}`,
});
