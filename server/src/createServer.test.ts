import {createTestUser, setUpTestApi} from '../../test/server/testApi';

const api = setUpTestApi();

test('sends security headers and forbids caching', async () => {
  const user = await createTestUser(api);

  expect((await user.sendRequest('GET', '/sync/pull')).headers).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

test('refuses a body over 1 MB', async () => {
  const response = await api.server.inject({
    method: 'POST',
    url: '/auth/email/code',
    payload: {email: 'x'.repeat(1024 * 1024)},
  });

  expect(response.json().code).toBe('body_too_large');
});

test('reports a malformed URL as an invalid request', async () => {
  const response = await api.server.inject({
    method: 'DELETE',
    url: '/sessions/%zz',
  });

  expect(response.json().code).toBe('invalid_request');
});

describe('with a limit of one request a minute behind a trusted proxy', () => {
  const limitedApi = setUpTestApi({
    REQUESTS_PER_IP_PER_MINUTE: '1',
    TRUSTED_PROXIES: '127.0.0.1',
  });

  async function getStatusCode(remoteAddress, forwardedAddress) {
    const response = await limitedApi.server.inject({
      url: '/account',
      remoteAddress,
      headers: {'x-forwarded-for': forwardedAddress},
    });
    return response.statusCode;
  }

  test('limits a client before checking its session', async () => {
    await getStatusCode('127.0.0.1', '192.0.2.1');

    expect(await getStatusCode('127.0.0.1', '192.0.2.1')).toBe(429);
  });

  test("counts the proxy's clients separately", async () => {
    await getStatusCode('127.0.0.1', '192.0.2.2');

    expect(await getStatusCode('127.0.0.1', '192.0.2.3')).toBe(401);
  });

  test('ignores X-Forwarded-For from any other address', async () => {
    await getStatusCode('127.0.0.2', '192.0.2.4');

    expect(await getStatusCode('127.0.0.2', '192.0.2.5')).toBe(429);
  });
});
