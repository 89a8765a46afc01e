import {gzipSync} from 'node:zlib';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';

const api = setUpTestApi();
let user;

beforeEach(async () => {
  user = await createTestUser(api);
});

function sendCompressedPush(jsonLength) {
  return user.sendRequest(
    'POST',
    '/sync/push',
    gzipSync('{"records":{}}'.padEnd(jsonLength)),
    {
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    },
  );
}

test('a second large push gets 429 with Retry-After', async () => {
  await sendCompressedPush(4_000_001);

  expect(await sendCompressedPush(4_000_001)).toMatchObject({
    statusCode: 429,
    headers: {'retry-after': expect.stringMatching(/^([1-9]|10)$/)},
  });
});

test("a large push does not delay the app's pages", async () => {
  await sendCompressedPush(4_000_001);

  expect((await sendCompressedPush(700_000)).statusCode).toBe(200);
});

test('refuses a push that is over 16 MB after decompression', async () => {
  expect((await sendCompressedPush(17_000_000)).statusCode).toBe(413);
});
