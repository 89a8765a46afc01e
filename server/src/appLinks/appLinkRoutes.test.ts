import {setUpTestApi} from '../../../test/server/testApi';

const FINGERPRINT = Array(32).fill('AB').join(':');

const api = setUpTestApi({
  APP_LINK_APPLE_APP_IDS: 'ABCDE12345.app.stublight',
  APP_LINK_ANDROID_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});

test('lets the iOS app open shared tickets', async () => {
  const response = await api.server.inject(
    '/.well-known/apple-app-site-association',
  );

  expect(response.json().applinks.details).toEqual([
    {appIDs: ['ABCDE12345.app.stublight'], components: [{'/': '*/s/*'}]},
  ]);
});

test('names the Android app and its signing certificate', async () => {
  const response = await api.server.inject('/.well-known/assetlinks.json');

  expect(response.json()).toMatchObject([
    {
      target: {
        package_name: 'app.stublight',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
