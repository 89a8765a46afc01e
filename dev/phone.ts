import '../src/polyfills';
import {createNativeAdapters} from '../src/platform/native/createNativeAdapters';
import {registerApp} from '../src/registerApp';
import {systemPresentation} from '../src/systemPresentation';
import {DEV_API_PORT} from './devPorts';
import {FAKE_PORT_OFFSETS, type FakeServiceName} from './fakes/fakePortOffsets';
import {createDevIdentityProvider} from './fakes/identity/createDevIdentityProvider';
import {createDevBilling} from './fakes/store/createDevBilling';

function getFakeUrl(name: FakeServiceName): string {
  return `http://127.0.0.1:${DEV_API_PORT + FAKE_PORT_OFFSETS[name]}`;
}

const nativeAdapters = createNativeAdapters(systemPresentation);

registerApp({
  platformAdapters: {
    ...nativeAdapters,
    billing: createDevBilling(getFakeUrl('store'), 'phone'),
    identityProvider: {
      ...nativeAdapters.identityProvider,
      ...createDevIdentityProvider(
        getFakeUrl('identity'),
        () => 'platform@stublight.test',
      ),
    },
  },
  apiUrl: `http://127.0.0.1:${DEV_API_PORT}`,
});
