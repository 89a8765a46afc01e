import {MAX_ATTACHMENT_BYTES} from '@stublight/domain/limits';
import {createAttachmentDevice} from '../../../test/app/createAttachmentDevice';
import {addConcerts} from '../../../test/builders/addConcerts';
import {
  buildPdfFile,
  buildPhotoFile,
  buildTextFile,
  padFile,
} from '../../../test/builders/buildFiles';
import {deleteConcert} from '../../database/mutations/updateConcert';
import {addAttachment} from './addAttachment';
import {deleteAttachment} from './attachmentMutations';
import {deleteOrphanedFiles} from './deleteAttachmentFiles';

let device;
let concertId;

beforeEach(async () => {
  device = await createAttachmentDevice();
  [concertId] = await addConcerts(device.database, {});
});

describe('addAttachment', () => {
  test('stores a photo with its thumbnail', async () => {
    await device.addFile(concertId, await buildPhotoFile());

    const [{storageKey}] = await device.listAttachments(concertId);
    expect(await device.listStoredFileNames()).toEqual([
      `${storageKey}.jpg`,
      `${storageKey}.thumbnail.jpg`,
    ]);
  });

  test('takes the type and extension from the bytes', async () => {
    await device.addFile(concertId, await buildPhotoFile('IMG_0042.HEIC'));

    expect(await device.listAttachments(concertId)).toMatchObject([
      {fileName: 'IMG_0042.jpg', mime: 'image/jpeg'},
    ]);
  });

  test('shortens a file name to what the server accepts', async () => {
    await device.addFile(concertId, buildPdfFile(`${'a'.repeat(250)}.pdf`));

    const [{fileName}] = await device.listAttachments(concertId);
    expect(fileName).toBe(`${'a'.repeat(196)}.pdf`);
  });

  test('refuses a file over 25 MB', async () => {
    const file = padFile(buildPdfFile(), MAX_ATTACHMENT_BYTES + 1);

    await expect(device.addFile(concertId, file)).rejects.toMatchObject({
      code: 'file_too_large',
    });
  });

  test('refuses text that is named as an image', async () => {
    await expect(
      device.addFile(concertId, buildTextFile('photo.jpg')),
    ).rejects.toMatchObject({
      code: 'unsupported_file_type',
    });
  });

  test('refuses the 51st of concurrent additions', async () => {
    const additions = Array.from({length: 51}, () =>
      device.addFile(concertId, buildPdfFile()),
    );

    await expect(Promise.all(additions)).rejects.toMatchObject({
      code: 'attachment_limit_exceeded',
    });
    expect(await device.listAttachments(concertId)).toHaveLength(50);
  });

  test('saves no record when the disk is full', async () => {
    const file = device.fileStorage.addTemporaryFile(
      'ticket.pdf',
      buildPdfFile().buffer,
    );
    device.fileStorage.fillDisk();

    await expect(
      device.dispatch(addAttachment(concertId, file, 'ticket')),
    ).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(await device.listAttachments(concertId)).toEqual([]);
  });

  test('keeps no copy of an image that cannot be decoded', async () => {
    device.imageResizer.resizeToJpeg = () =>
      Promise.reject(new Error('Decoding failed'));

    await expect(
      device.addFile(concertId, await buildPhotoFile()),
    ).rejects.toMatchObject({code: 'unreadable_image'});
    expect(await device.listStoredFileNames()).toEqual([]);
  });
});

describe('deleteOrphanedFiles', () => {
  test('deletes the files of a deleted attachment', async () => {
    await device.addFile(concertId, await buildPhotoFile());
    const [attachment] = await device.listAttachments(concertId);
    await deleteAttachment(
      device.database,
      {id: concertId, coverAttachmentId: null},
      attachment.id,
      Date.now(),
    );

    await deleteOrphanedFiles(device.database, device.fileStorage);

    expect(await device.listStoredFileNames()).toEqual([]);
  });

  test('keeps the files of a concert that can still be restored', async () => {
    await device.addFile(concertId, buildPdfFile());
    await deleteConcert(device.database, concertId, Date.now());

    await deleteOrphanedFiles(device.database, device.fileStorage);

    expect(await device.listStoredFileNames()).toHaveLength(1);
  });

  test('keeps a file whose record is about to be saved', async () => {
    const {resizeToJpeg} = device.imageResizer;
    let cleanup;
    device.imageResizer.resizeToJpeg = uri => {
      cleanup = deleteOrphanedFiles(device.database, device.fileStorage);
      return resizeToJpeg(uri);
    };

    await device.addFile(concertId, await buildPhotoFile());
    await cleanup;

    expect(await device.listStoredFileNames()).toHaveLength(2);
  });
});
