import {Readable} from 'node:stream';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {applyUserEdit} from '@stublight/domain/records/stampRecords';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';
import {pushAttachment, uploadFile} from '../../../test/server/testFiles';

const PDF_BYTES = Buffer.alloc(600, '%PDF-1.7\n');

const api = setUpTestApi({MAX_FILE_BYTES_PER_ACCOUNT: '1000'});
let user;
let first;
let second;

beforeEach(async () => {
  user = await createTestUser(api);
  first = await pushAttachment(user, {bytes: 1});
  second = await pushAttachment(user, {bytes: 1});
});

test('counts the bytes received, not those that the record declares', async () => {
  await uploadFile(user, first.filePath, PDF_BYTES);

  expect(await user.getStorageUsage()).toMatchObject({
    fileByteCount: 600,
    maxFileByteCount: 1000,
  });
});

test('accepts a repeated upload that would not fit twice', async () => {
  await uploadFile(user, first.filePath, PDF_BYTES);

  const response = await uploadFile(user, first.filePath, PDF_BYTES);

  expect(response.statusCode).toBe(204);
});

test.each([
  ['a body', () => PDF_BYTES],
  ['a chunked body', () => Readable.from([PDF_BYTES])],
])('refuses %s that exceeds the limit', async (_name, buildBody) => {
  await uploadFile(user, first.filePath, PDF_BYTES);

  const response = await uploadFile(user, second.filePath, buildBody());

  expect(response.json()).toEqual({
    code: 'storage_limit_exceeded',
    message: 'totalByteCount 1200 exceeds MAX_FILE_BYTES_PER_ACCOUNT 1000',
  });
});

test('stores one of two parallel uploads that do not both fit', async () => {
  await Promise.all(
    [first, second].map(({filePath}) => uploadFile(user, filePath, PDF_BYTES)),
  );

  expect((await user.getStorageUsage()).fileByteCount).toBe(600);
});

test("rejects a change of an attachment's storageKey", async () => {
  const fields = {storageKey: createRandomId()};

  const {rejections} = await user.pushRecords({
    attachments: [
      applyUserEdit('attachments', first.attachment, fields, Date.now()),
    ],
  });

  expect(rejections).toMatchObject([{message: 'storageKey: Must not change'}]);
});
