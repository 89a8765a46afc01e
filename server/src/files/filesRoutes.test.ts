import http from 'node:http';
import {Readable} from 'node:stream';
import {noop} from 'es-toolkit';
import sharp from 'sharp';
import {MAX_ATTACHMENT_BYTES} from '@stublight/domain/limits';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {
  buildPdfFile,
  buildPhotoFile,
  padFile,
} from '../../../test/builders/buildFiles';
import {buildHugePng} from '../../../test/faults/support/buildHugePng';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';
import {
  listTemporaryFileNames,
  pushAttachment,
  uploadFile,
} from '../../../test/server/testFiles';

const api = setUpTestApi();
const PDF_BYTES = buildPdfFile().buffer;
let user;
let filePath;

beforeAll(async () => {
  user = await createTestUser(api);
});

beforeEach(async () => {
  ({filePath} = await pushAttachment(user));
});

function requestThumbnail() {
  return user.sendRequest('GET', `${filePath}?variant=thumbnail`);
}

test('returns the uploaded bytes', async () => {
  await uploadFile(user, filePath, PDF_BYTES);

  const response = await user.sendRequest('GET', filePath);

  expect(response.rawPayload).toEqual(PDF_BYTES);
});

test("takes the content type from the file's bytes, not from its record", async () => {
  const pushed = await pushAttachment(user, {mime: 'text/html'});
  await uploadFile(user, pushed.filePath, PDF_BYTES);

  const response = await user.sendRequest('GET', pushed.filePath);

  expect(response.headers['content-type']).toBe('application/pdf');
});

test('scales a thumbnail down to 512 pixels', async () => {
  await uploadFile(user, filePath, (await buildPhotoFile()).buffer);

  const response = await requestThumbnail();

  expect(await sharp(response.rawPayload).metadata()).toMatchObject({
    format: 'jpeg',
    width: 512,
    height: 269,
  });
});

test('rotates a thumbnail by its EXIF orientation', async () => {
  const {buffer} = await buildPhotoFile();
  await uploadFile(
    user,
    filePath,
    await sharp(buffer).withMetadata({orientation: 6}).toBuffer(),
  );

  const response = await requestThumbnail();

  expect(await sharp(response.rawPayload).metadata()).toMatchObject({
    width: 269,
    height: 512,
  });
});

test("creates a thumbnail of a camera's 64-megapixel JPEG", async () => {
  const photo = sharp({
    create: {width: 8_000, height: 8_000, channels: 3, background: 'red'},
  });
  await uploadFile(
    user,
    filePath,
    await photo.jpeg({optimiseCoding: false}).toBuffer(),
  );

  const response = await requestThumbnail();

  expect(response.statusCode).toBe(200);
});

test('has no thumbnail for an image that needs too much memory to decode', async () => {
  await uploadFile(
    user,
    filePath,
    buildHugePng({sidePixels: 7_000, isTransparent: true}),
  );

  const response = await requestThumbnail();

  expect(response.json().message).toContain('MAX_DECODER_BYTES');
});

test('has no thumbnail for a PDF', async () => {
  await uploadFile(user, filePath, PDF_BYTES);

  const response = await requestThumbnail();

  expect(response.json().code).toBe('thumbnail_unavailable');
});

test.each(['GET', 'PUT'])('%s needs a session', async method => {
  const response = await api.server.inject({method, url: filePath});

  expect(response.statusCode).toBe(401);
});

test('hides a file from another user', async () => {
  await uploadFile(user, filePath, PDF_BYTES);
  const otherUser = await createTestUser(api);

  const response = await otherUser.sendRequest('GET', filePath);

  expect(response.json().code).toBe('file_not_found');
});

test("refuses an upload to another user's key", async () => {
  const response = await uploadFile(
    await createTestUser(api),
    filePath,
    PDF_BYTES,
  );

  expect(response.json().code).toBe('attachment_not_found');
});

test('refuses a key that has no attachment record', async () => {
  const response = await uploadFile(
    user,
    `/files/${createRandomId()}`,
    PDF_BYTES,
  );

  expect(response.json().code).toBe('attachment_not_found');
});

test.each(['GET', 'PUT'])(
  '%s refuses a key that names another directory',
  async method => {
    const response = await user.sendRequest(
      method,
      `/files/..%2F${createRandomId()}`,
    );

    expect(response.json().code).toBe('invalid_request');
  },
);

test.each([
  ['text', 'Plain text'],
  ['an empty body', ''],
])('refuses %s and stores nothing', async (_name, text) => {
  const response = await uploadFile(user, filePath, Buffer.from(text));

  expect(response.json().code).toBe('unsupported_file_type');
  expect((await user.sendRequest('GET', filePath)).statusCode).toBe(404);
});

test('accepts a file of exactly 25 MB', async () => {
  const {buffer} = padFile(buildPdfFile(), MAX_ATTACHMENT_BYTES);

  expect((await uploadFile(user, filePath, buffer)).statusCode).toBe(204);
});

test('refuses a file one byte over 25 MB', async () => {
  const {buffer} = padFile(buildPdfFile(), MAX_ATTACHMENT_BYTES + 1);

  expect((await uploadFile(user, filePath, buffer)).json()).toEqual({
    code: 'file_too_large',
    message: 'byteCount 26214401 exceeds MAX_ATTACHMENT_BYTES 26214400',
  });
});

test('refuses a chunked body over 25 MB', async () => {
  const {buffer} = padFile(buildPdfFile(), MAX_ATTACHMENT_BYTES + 1);

  const response = await fetch(api.url + filePath, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/pdf',
    },
    body: Readable.from([buffer]),
    duplex: 'half',
  });

  expect(await response.json()).toMatchObject({code: 'file_too_large'});
});

test('an interrupted upload leaves no file', async () => {
  const request = http.request(api.url + filePath, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/pdf',
      'content-length': 100_000,
    },
  });
  request.on('error', noop).write(PDF_BYTES);
  await expect
    .poll(() => listTemporaryFileNames(api), {timeout: 30_000})
    .toHaveLength(1);

  request.destroy();

  await expect
    .poll(() => listTemporaryFileNames(api), {timeout: 30_000})
    .toEqual([]);
  expect((await user.sendRequest('GET', filePath)).statusCode).toBe(404);
});
