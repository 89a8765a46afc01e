import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import {delay, noop, range} from 'es-toolkit';
import {createHeadlessDevice} from '../../dev/createHeadlessDevice';
import {countConcerts} from '../../src/database/queries/concertQueries';
import {syncRecords} from '../../src/database/replication/syncRecords';
import {createSyncTransport} from '../../src/sync/syncTransport';
import {addConcerts} from '../builders/addConcerts';
import {buildAttachment, buildConcertRecords} from '../builders/buildRecords';
import {startCompiledServer} from '../server/compiledServer';
import {setUpSlowLink} from './support/setUpSlowLink';

const IDLE_TIMEOUT_MS = 3_000;

let server;
let token;
let phone;
let tablet;

beforeAll(async () => {
  server = await startCompiledServer({IDLE_TIMEOUT_MS});
  return server.close;
});

beforeEach(async () => {
  ({token} = await server.signIn());
  phone = await createHeadlessDevice(server.url, token);
  tablet = await createHeadlessDevice(server.url, token);
});

/** The notes are random, so they hardly compress. */
function addDiary(concertCount, notesLength) {
  return addConcerts(
    phone.database,
    ...range(concertCount).map(index => ({
      artists: [`Headliner ${index}`, `Support ${index}`],
      notes: randomBytes(notesLength).toString('base64').slice(0, notesLength),
    })),
  );
}

const countTabletConcerts = () =>
  countConcerts(tablet.database, {}, Date.now());

test.each([
  [200, 0, 64],
  [200, 10_000, 300],
])(
  '%i concerts with notes of %i characters sync at %i kbit/s without a retry',
  async (concertCount, notesLength, kilobitsPerSecond) => {
    await addDiary(concertCount, notesLength);
    setUpSlowLink(kilobitsPerSecond);

    await phone.syncRecords();
    await tablet.syncRecords();

    expect(await countTabletConcerts()).toBe(concertCount);
  },
);

test('three attempts finish on a link too slow for the default page', async () => {
  await addDiary(40, 10_000);
  setUpSlowLink(4);

  for (const device of [phone, phone, phone, tablet, tablet, tablet])
    await device.syncRecords().catch(noop);

  expect(await countTabletConcerts()).toBe(40);
});

test('a push of 200 concerts transfers under 100 kB', async () => {
  await addDiary(200, 0);
  const link = setUpSlowLink(64);

  await phone.syncRecords();

  expect(link.transferredByteCount).toBeLessThan(100_000);
});

describe('after a failed pull', () => {
  beforeEach(async () => {
    await addDiary(1, 0);
    await phone.syncRecords();
    await addConcerts(tablet.database, {});
    const transport = {
      ...createSyncTransport(() => ({apiUrl: server.url, token})),
      pullRecords: () => Promise.reject(new Error('Pull failed')),
    };
    await expect(syncRecords(tablet.database, transport)).rejects.toThrow(
      'Pull failed',
    );
  });

  test('the queue is pushed', async () => {
    const {records} = await server.sendRequest(token, 'GET', '/sync/pull');

    expect(records.concerts).toHaveLength(2);
  });

  test('the next pull skips nothing', async () => {
    await tablet.syncRecords();

    expect(await countTabletConcerts()).toBe(2);
  });
});

describe('an upload', () => {
  let request;

  beforeEach(async () => {
    const records = buildConcertRecords();
    const attachment = buildAttachment({concertId: records.concerts[0].id});
    await server.sendRequest(token, 'POST', '/sync/push', {
      records: {...records, attachments: [attachment]},
    });
    request = http.request(`${server.url}/files/${attachment.storageKey}`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/pdf',
      },
    });
    request.write('%PDF-1.7\n');
  });

  test('can take longer than the idle timeout', async () => {
    const responseEvent = once(request, 'response');
    for (let chunkCount = 0; chunkCount < 12; chunkCount += 1) {
      await delay(IDLE_TIMEOUT_MS / 10);
      request.write('more');
    }
    request.end();

    const [response] = await responseEvent;

    expect(response.statusCode).toBe(204);
  });

  test('is disconnected when it stalls', async () => {
    await expect(once(request, 'response')).rejects.toMatchObject({
      code: 'ECONNRESET',
    });
  });
});
