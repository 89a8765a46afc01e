import {noop} from 'es-toolkit';
import {runInTransaction} from '../../server/src/database/runInTransaction';
import {purgeConcerts} from '../../server/src/sync/purgedConcerts';
import {createAttachmentDevice} from '../../test/app/createAttachmentDevice';
import {addConcerts} from '../../test/builders/addConcerts';
import {buildRelativeSchedule} from '../../test/builders/buildConcertInput';
import {buildPdfFile, buildPhotoFile} from '../../test/builders/buildFiles';
import {createTestUser, setUpTestApi} from '../../test/server/testApi';
import {
  pushAttachment,
  setStoredBytes,
  uploadFile,
} from '../../test/server/testFiles';
import {deleteOrphanedFiles} from '../features/attachments/deleteAttachmentFiles';
import {
  downloadUpcomingTickets,
  ensureAttachmentFile,
} from './attachmentDownloads';
import {requeueFailedUploads} from './attachmentUploads';

const TICKET_FILE = buildPdfFile();

const api = setUpTestApi();
let user;
let phone;
let tablet;
let concertId;
let ticket;

beforeEach(async () => {
  user = await createTestUser(api);
  phone = await createAttachmentDevice(api.url, user.token);
  tablet = await createAttachmentDevice(api.url, user.token);
  [concertId] = await addConcerts(phone.database, buildRelativeSchedule(48));
  await phone.addFile(concertId, TICKET_FILE, 'ticket');
  [ticket] = await phone.listAttachments(concertId);
});

async function listUploadStates(device) {
  return (await device.listAttachments(concertId)).map(
    attachment => attachment.uploadState,
  );
}

function answerNextUpload(status) {
  vi.spyOn(phone.fileTransfer, 'uploadFile').mockResolvedValueOnce({
    status,
    bodyText: '',
  });
}

async function downloadTicketsToTablet(nowMs = Date.now()) {
  await phone.syncRecordsAndFiles();
  await tablet.syncRecords();
  await tablet.dispatch(
    downloadUpcomingTickets(nowMs, new AbortController().signal),
  );
}

describe('uploads', () => {
  test('every device learns that a file is uploaded', async () => {
    await phone.syncRecordsAndFiles();
    await tablet.syncRecords();

    expect(await listUploadStates(tablet)).toEqual(['uploaded']);
  });

  test('a file waits until its record is synced', async () => {
    await phone.uploadFiles();

    expect(await listUploadStates(phone)).toEqual(['pending']);
  });

  test('a device that lacks the file leaves it pending', async () => {
    await phone.syncRecords();

    await tablet.syncRecordsAndFiles();

    expect(await listUploadStates(tablet)).toEqual(['pending']);
  });

  test('a network failure leaves the file pending and blocks no other', async () => {
    await phone.addFile(concertId, await buildPhotoFile());
    vi.spyOn(phone.fileTransfer, 'uploadFile').mockRejectedValueOnce(
      new Error('Connection reset'),
    );

    await expect(phone.syncRecordsAndFiles()).rejects.toMatchObject({
      code: 'network_error',
    });
    expect(await listUploadStates(phone)).toEqual(['pending', 'uploaded']);
  });

  test('status 503 leaves the file pending', async () => {
    answerNextUpload(503);

    await expect(phone.syncRecordsAndFiles()).rejects.toThrow('status 503');
    expect(await listUploadStates(phone)).toEqual(['pending']);
  });

  test('a run ends after three failures in a row', async () => {
    for (let count = 0; count < 9; count += 1)
      await phone.addFile(concertId, TICKET_FILE, 'ticket');
    const uploadSpy = vi
      .spyOn(phone.fileTransfer, 'uploadFile')
      .mockResolvedValue({status: 503});

    await expect(phone.syncRecordsAndFiles()).rejects.toThrow('status 503');
    expect(uploadSpy).toHaveBeenCalledTimes(3);
  });

  test('the next run starts with a file that has not failed', async () => {
    answerNextUpload(503);
    await phone.syncRecordsAndFiles().catch(noop);
    await phone.addFile(concertId, await buildPhotoFile());
    const uploadSpy = vi.spyOn(phone.fileTransfer, 'uploadFile').mockClear();

    await phone.syncRecordsAndFiles();

    expect(uploadSpy.mock.calls[0][0].fileUri).toMatch(/\.jpg$/);
  });

  test('status 401 expires the session', async () => {
    answerNextUpload(401);

    await expect(phone.syncRecordsAndFiles()).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(phone.getState().session.isExpired).toBe(true);
  });

  test('a refusal marks the file failed', async () => {
    answerNextUpload(413);

    await phone.syncRecordsAndFiles();

    expect(await listUploadStates(phone)).toEqual(['failed']);
  });

  test('a failed file uploads after it is requeued', async () => {
    answerNextUpload(500);
    await phone.syncRecordsAndFiles();

    await requeueFailedUploads(phone.database, Date.now());
    await phone.syncRecordsAndFiles();

    expect(await listUploadStates(phone)).toEqual(['uploaded']);
  });
});

