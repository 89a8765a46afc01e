import {noop, range} from 'es-toolkit';
import {createAttachmentDevice} from '../../../test/app/createAttachmentDevice';
import {addConcerts} from '../../../test/builders/addConcerts';
import {LEEDS_VENUE} from '../../../test/builders/buildConcertInput';
import {
  buildCapturedPhoto,
  buildPhotoFile,
  buildTextFile,
} from '../../../test/builders/buildFiles';
import {readPhoto} from '../attachments/readPhoto';
import {importPhotos} from './importPhotos';
import {
  DEFAULT_CHOICES,
  listCaptureNights,
  planPhotoImport,
} from './planPhotoImport';
import {selectPhotoTargets} from './queries/selectPhotoTargets';

const IN_LEEDS = {lat: 53.814, lng: -1.571};

let device;
let concertId;

beforeEach(async () => {
  device = await createAttachmentDevice();
  [concertId] = await addConcerts(device.database, {
    date: '2024-11-23',
    startTime: '19:30',
  });
});

/** Each item is a capture time or a file. */
async function planImport(...items) {
  const {database, fileStorage} = device;
  const photos = await Promise.all(
    items.map(async item => {
      const {name, buffer} = await (typeof item === 'string'
        ? buildCapturedPhoto(item)
        : item);
      return readPhoto(fileStorage, fileStorage.addTemporaryFile(name, buffer));
    }),
  );
  const targets = await selectPhotoTargets(
    database,
    listCaptureNights(photos),
    Date.now(),
  );
  return planPhotoImport(photos, targets, DEFAULT_CHOICES);
}

function runImport({matches}, options) {
  return device.dispatch(
    importPhotos(matches, {
      signal: new AbortController().signal,
      onProgress: noop,
      ...options,
    }),
  );
}

async function findMatchedName(captureTime) {
  return (await planImport(captureTime)).matches[0]?.concert.headliner.name;
}

describe('matching', () => {
  test.each([
    ['2024-11-23 21:15', 'Wolf Alice'],
    ['2024-11-24 02:30', 'Wolf Alice'],
    ['2024-11-23 02:30', undefined],
    ['2024-11-24 09:00', undefined],
  ])('files a photo from %s under %s', async (captureTime, expected) => {
    expect(await findMatchedName(captureTime)).toBe(expected);
  });

  test.each([
    [
      'the closer of two concerts',
      {date: '2024-11-23', startTime: '13:00'},
      '2024-11-23 14:00',
    ],
    [
      'a concert that starts after midnight',
      {date: '2024-06-02', startTime: '01:00'},
      '2024-06-01 23:50',
    ],
    [
      'a concert that runs past dawn',
      {date: '2024-06-01', startTime: '23:00', endTime: '08:00'},
      '2024-06-02 07:00',
    ],
    [
      "a concert abroad by the venue's clock",
      {
        date: '2024-06-01',
        startTime: '12:00',
        venue: {...LEEDS_VENUE, name: 'Budokan', timezone: 'Asia/Tokyo'},
      },
      '2024-06-01 18:00',
    ],
  ])('finds %s', async (_, overrides, captureTime) => {
    await addConcerts(device.database, {artists: ['Bicep'], ...overrides});

    expect(await findMatchedName(captureTime)).toBe('Bicep');
  });

  test.each([
    ['without a day', {date: '2024-06'}],
    ['that was missed', {date: '2024-06-01', status: 'missed'}],
  ])('ignores a concert %s', async (_, overrides) => {
    await addConcerts(device.database, overrides);

    expect(
      (await planImport('2024-06-01 21:00')).unmatchedNights,
    ).toMatchObject([{night: '2024-06-01'}]);
  });

  test('counts a file without a valid capture time as undated', async () => {
    expect(
      (await planImport(buildTextFile('notes.jpg'), '0000-00-00 00:00'))
        .undatedCount,
    ).toBe(2);
  });

  test('leaves out the latest photos above the limit of 50', async () => {
    const {matches} = await planImport(
      ...range(51).map(
        minute => `2024-11-23 21:${String(minute).padStart(2, '0')}`,
      ),
    );

    expect(matches[0].photosOverLimit).toMatchObject([
      {captureTime: '2024-11-23T21:50:00'},
    ]);
  });
});

describe('the venue pin', () => {
  test('is offered from a photo taken during the concert', async () => {
    const {matches} = await planImport(
      buildCapturedPhoto('2024-11-23 21:00', IN_LEEDS),
    );

    expect(matches[0].pin).toEqual(IN_LEEDS);
  });

  test.each([
    ['taken at home afterwards', '2024-11-24 01:00', IN_LEEDS],
    ['taken in another city', '2024-11-23 21:00', {lat: 51.5, lng: -0.1}],
    ['with a redacted position', '2024-11-23 21:00', {lat: 0, lng: 0}],
  ])('is not offered from a photo %s', async (_, captureTime, coordinates) => {
    const {matches} = await planImport(
      buildCapturedPhoto(captureTime, coordinates),
    );

    expect(matches[0].pin).toBeNull();
  });
});

describe('adding', () => {
  test('orders a later import by capture time', async () => {
    await runImport(await planImport('2024-11-23 22:00'));
    await runImport(await planImport('2024-11-23 21:00'));

    expect(await device.listAttachments(concertId)).toMatchObject([
      {captureTime: '2024-11-23T21:00:00'},
      {captureTime: '2024-11-23T22:00:00'},
    ]);
  });

  test("adds a photo that has the file name of another concert's attachment", async () => {
    await addConcerts(device.database, {date: '2024-11-22'});
    const photo = await buildCapturedPhoto('2024-11-22 21:00');
    await device.addFile(concertId, await buildPhotoFile(photo.name));

    expect((await planImport(photo)).duplicateCount).toBe(0);
  });

  test('skips a photo that was added under another file name', async () => {
    const photo = await buildCapturedPhoto('2024-11-23 21:00');
    await runImport(await planImport(photo));

    expect(await planImport({...photo, name: 'other.jpg'})).toMatchObject({
      duplicateCount: 1,
      matches: [],
    });
  });

  test('keeps the photos before a cancellation', async () => {
    const controller = new AbortController();

    await runImport(await planImport('2024-11-23 21:00', '2024-11-23 22:00'), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(await device.listAttachments(concertId)).toHaveLength(1);
  });

  test('stops at a full disk', async () => {
    const plan = await planImport('2024-11-23 21:00', '2024-11-23 22:00');
    device.fileStorage.copyFile = () => Promise.reject(new Error('ENOSPC'));

    expect(await runImport(plan)).toMatchObject({
      skippedCount: 1,
      failures: [{reason: expect.stringContaining('Free up some space')}],
    });
  });
});
