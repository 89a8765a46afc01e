import {once} from 'node:events';
import http from 'node:http';
import {Readable} from 'node:stream';
import {text} from 'node:stream/consumers';
import {buildAttachment, buildConcertRecords} from '../builders/buildRecords';
import {startCompiledServer} from '../server/compiledServer';
import {createUniqueEmail} from '../server/testApi';
import {buildHugePng} from './support/buildHugePng';

const HEAP_LIMIT_MEGABYTES = 256;
/** V8's heap limit does not cover buffers or decoded images. */
const MAX_RESIDENT_MEGABYTES = 640;
const MEGABYTE = 1024 * 1024;
const TODAY = '2025-06-01';

const records = buildConcertRecords();
const attachment = buildAttachment({concertId: records.concerts[0].id});
const FILE_PATH = `/files/${attachment.storageKey}`;
const SCAN_PATH = `/assistant/scans?today=${TODAY}`;

let server;
let token;

function sendRequest(method, path, body, contentType) {
  return fetch(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': contentType ?? 'application/octet-stream',
    },
    body,
    duplex: 'half',
  });
}

/** Declares a body and never sends it, so only a refusal that precedes the body resolves. */
async function sendHeadersOnly(method, path, byteCount) {
  const request = http.request(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': byteCount,
    },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  const body = await text(response);
  request.destroy();
  return new Response(body, {status: response.statusCode});
}

function postJson(path, body) {
  return sendRequest('POST', path, JSON.stringify(body), 'application/json');
}

async function postRepeatedly(requestCount, path, body) {
  for (let index = 1; index < requestCount; index += 1)
    await server.sendRequest(token, 'POST', path, body);
  return postJson(path, body);
}

function postQuestion(overrides) {
  return postJson('/assistant/questions', {
    question: 'How many shows?',
    today: TODAY,
    diaryNames: [],
    previousQuestions: [],
    ...overrides,
  });
}

const buildText = length => 'a'.repeat(length);
const buildList = (length, item) => Array(length).fill(item);

beforeAll(async () => {
  server = await startCompiledServer({
    NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`,
  });
  return server.close;
});

beforeEach(async () => {
  ({token} = await server.signIn());
  await server.sendRequest(token, 'POST', '/sync/push', {
    records: {...records, attachments: [attachment]},
  });
});

test.each([
  [
    'a JSON body over 1 MB',
    413,
    '1048576',
    () => sendHeadersOnly('POST', '/places/locate', MEGABYTE + 1),
  ],
  [
    'a push over 16 MB',
    413,
    '16777216',
    () => sendHeadersOnly('POST', '/sync/push', 16 * MEGABYTE + 1),
  ],
  [
    'a push of 5,001 records',
    400,
    '5000',
    () =>
      postJson('/sync/push', {
        records: {artists: buildList(5_000, {id: ''}), venues: [{id: ''}]},
      }),
  ],
  [
    'a push of four million malformed records',
    400,
    '5000',
    () => postJson('/sync/push', {records: {artists: buildList(4e6, 0)}}),
  ],
  [
    'a record with 500,000 malformed timestamps',
    400,
    '50 entries',
    () =>
      postJson('/sync/push', {
        records: {
          artists: [{id: '', fieldTimestamps: {...buildList(500_000, '')}}],
        },
      }),
  ],
  [
    'an upload over 25 MB',
    413,
    'MAX_ATTACHMENT_BYTES 26214400',
    () => sendHeadersOnly('PUT', FILE_PATH, 25 * MEGABYTE + 1),
  ],
  [
    'a chunked upload over 25 MB',
    413,
    'MAX_ATTACHMENT_BYTES 26214400',
    () =>
      sendRequest(
        'PUT',
        FILE_PATH,
        Readable.from(buildList(26, Buffer.alloc(MEGABYTE))),
      ),
  ],
  [
    'the thumbnail of 256 megapixels',
    422,
    'maxPixelCount 50000000',
    async () => {
      await sendRequest('PUT', FILE_PATH, buildHugePng());
      return sendRequest('GET', `${FILE_PATH}?variant=thumbnail`);
    },
  ],
  [
    'a scan over 10 MB',
    413,
    '10485760',
    () => sendHeadersOnly('POST', SCAN_PATH, 10 * MEGABYTE + 1),
  ],
  [
    'a scan of 256 megapixels',
    415,
    'maxPixelCount 50000000',
    () => sendRequest('POST', SCAN_PATH, buildHugePng()),
  ],
  [
    'a description of 1,001 characters',
    400,
    '1000',
    () =>
      postJson('/assistant/descriptions', {
        text: buildText(1_001),
        today: TODAY,
      }),
  ],
  [
    'a fourth free extraction',
    402,
    'FREE_EXTRACTIONS_PER_MONTH 3',
    () =>
      postRepeatedly(4, '/assistant/descriptions', {
        text: 'Saw Blur in Leeds last March',
        today: TODAY,
      }),
  ],
  [
    'a question of 301 characters',
    400,
    '300',
    () => postQuestion({question: buildText(301)}),
  ],
  [
    'four previous questions',
    400,
    '3',
    () => postQuestion({previousQuestions: buildList(4, 'When?')}),
  ],
  [
    '101 diary names',
    400,
    '100',
    () => postQuestion({diaryNames: buildList(101, {})}),
  ],
  [
    'a place search of 201 characters',
    400,
    '200',
    () => sendRequest('GET', `/places/search?text=${buildText(201)}`),
  ],
  [
    '300,000 venues to locate',
    400,
    '200',
    () => postJson('/places/locate', {venues: buildList(300_000, {})}),
  ],
  [
    '21 artists to match',
    400,
    '20',
    () => postJson('/music/artist-matches', {names: buildList(21, 'Blur')}),
  ],
  [
    'a playlist of 301 songs',
    400,
    '300',
    () =>
      postJson('/music/playlists', {
        concertId: attachment.concertId,
        name: 'Encore',
        description: '',
        songIds: buildList(301, '1'),
      }),
  ],
  [
    'a forecast of 37 hours',
    400,
    '36',
    () =>
      sendRequest(
        'GET',
        `/weather?lat=0&lng=0&startAt=0&endAt=${37 * 3_600_000}`,
      ),
  ],
  [
    'an email address of 255 characters',
    400,
    '254',
    () =>
      postJson('/auth/email/code', {email: `${buildText(243)}@example.com`}),
  ],
  [
    'a sixth code for one address',
    429,
    '5 per 3600 seconds',
    () => postRepeatedly(6, '/auth/email/code', {email: createUniqueEmail()}),
  ],
])(
  'refuses %s with status %i and the limit %s, in bounded memory',
  async (_input, expectedStatus, expectedLimit, sendInput) => {
    const response = await sendInput();

    expect(response.status).toBe(expectedStatus);
    expect((await response.json()).message).toContain(expectedLimit);
    expect(await server.getPeakMemoryMegabytes()).toBeLessThan(
      MAX_RESIDENT_MEGABYTES,
    );
  },
);
