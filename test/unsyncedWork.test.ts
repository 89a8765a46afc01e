import {millisecondsInDay} from 'date-fns/constants';
import {importCsv} from '../dev/import/importCsv';
import {deleteUserFiles} from '../server/src/files/userFiles';
import {
  deleteConcert,
  editConcertFields,
  restoreConcert,
} from '../src/database/mutations/updateConcert';
import {selectConcerts} from '../src/database/queries/concertQueries';
import {requestFullSync} from '../src/database/replication/fullSync';
import {deleteOrphanedFiles} from '../src/features/attachments/deleteAttachmentFiles';
import {undoImport} from '../src/features/import/undoImport';
import {ensureAttachmentFile} from '../src/sync/attachmentDownloads';
import {setUpTwoDevices} from './app/setUpTwoDevices';
import {addSetlist} from './builders/addSetlist';

const {api, user, phone, tablet, syncDevices, addSyncedConcert, purgeConcert} =
  setUpTwoDevices();
const TICKET = {name: 'ticket.pdf', buffer: Buffer.from('%PDF-1.4 ticket')};

const getConcerts = (device, filter = {}) =>
  selectConcerts(device.database, {filter}, Date.now());
const getDeletedConcerts = device => getConcerts(device, {isDeleted: true});

async function downloadTicket(device, concertId) {
  const [attachment] = await device.listAttachments(concertId);
  return device.fileStorage.readText(
    await device.dispatch(ensureAttachmentFile(attachment)),
  );
}

describe('a purged concert', () => {
  let concertId;

  beforeEach(async () => {
    concertId = await addSyncedConcert();
  });

  test('returns to Recently deleted with unsynced notes', async () => {
    await editConcertFields(
      phone.database,
      concertId,
      {notes: 'Offline'},
      Date.now(),
    );
    await purgeConcert(concertId);

    await syncDevices();

    expect(await getDeletedConcerts(tablet)).toMatchObject([
      {notes: 'Offline'},
    ]);
  });

  test('returns if the purge lands between the pull and the push', async () => {
    await editConcertFields(
      phone.database,
      concertId,
      {notes: 'Offline'},
      Date.now(),
    );

    await phone.syncWithInterruption(() => purgeConcert(concertId));
    await syncDevices();

    expect(await getDeletedConcerts(tablet)).toMatchObject([
      {notes: 'Offline'},
    ]);
  });

  test('returns with a ticket whose file was never uploaded', async () => {
    await phone.addFile(concertId, TICKET, 'ticket');
    await phone.syncRecords();
    await purgeConcert(concertId);

    await phone.syncRecords();
    await deleteOrphanedFiles(phone.database, phone.fileStorage);
    await phone.syncRecordsAndFiles();
    await tablet.syncRecords();

    const [copy] = await getDeletedConcerts(tablet);
    expect(await downloadTicket(tablet, copy.id)).toBe('%PDF-1.4 ticket');
  });

  test('returns once, with the work of both devices', async () => {
    await editConcertFields(
      phone.database,
      concertId,
      {notes: 'Offline'},
      Date.now(),
    );
    await editConcertFields(
      tablet.database,
      concertId,
      {rating: 5},
      Date.now(),
    );
    await purgeConcert(concertId);

    await syncDevices();

    expect(await getDeletedConcerts(phone)).toMatchObject([
      {notes: 'Offline', rating: 5},
    ]);
  });

  test('stays in the diary if it was restored offline', async () => {
    await deleteConcert(phone.database, concertId, Date.now());
    await syncDevices();
    await restoreConcert(phone.database, concertId, Date.now());
    await purgeConcert(concertId);

    await syncDevices();

    expect(await getConcerts(tablet)).toHaveLength(1);
  });

  test('stays purged after a full sync without edits', async () => {
    await requestFullSync(phone.database);
    await purgeConcert(concertId);

    await syncDevices();

    expect(await getDeletedConcerts(phone)).toEqual([]);
  });
});

describe('undoing an import made under a fast clock', () => {
  const CSV = 'date,artist,venue\n2020-01-01,Pulp,KOKO\n2019-01-01,Low,KOKO';
  let concert;

  beforeEach(async () => {
    await importCsv(
      phone.database,
      Buffer.from(CSV),
      Date.now() + 30 * millisecondsInDay,
    );
    await syncDevices();
    [concert] = await getConcerts(phone);
  });

  test.each([
    ['this device', phone],
    ['an offline device', tablet],
  ])('keeps a concert to which %s added songs', async (_name, device) => {
    await addSetlist(device.database, concert.id, 'Babies');

    await undoImport(phone.database, concert.importJobId, Date.now());
    await syncDevices();

    expect(await getConcerts(phone)).toMatchObject([
      {headliner: {name: 'Pulp'}},
    ]);
  });
});

describe('a file that the server lost', () => {
  let concertId;

  beforeEach(async () => {
    concertId = await addSyncedConcert();
    await phone.addFile(concertId, TICKET, 'ticket');
    await phone.syncRecordsAndFiles();
    await tablet.syncRecords();
    await deleteUserFiles(api.server.config.FILES_DIRECTORY, user.id);
  });

  test.each([
    ['a full sync', () => requestFullSync(phone.database)],
    [
      'a failed download',
      () => downloadTicket(tablet, concertId).catch(() => {}),
    ],
  ])('is sent again after %s', async (_name, revealLoss) => {
    await revealLoss();

    await syncDevices();
    await phone.syncRecordsAndFiles();

    expect(await downloadTicket(tablet, concertId)).toBe('%PDF-1.4 ticket');
  });
});
