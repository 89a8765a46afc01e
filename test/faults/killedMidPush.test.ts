import {createHeadlessDevice} from '../../dev/createHeadlessDevice';
import {createConcert} from '../../src/database/mutations/createConcert';
import {editConcertFields} from '../../src/database/mutations/updateConcert';
import {buildConcertInput} from '../builders/buildConcertInput';
import {startCompiledServer} from '../server/compiledServer';
import {selectRecordsById} from './simulation/invariants';
import {interruptPush} from './support/interruptPush';

let server;
let phone;
let tablet;
let recordsBeforePush;
let recordsAfterEdits;

beforeAll(async () => {
  server = await startCompiledServer();
  return server.close;
});

beforeEach(async () => {
  const {token} = await server.signIn();
  phone = await createHeadlessDevice(server.url, token);
  tablet = await createHeadlessDevice(server.url, token);
  const {database} = phone;
  const concertId = await createConcert(
    database,
    buildConcertInput(),
    Date.now(),
  );
  await phone.syncRecords();
  recordsBeforePush = await selectRecordsById(database);

  await editConcertFields(database, concertId, {favourite: true}, Date.now());
  await createConcert(
    database,
    buildConcertInput({artists: ['Mogwai']}),
    Date.now(),
  );
  recordsAfterEdits = await selectRecordsById(database);
  await expect(
    interruptPush(concertId, phone.syncRecords, () =>
      server.stopProcess('SIGKILL'),
    ),
  ).rejects.toMatchObject({code: 'network_error'});
  await server.startProcess();
});

test('stores no record of the interrupted push', async () => {
  await tablet.syncRecords();

  expect(await selectRecordsById(tablet.database)).toEqual(recordsBeforePush);
});

test("the device's retry delivers every edit", async () => {
  await phone.syncRecords();
  await tablet.syncRecords();

  expect(await selectRecordsById(tablet.database)).toEqual(recordsAfterEdits);
});
