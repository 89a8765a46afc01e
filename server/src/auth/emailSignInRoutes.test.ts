import {once} from 'node:events';
import {createServer} from 'node:net';
import {readSignInCode} from '../../../dev/fakes/inbox/readSignInCode';
import {
  createTestUser,
  createUniqueEmail,
  setUpTestApi,
  startTestApi,
} from '../../../test/server/testApi';
import {hashWithKey} from '../secrets';

const api = setUpTestApi();

function requestCode(email, server = api.server, remoteAddress = '127.0.0.1') {
  return server.inject({
    method: 'POST',
    url: '/auth/email/code',
    payload: {email},
    remoteAddress,
  });
}

function verifyCode(email, code) {
  return api.server.inject({
    method: 'POST',
    url: '/auth/email/verify',
    payload: {email, code},
  });
}

async function receiveCode() {
  const email = createUniqueEmail();
  await requestCode(email);
  const code = await readSignInCode(api.fakeUrls.inbox, email);
  return {email, code, wrongCode: code === '000000' ? '000001' : '000000'};
}

test('exchanges the emailed code for a session', async () => {
  const {email, code} = await receiveCode();

  expect((await verifyCode(email, code)).json()).toMatchObject({
    token: expect.any(String),
    account: {email, premium: false},
  });
});

test('ignores the case and padding of the address', async () => {
  const {email, code} = await receiveCode();

  expect((await verifyCode(` ${email.toUpperCase()} `, code)).statusCode).toBe(
    200,
  );
});

test('rejects a wrong code', async () => {
  const {email, wrongCode} = await receiveCode();

  expect((await verifyCode(email, wrongCode)).json().code).toBe(
    'incorrect_code',
  );
});

test('accepts a code once among parallel requests', async () => {
  const {email, code} = await receiveCode();

  const responses = await Promise.all(
    [1, 2, 3].map(() => verifyCode(email, code)),
  );

  expect(responses.map(response => response.statusCode).sort()).toEqual([
    200, 400, 400,
  ]);
});

test('rejects the right code after five wrong attempts', async () => {
  const {email, code, wrongCode} = await receiveCode();
  await Promise.all([1, 2, 3, 4, 5].map(() => verifyCode(email, wrongCode)));

  expect((await verifyCode(email, code)).json().code).toBe('expired_code');
});

test('rejects a code after ten minutes', async () => {
  const {email, code} = await receiveCode();
  await api.server.pool.query(
    `update sign_in_codes set expires_at = expires_at - interval '10 minutes' where email_hash = $1`,
    [hashWithKey(email, api.server.config.SECRET_KEY)],
  );

  expect((await verifyCode(email, code)).json().code).toBe('expired_code');
});

test('replies alike for a known and an unknown address', async () => {
  const user = await createTestUser(api);

  const responses = [
    await requestCode(user.email),
    await requestCode(createUniqueEmail()),
  ];

  expect(responses.map(({statusCode, body}) => [statusCode, body])).toEqual([
    [204, ''],
    [204, ''],
  ]);
});

test('refuses a sixth code for one address within an hour', async () => {
  const email = createUniqueEmail();
  await Promise.all([1, 2, 3, 4, 5].map(() => requestCode(email)));

  expect((await requestCode(email)).statusCode).toBe(429);
});

test('names the malformed field', async () => {
  expect((await requestCode('not an address')).json()).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('email'),
  });
});

test('rejects a session that has been idle for 180 days', async () => {
  const user = await createTestUser(api);
  await api.server.pool.query(
    `update sessions set last_used_at = now() - interval '180 days' where user_id = $1`,
    [user.id],
  );

  expect((await user.sendRequest('GET', '/account')).statusCode).toBe(401);
});

describe('with a limit of one request per IP', () => {
  const limitedApi = setUpTestApi({SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '1'});

  test('refuses a second request from the same IP', async () => {
    await requestCode(createUniqueEmail(), limitedApi.server, '127.0.0.2');

    expect(
      (await requestCode(createUniqueEmail(), limitedApi.server, '127.0.0.2'))
        .statusCode,
    ).toBe(429);
  });
});

describe('a failed send', () => {
  let failingApi;

  beforeAll(async () => {
    const smtpServer = createServer(socket =>
      socket.end('421 Unavailable\r\n'),
    );
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    failingApi = await startTestApi({
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.address().port}`,
      SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '1',
      LOG_LEVEL: 'silent',
    });
    return () => failingApi.close().then(() => smtpServer.close());
  });

  function requestUndeliverableCode(email) {
    return requestCode(email, failingApi.server, '127.0.0.77');
  }

  test('counts towards no limit', async () => {
    const email = createUniqueEmail();
    for (let count = 0; count < 5; count++)
      await requestUndeliverableCode(email);

    expect((await requestUndeliverableCode(email)).json().code).toBe(
      'email_not_sent',
    );
  });

  test('leaves no redeemable code', async () => {
    const email = createUniqueEmail();
    await requestUndeliverableCode(email);

    expect((await verifyCode(email, '000000')).json().code).toBe(
      'expired_code',
    );
  });

  test('keeps the previous code valid', async () => {
    const {email, code} = await receiveCode();
    await requestUndeliverableCode(email);

    expect((await verifyCode(email, code)).statusCode).toBe(200);
  });

  test('resets no attempts', async () => {
    const {email, code, wrongCode} = await receiveCode();
    await Promise.all([1, 2, 3, 4, 5].map(() => verifyCode(email, wrongCode)));
    await requestUndeliverableCode(email);

    expect((await verifyCode(email, code)).json().code).toBe('expired_code');
  });
});
