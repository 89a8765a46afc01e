import {mapValues, range} from 'es-toolkit';
import {strToU8, unzipSync, zipSync} from 'fflate';
import sql from 'sql-template-tag';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {createHeadlessDevice} from '../../../dev/createHeadlessDevice';
import {writeDemoDiary} from '../../../dev/demo/writeDemoDiary';
import {importCsv} from '../../../dev/import/importCsv';
import {runInTransaction} from '../../../server/src/database/runInTransaction';
import {purgeConcerts} from '../../../server/src/sync/purgedConcerts';
import {addConcerts} from '../../../test/builders/addConcerts';
import {addSetlist} from '../../../test/builders/addSetlist';
import {
  addReleasedSupportAct,
  setLineup,
} from '../../../test/builders/lineupEdits';
import {buildCsvLines} from '../../../test/builders/planCsv';
import {createFakeFileStorage} from '../../../test/fakes/createFakeFileStorage';
import {createFakeZipArchiver} from '../../../test/fakes/createFakeZipArchiver';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';
import {
  planCreation,
  planUserEdit,
} from '../../database/mutations/recordChanges';
import {
  deleteConcert,
  editConcertFields,
} from '../../database/mutations/updateConcert';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectAttachments} from '../../database/queries/attachmentQueries';
import {selectConcerts} from '../../database/queries/concertQueries';
import {syncRecords} from '../../database/replication/syncRecords';
import {selectRecords} from '../../database/selectRows';
import {getAttachmentPath} from '../../sync/attachmentPaths';
import {deleteAttachment} from '../attachments/attachmentMutations';
import {deleteOrphanedFiles} from '../attachments/deleteAttachmentFiles';
import {exportArchive} from './exportArchive';
import {restoreArchive} from './restoreArchive';

const api = setUpTestApi();
let device;
let otherAccountDevice;

async function createAccountDevice() {
  const user = await createTestUser(api);
  const fileStorage = createFakeFileStorage();
  return {
    user,
    fileStorage,
    zipArchiver: createFakeZipArchiver(fileStorage),
    ...(await createHeadlessDevice(api.url, user.token)),
  };
}

beforeEach(async () => {
  device = await createAccountDevice();
  otherAccountDevice = await createAccountDevice();
});

/** Returns the bytes of the zip that `device` hands to the share sheet. */
async function exportZip() {
  let zipBytes;
  const shareSheet = {
    shareContent: async ({file}) =>
      (zipBytes = device.fileStorage.readFile(file.uri)),
  };
  const dispatch = thunk =>
    thunk(dispatch, vi.fn(), {
      database: device.database,
      platform: {...device, shareSheet},
    });
  await dispatch(
    exportArchive({
      nowMs: Date.now(),
      signal: new AbortController().signal,
      onProgress: vi.fn(),
    }),
  );
  return zipBytes;
}

function editArchiveJson(zipBytes, editContent) {
  const entries = unzipSync(zipBytes);
  const content = JSON.parse(Buffer.from(entries['diary.json']).toString());
  editContent(content);
  return zipSync({'diary.json': strToU8(JSON.stringify(content))});
}

const restoreZip = (target, zipBytes) =>
  restoreArchive(
    target.database,
    target,
    target.fileStorage.addTemporaryFile('a.zip', zipBytes).uri,
  );
const getConcerts = ({database}) =>
  selectConcerts(database, {filter: {}}, Date.now());
const selectAllTables = ({database}) =>
  Promise.all(
    TABLE_NAMES.map(table =>
      selectRecords(database, table, sql`1 order by id`),
    ),
  );

const buildPhotoFields = concertId => ({
  concertId,
  kind: 'photo',
  fileName: 'a.jpg',
  storageKey: createRandomId(),
  mime: 'image/jpeg',
  bytes: 5,
  uploadState: 'uploaded',
});

const readAttachmentText = ({fileStorage}, attachment) =>
  fileStorage.readText(
    fileStorage.getDocumentUri(getAttachmentPath(attachment)),
  );

async function addConcertWithCover() {
  const [concertId] = await addConcerts(device.database, {notes: 'Archived'});
  const id = createRandomId();
  const fields = buildPhotoFields(concertId);
  device.fileStorage.writeFile(
    device.fileStorage.getDocumentUri(getAttachmentPath(fields)),
    'photo',
  );
  await writeChanges(device.database, Date.now(), () => [
    planCreation('attachments', id, fields),
    planUserEdit('concerts', concertId, {coverAttachmentId: id}),
  ]);
  return concertId;
}

async function readOnlyCover(target) {
  const [concert] = await getConcerts(target);
  const [cover] = await selectRecords(
    target.database,
    'attachments',
    sql`id = ${concert.coverAttachmentId} and concertId = ${concert.id}`,
  );
  const content = await readAttachmentText(target, cover);
  return {content, uploadState: cover.uploadState};
}

