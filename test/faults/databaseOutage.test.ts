import {countBy, noop, range} from 'es-toolkit';
import {inject} from 'vitest';
import {createHeadlessDevice} from '../../dev/createHeadlessDevice';
import {createConcert} from '../../src/database/mutations/createConcert';
import {editConcertFields} from '../../src/database/mutations/updateConcert';
import {createAttachmentDevice} from '../app/createAttachmentDevice';
import {buildConcertInput} from '../builders/buildConcertInput';
import {buildPdfFile} from '../builders/buildFiles';
import {startCompiledServer} from '../server/compiledServer';
import {selectAllConcerts} from './simulation/invariants';
import {interruptPush} from './support/interruptPush';
import {startTcpProxy} from './support/startTcpProxy';

let databaseProxy;
let server;
let token;

function addConcert(device) {
  return createConcert(device.database, buildConcertInput(), Date.now());
}

/** Adds a concert on each device, and syncs them all at once. A failed sync keeps its queue. */
function runEditRound(devices) {
  return Promise.all(
    devices.map(async device => {
      await addConcert(device);
      await device.syncRecords().catch(noop);
    }),
  );
}

async function getStatusCode(path) {
  return (await fetch(server.url + path)).status;
}

beforeAll(async () => {
  databaseProxy = await startTcpProxy(inject('databaseUrl'));
  server = await startCompiledServer({DATABASE_URL: databaseProxy.url});
  return () => Promise.all([server.close(), databaseProxy.close()]);
});

beforeEach(async () => {
  databaseProxy.resumeForwarding();
  ({token} = await server.signIn());
});

test('stays alive but not ready during an outage', async () => {
  databaseProxy.disconnectClients();

  expect(await getStatusCode('/ready')).toBe(503);
  expect(await getStatusCode('/health')).toBe(200);
});

test('answers database_unavailable to running and queued requests', async () => {
  databaseProxy.stallAfterBytes(0);
  const errorCodes = range(30).map(() =>
    server.sendRequest(token, 'GET', '/account').catch(error => error.code),
  );
  await databaseProxy.waitUntilStalled();

  databaseProxy.disconnectClients();

  expect(new Set(await Promise.all(errorCodes))).toEqual(
    new Set(['database_unavailable']),
  );
});

test('keeps an upload queued during an outage', async () => {
  const phone = await createAttachmentDevice(server.url, token);
  const concertId = await addConcert(phone);
  await phone.addFile(concertId, buildPdfFile(), 'ticket');
  await phone.syncRecords();
  databaseProxy.disconnectClients();

  await phone.uploadFiles().catch(noop);

  expect(await phone.listAttachments(concertId)).toMatchObject([
    {uploadState: 'pending'},
  ]);
});

test('five devices lose no edit to an outage during their pushes', async () => {
  const devices = await Promise.all(
    range(5).map(() => createHeadlessDevice(server.url, token)),
  );
  const [phone] = devices;
  const concertId = await addConcert(phone);
  await runEditRound(devices);
  await editConcertFields(phone.database, concertId, {rating: 5}, Date.now());

  await interruptPush(
    concertId,
    () => runEditRound(devices),
    databaseProxy.disconnectClients,
  );
  await runEditRound(devices);
  databaseProxy.resumeForwarding();
  await runEditRound(devices);

  for (const device of devices) {
    await device.syncRecords();
    const concerts = await selectAllConcerts(device.database);
    expect(countBy(concerts, concert => concert.rating)).toEqual({0: 20, 5: 1});
  }
});
