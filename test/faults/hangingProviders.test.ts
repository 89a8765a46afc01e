import {requestFakeCredential} from '../../dev/fakes/identity/requestFakeCredential';
import {startFakeIdentityService} from '../../dev/fakes/identity/startFakeIdentityService';
import {startFakeInbox} from '../../dev/fakes/inbox/startFakeInbox';
import {startFakeMusicService} from '../../dev/fakes/music/startFakeMusicService';
import {startCompiledServer} from '../server/compiledServer';
import {createUniqueEmail} from '../server/testApi';
import {startTcpProxy} from './support/startTcpProxy';

// These timeouts are not configurable, so the tests wait for them concurrently.
// The music, weather and language model routes test theirs beside their code.

let identityService;
let server;
let sessions;

async function signIn(provider) {
  const credential = await requestFakeCredential(identityService.url, {
    provider,
    email: createUniqueEmail(),
  });
  return server.sendRequest(null, 'POST', '/auth/platform', credential);
}

beforeAll(async () => {
  identityService = await startFakeIdentityService(0);
  const inbox = await startFakeInbox(0);
  const musicService = await startFakeMusicService(0);
  const identityProxy = await startTcpProxy(identityService.url);
  const smtpProxy = await startTcpProxy(inbox.environment.SMTP_URL);
  const musicProxy = await startTcpProxy(musicService.url);
  server = await startCompiledServer({
    ...identityService.environment,
    ...musicService.environment,
    APPLE_SIGN_IN_URL: identityProxy.url,
    GOOGLE_JWKS_URL: `${identityProxy.url}/auth/keys`,
    SMTP_URL: smtpProxy.url,
    MUSIC_API_URL: musicProxy.url,
  });
  // Also caches Apple's signing keys, so that a later sign-in reaches the token route.
  sessions = [await signIn('apple'), await signIn('apple')];

  const proxies = [identityProxy, smtpProxy, musicProxy];
  for (const proxy of proxies) proxy.stallAfterBytes(0);
  const services = [server, ...proxies, identityService, inbox, musicService];
  return () => Promise.all(services.map(service => service.close()));
});

describe.concurrent('when a provider never answers', () => {
  test('a code request reports that no email was sent', async () => {
    await expect(server.signIn()).rejects.toMatchObject({
      code: 'email_not_sent',
    });
  });

  test("a sign-in reports Google's signing keys as an outage", async () => {
    await expect(signIn('google')).rejects.toMatchObject({
      code: 'provider_failed',
    });
  });

  test("a sign-in reports the timeout of Apple's token route", async () => {
    await expect(signIn('apple')).rejects.toMatchObject({
      code: 'provider_timeout',
    });
  });

  test("an account is deleted without Apple's confirmation", async () => {
    expect(
      await server.sendRequest(sessions[0].token, 'DELETE', '/account'),
    ).toEqual({hasUnrevokedAppleToken: true});
  });

  test('a description is read without the music catalogue', async () => {
    const {values} = await server.sendRequest(
      sessions[1].token,
      'POST',
      '/assistant/descriptions',
      {text: 'Saw Wolf Alice in Leeds last March', today: '2025-06-01'},
    );

    expect(values.lineup[0].artist).toEqual({name: 'Wolf Alice'});
  });
});