async function purgeOnlyConcert() {
  const [concert] = await getConcerts(device);
  await device.syncRecords();
  await runInTransaction(api.server.pool, client =>
    purgeConcerts(client, device.user.id, [concert.id]),
  );
  await device.syncRecords();
}

test('restores every record into another account', async () => {
  await writeDemoDiary(device.database, Date.now());

  await restoreZip(otherAccountDevice, await exportZip());

  expect(await otherAccountDevice.syncRecords()).toEqual([]);
  expect(await selectAllTables(otherAccountDevice)).toEqual(
    await selectAllTables(device),
  );
});

test('restores an attachment and queues its upload', async () => {
  await addConcertWithCover();

  await restoreZip(otherAccountDevice, await exportZip());

  expect(await readOnlyCover(otherAccountDevice)).toEqual({
    content: 'photo',
    uploadState: 'pending',
  });
});

test('restores the lost file of a stored attachment', async () => {
  await addConcertWithCover();
  const zipBytes = await exportZip();
  await device.fileStorage.deletePath(
    device.fileStorage.getDocumentUri('attachments'),
  );

  await restoreZip(device, zipBytes);

  expect(await readOnlyCover(device)).toMatchObject({content: 'photo'});
});

test('keeps an edit made after the export', async () => {
  const concertId = await addConcertWithCover();
  const zipBytes = await exportZip();
  await editConcertFields(
    device.database,
    concertId,
    {notes: 'Edited'},
    Date.now(),
  );

  await restoreZip(device, zipBytes);

  expect(await getConcerts(device)).toMatchObject([{notes: 'Edited'}]);
});

test('brings back a deleted concert with its cover', async () => {
  const concertId = await addConcertWithCover();
  const zipBytes = await exportZip();
  await deleteConcert(device.database, concertId, Date.now());

  await restoreZip(device, zipBytes);

  expect(await readOnlyCover(device)).toEqual({
    content: 'photo',
    uploadState: 'pending',
  });
});

test('brings back an artist whom the released app removed and added again', async () => {
  const {database} = device;
  const [concertId] = await addConcerts(database, {artists: ['Pulp', 'Low']});
  await setLineup(database, concertId, ['Pulp']);
  await addReleasedSupportAct(database, concertId, 'Low');
  const zipBytes = await exportZip();
  await deleteConcert(database, concertId, Date.now());

  await restoreZip(device, zipBytes);

  const [{lineup}] = await getConcerts(device);
  expect(lineup.map(({artist}) => artist.name)).toEqual(['Pulp', 'Low']);
});

describe('a photo that was deleted from an existing concert', () => {
  let concertId;
  let zipBytes;

  beforeEach(async () => {
    concertId = await addConcertWithCover();
    zipBytes = await exportZip();
    const [concert] = await getConcerts(device);
    await deleteAttachment(
      device.database,
      concert,
      concert.coverAttachmentId,
      Date.now(),
    );
    await deleteOrphanedFiles(device.database, device.fileStorage);
    await device.syncRecords();
  });

  test('is back with its file after the next sync', async () => {
    await restoreZip(device, zipBytes);
    await device.syncRecords();

    const [photo] = await selectAttachments(device.database, concertId);
    expect(await readAttachmentText(device, photo)).toBe('photo');
  });

  test('is not added again by a second restore', async () => {
    await restoreZip(device, zipBytes);

    expect(await restoreZip(device, zipBytes)).toMatchObject({
      addedFileCount: 0,
    });
  });

  test('is left out and counted if the concert has 50 attachments', async () => {
    await writeChanges(device.database, Date.now(), () =>
      range(50).map(() =>
        planCreation(
          'attachments',
          createRandomId(),
          buildPhotoFields(concertId),
        ),
      ),
    );

    expect(await restoreZip(device, zipBytes)).toMatchObject({
      addedFileCount: 0,
      excessFileCount: 1,
    });
  });
});

describe('into a diary that has the concert under another id', () => {
  let storedId;
  let zipBytes;

  beforeEach(async () => {
    const concertId = await addConcertWithCover();
    await editConcertFields(
      device.database,
      concertId,
      {rating: 3, seat: 'Stalls'},
      Date.now(),
    );
    await addSetlist(device.database, concertId, 'Smile\nBros');
    zipBytes = await exportZip();
    [storedId] = await addConcerts(otherAccountDevice.database, {
      notes: 'Imported',
      rating: 5,
    });
  });

  test('fills the empty fields and keeps both notes', async () => {
    await restoreZip(otherAccountDevice, zipBytes);

    expect(await getConcerts(otherAccountDevice)).toMatchObject([
      {id: storedId, notes: 'Imported\n\nArchived', rating: 5, seat: 'Stalls'},
    ]);
  });

  test('adds the files', async () => {
    await restoreZip(otherAccountDevice, zipBytes);

    expect(await readOnlyCover(otherAccountDevice)).toEqual({
      content: 'photo',
      uploadState: 'pending',
    });
  });

  test('adds only the missing songs', async () => {
    await addSetlist(otherAccountDevice.database, storedId, 'Smile');

    await restoreZip(otherAccountDevice, zipBytes);

    expect(
      await selectRecords(
        otherAccountDevice.database,
        'setlist_items',
        sql`1 order by position`,
      ),
    ).toMatchObject([{title: 'Smile'}, {title: 'Bros', concertId: storedId}]);
  });

  test('changes nothing the second time', async () => {
    await restoreZip(otherAccountDevice, zipBytes);
    const expected = await selectAllTables(otherAccountDevice);

    await restoreZip(otherAccountDevice, zipBytes);

    expect(await selectAllTables(otherAccountDevice)).toEqual(expected);
  });

  test('adds the concert if two stored ones match it', async () => {
    await addConcerts(otherAccountDevice.database, {});

    expect(await restoreZip(otherAccountDevice, zipBytes)).toMatchObject({
      addedConcertCount: 1,
      duplicateCount: 0,
    });
  });
});

