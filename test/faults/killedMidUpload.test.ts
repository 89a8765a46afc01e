import {glob} from 'tinyglobby';
import {createConcert} from '../../src/database/mutations/createConcert';
import {createAttachmentDevice} from '../app/createAttachmentDevice';
import {buildConcertInput} from '../builders/buildConcertInput';
import {buildPdfFile, padFile} from '../builders/buildFiles';
import {startCompiledServer} from '../server/compiledServer';
import {startTcpProxy} from './support/startTcpProxy';

const FILE = padFile(buildPdfFile(), 20_000);

let server;
let proxy;
let token;
let phone;
let concertId;

async function countServerFiles() {
  return (await glob('**', {cwd: server.filesDirectory})).length;
}

async function killServerMidUpload() {
  const initialFileCount = await countServerFiles();
  proxy.stallAfterBytes(FILE.buffer.length / 2);
  const uploadError = phone.uploadFiles().catch(error => error);
  await vi.waitUntil(
    async () => (await countServerFiles()) > initialFileCount,
    {timeout: 30_000},
  );
  await server.stopProcess('SIGKILL');
  expect(await uploadError).toMatchObject({code: 'network_error'});
  proxy.resumeForwarding();
}

async function downloadFile() {
  const [{storageKey}] = await phone.listAttachments(concertId);
  return fetch(`${server.url}/files/${storageKey}`, {
    headers: {authorization: `Bearer ${token}`},
  });
}

beforeAll(async () => {
  server = await startCompiledServer();
  proxy = await startTcpProxy(server.url);
  return () => Promise.all([server.close(), proxy.close()]);
});

beforeEach(async () => {
  ({token} = await server.signIn());
  phone = await createAttachmentDevice(proxy.url, token);
  concertId = await createConcert(
    phone.database,
    buildConcertInput(),
    Date.now(),
  );
  await phone.addFile(concertId, FILE, 'ticket');
  await phone.syncRecords();
  await killServerMidUpload();
  await server.startProcess();
});

test('does not serve the partial file', async () => {
  expect((await downloadFile()).status).toBe(404);
});

test("the device's retry stores the whole file", async () => {
  await phone.uploadFiles();

  const response = await downloadFile();
  expect(Buffer.from(await response.arrayBuffer())).toEqual(FILE.buffer);
});