describe('at the storage limit', () => {
  beforeEach(() => setStoredBytes(api.server.pool, user.id, 50 * 1024 ** 3));

  test('a file is not sent', async () => {
    const uploadSpy = vi.spyOn(phone.fileTransfer, 'uploadFile');

    await phone.syncRecordsAndFiles();

    expect(uploadSpy).not.toHaveBeenCalled();
  });

  test('the device reports that the storage is full', async () => {
    await phone.syncRecordsAndFiles();

    expect(phone.getState().sync.isStorageFull).toBe(true);
  });

  test('the file uploads once there is room', async () => {
    await phone.syncRecordsAndFiles();

    await setStoredBytes(api.server.pool, user.id, 0);
    await phone.uploadFiles();

    expect(await listUploadStates(phone)).toEqual(['uploaded']);
  });
});

describe('downloads', () => {
  test('a second device receives the same bytes', async () => {
    await phone.syncRecordsAndFiles();

    const uri = await tablet.dispatch(ensureAttachmentFile(ticket));

    expect(tablet.fileStorage.readFile(uri)).toEqual(TICKET_FILE.buffer);
  });

  test('concurrent requests share one download', async () => {
    await phone.syncRecordsAndFiles();
    const downloadFile = vi.spyOn(tablet.fileTransfer, 'downloadFile');

    await Promise.all([
      tablet.dispatch(ensureAttachmentFile(ticket)),
      tablet.dispatch(ensureAttachmentFile(ticket)),
    ]);

    expect(downloadFile).toHaveBeenCalledOnce();
  });

  test('a download that gets 429 succeeds after Retry-After', async () => {
    await phone.syncRecordsAndFiles();
    vi.spyOn(tablet.fileTransfer, 'downloadFile').mockResolvedValueOnce({
      status: 429,
      retryAfter: '1',
    });

    const uri = await tablet.dispatch(ensureAttachmentFile(ticket));

    expect(tablet.fileStorage.readFile(uri)).toEqual(TICKET_FILE.buffer);
  });

  test('a wall of 80 thumbnails loads', async () => {
    const {buffer} = await buildPhotoFile();
    const photos = [];
    while (photos.length < 80) {
      const {attachment, filePath} = await pushAttachment(user);
      await uploadFile(user, filePath, buffer);
      photos.push(attachment);
    }

    await Promise.all(
      photos.map(photo =>
        tablet.dispatch(ensureAttachmentFile(photo, 'thumbnail')),
      ),
    );

    expect(await tablet.listStoredFileNames()).toHaveLength(80);
  });

  test('a file that is not uploaded yet is reported as missing', async () => {
    await expect(
      tablet.dispatch(ensureAttachmentFile(ticket)),
    ).rejects.toMatchObject({code: 'file_not_found'});
  });

  test("an upcoming concert's ticket downloads ahead, and its photos do not", async () => {
    await phone.addFile(concertId, await buildPhotoFile());

    await downloadTicketsToTablet();

    expect(await tablet.listStoredFileNames()).toEqual([
      `${ticket.storageKey}.pdf`,
    ]);
  });

  test("a past concert's ticket does not download ahead", async () => {
    await downloadTicketsToTablet(Date.now() + 7 * 86_400_000);

    expect(await tablet.listStoredFileNames()).toEqual([]);
  });
});

test('a file still opens after the documents directory moves', async () => {
  phone.fileStorage.moveDocumentsDirectory('file:///new-container');

  const uri = await phone.dispatch(ensureAttachmentFile(ticket));

  expect(phone.fileStorage.readFile(uri)).toEqual(TICKET_FILE.buffer);
});

test('the device deletes the files of a concert that the server has purged', async () => {
  await phone.syncRecordsAndFiles();
  await runInTransaction(api.server.pool, client =>
    purgeConcerts(client, user.id, [concertId]),
  );

  await phone.syncRecords();
  await deleteOrphanedFiles(phone.database, phone.fileStorage);

  expect(await phone.listStoredFileNames()).toEqual([]);
});