test('leaves out and counts a truncated file', async () => {
  await addConcertWithCover();
  const entries = mapValues(unzipSync(await exportZip()), (bytes, path) =>
    path.startsWith('attachments/') ? bytes.slice(0, 2) : bytes,
  );

  expect(await restoreZip(otherAccountDevice, zipSync(entries))).toMatchObject({
    addedFileCount: 0,
    missingFileCount: 1,
  });
});

test('queues a stored attachment, so that the server checks for its file', async () => {
  await addConcertWithCover();
  const zipBytes = await exportZip();
  await syncRecords(device.database, {
    pullRecords: () => device.user.pullRecords(),
    pushRecords: async () => ({rejections: []}),
    getMaxPushBytes: () => Infinity,
  });

  await restoreZip(device, zipBytes);

  expect(
    await selectRecords(
      device.database,
      'attachments',
      sql`_status = 'updated'`,
    ),
  ).toHaveLength(1);
});

test('restoring twice adds nothing', async () => {
  const concertId = await addConcertWithCover();
  const zipBytes = await exportZip();
  await deleteConcert(device.database, concertId, Date.now());
  await restoreZip(device, zipBytes);
  const expected = await selectAllTables(device);

  await restoreZip(device, zipBytes);

  expect(await selectAllTables(device)).toEqual(expected);
});

test('brings back a concert that was purged, restored and purged again', async () => {
  await addConcertWithCover();
  const zipBytes = await exportZip();
  await purgeOnlyConcert();
  await restoreZip(device, zipBytes);
  await purgeOnlyConcert();

  await restoreZip(device, zipBytes);
  await device.syncRecords();

  const secondDevice = await createHeadlessDevice(api.url, device.user.token);
  await secondDevice.syncRecords();
  expect(await getConcerts(secondDevice)).toMatchObject([{notes: 'Archived'}]);
});

test('is not held to the free import limit', async () => {
  await importCsv(
    device.database,
    Buffer.from(buildCsvLines(60).join('\n')),
    Date.now(),
  );

  const report = await restoreZip(otherAccountDevice, await exportZip());

  expect(report.addedConcertCount).toBe(60);
  expect(await otherAccountDevice.syncRecords()).toEqual([]);
});

test('drops the share token', async () => {
  await addConcerts(device.database, {});
  const zipBytes = editArchiveJson(
    await exportZip(),
    ({records}) => (records.concerts[0].shareToken = 'token'),
  );

  await restoreZip(otherAccountDevice, zipBytes);

  expect(await getConcerts(otherAccountDevice)).toMatchObject([
    {shareToken: null},
  ]);
});

test('leaves out and counts an invalid concert with its lineup', async () => {
  await addConcerts(device.database, {}, {date: '2020'});
  const zipBytes = editArchiveJson(
    await exportZip(),
    ({records}) => (records.concerts[0].rating = 11),
  );

  expect(await restoreZip(otherAccountDevice, zipBytes)).toMatchObject({
    addedConcertCount: 1,
    invalidRecordCount: 2,
  });
});

test('counts an attachment whose file is not in the archive', async () => {
  await addConcertWithCover();
  const zipBytes = zipSync({
    'diary.json': unzipSync(await exportZip())['diary.json'],
  });

  expect(await restoreZip(otherAccountDevice, zipBytes)).toMatchObject({
    addedConcertCount: 1,
    missingFileCount: 1,
  });
});

test.each([
  [
    'invalid_archive',
    'a file that is no zip',
    Buffer.from('Date,Artist,Venue'),
  ],
  ['invalid_archive', 'another zip', zipSync({'notes.txt': strToU8('hello')})],
  [
    'invalid_archive',
    'truncated JSON',
    zipSync({'diary.json': strToU8('{"format"')}),
  ],
  [
    'newer_archive',
    'a later version',
    zipSync({
      'diary.json': strToU8('{"format":"stublight-archive","version":2}'),
    }),
  ],
])('refuses with %s for %s', async (code, _name, zipBytes) => {
  await expect(restoreZip(device, zipBytes)).rejects.toMatchObject({code});
});
