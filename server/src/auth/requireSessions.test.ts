import {FAKE_ALBUMS, FAKE_ARTISTS} from '../../../dev/fakes/music/fakeCatalog';
import {buildPdfFile} from '../../../test/builders/buildFiles';
import {
  createPopulatedUser,
  listUserFilePaths,
  PRIVATE_TEXT,
  selectUserRowsByTable,
} from '../../../test/server/populatedUser';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';

const TODAY = '2025-06-01';

/** The status of each public route for a request without a session or a body. Path parameters hold the owner's id. */
const PUBLIC_ROUTES = {
  'GET /health': 200,
  'GET /ready': 200,
  'GET /capabilities': 200,
  'GET /.well-known/apple-app-site-association': 200,
  'GET /.well-known/assetlinks.json': 200,
  'GET /static/{*}': 400,
  'POST /auth/email/code': 400,
  'POST /auth/email/verify': 400,
  'POST /auth/platform': 400,
  'POST /auth/apple/notifications': 400,
  'GET /legal/privacy': 200,
  'GET /legal/terms': 200,
  'GET /legal/delete-account': 200,
  'POST /billing/notifications': 400,
  'GET /music/link/{state}': 410,
  'POST /music/link/{state}': 400,
  'GET /s/{token}': 404,
  'GET /s/{token}/': 308,
  'GET /s/{token}/artwork.jpg': 404,
};

/** For each other route, a request with every id of `owner` that it takes, and the status that another account gets. */
const SESSION_ROUTES = {
  'GET /account': () => ({expectedStatus: 200}),
  'GET /account/storage': () => ({expectedStatus: 200}),
  'DELETE /account': () => ({expectedStatus: 200}),
  'GET /sessions': () => ({expectedStatus: 200}),
  'DELETE /sessions/current': () => ({expectedStatus: 204}),
  'DELETE /sessions/{sessionId}': owner => ({
    parameter: owner.sessionId,
    expectedStatus: 204,
  }),
  'GET /billing/subscription': () => ({expectedStatus: 200}),
  'POST /billing/transactions': ({signedTransaction}) => ({
    body: {signedTransaction},
    expectedStatus: 403,
  }),
  'GET /sync/pull': () => ({expectedStatus: 200}),
  'POST /sync/push': ({records}) => ({
    body: {
      records: {
        ...records,
        concerts: records.concerts.map(concert => ({
          ...concert,
          notes: 'Overwritten',
          fieldTimestamps: {notes: Date.now()},
        })),
      },
    },
    expectedStatus: 200,
  }),
  'GET /files/{key}': owner => ({
    parameter: owner.storageKey,
    expectedStatus: 404,
  }),
  'PUT /files/{key}': owner => ({
    parameter: owner.storageKey,
    body: buildPdfFile().buffer,
    expectedStatus: 404,
  }),
  'POST /share/{concertId}': owner => ({
    parameter: owner.concertId,
    expectedStatus: 404,
  }),
  'DELETE /share/{concertId}': owner => ({
    parameter: owner.concertId,
    expectedStatus: 204,
  }),
  'GET /places/search': () => ({
    query: {text: 'Brudenell'},
    expectedStatus: 200,
  }),
  'POST /places/locate': owner => ({
    body: {venues: owner.records.venues},
    expectedStatus: 200,
  }),
  'GET /weather': () => ({
    query: {lat: 53.8, lng: -1.6, startAt: Date.now(), endAt: Date.now()},
    expectedStatus: 200,
  }),
  'GET /music/artists': () => ({
    query: {text: 'Wolf Alice'},
    expectedStatus: 200,
  }),
  'GET /music/artists/{catalogId}': () => ({
    parameter: FAKE_ARTISTS[0].id,
    expectedStatus: 200,
  }),
  'GET /music/artists/{catalogId}/similar': () => ({
    parameter: FAKE_ARTISTS[0].id,
    expectedStatus: 200,
  }),
  'GET /music/albums/{catalogId}': () => ({
    parameter: FAKE_ALBUMS[0].id,
    expectedStatus: 200,
  }),
  'POST /music/artist-matches': () => ({
    body: {names: ['Wolf Alice']},
    expectedStatus: 200,
  }),
  'POST /music/song-matches': owner => ({
    body: {songs: owner.records.playlist_tracks},
    expectedStatus: 200,
  }),
  'POST /music/top-songs': () => ({
    body: {catalogIds: [FAKE_ARTISTS[0].id]},
    expectedStatus: 200,
  }),
  'POST /music/link': () => ({expectedStatus: 200}),
  'DELETE /music/link': () => ({expectedStatus: 204}),
  'POST /music/playlists': owner => ({
    body: owner.playlist,
    expectedStatus: 409,
  }),
  'GET /assistant/quota': () => ({expectedStatus: 200}),
  'POST /assistant/descriptions': () => ({
    body: {text: 'Wolf Alice at the Brudenell', today: TODAY},
    expectedStatus: 200,
  }),
  'POST /assistant/bookings': () => ({
    body: {text: 'Event: Blur\nDate: 8 July 2023', today: TODAY},
    expectedStatus: 200,
  }),
  'POST /assistant/scans': () => ({
    query: {today: TODAY},
    body: Buffer.from('not a ticket'),
    expectedStatus: 415,
  }),
  'POST /assistant/questions': () => ({
    body: {
      question: 'What was my last show?',
      today: TODAY,
      diaryNames: [],
      previousQuestions: [],
    },
    expectedStatus: 200,
  }),
  'POST /assistant/bios': () => ({
    body: {artistName: 'Wolf Alice', isRefresh: true},
    expectedStatus: 200,
  }),
};

const api = setUpTestApi();
let owner;

beforeAll(async () => {
  owner = await createPopulatedUser(api);
});

function callRoute(route, {parameter = owner.id, query, body}, token) {
  const [method, pattern] = route.split(' ');
  const headers = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (Buffer.isBuffer(body))
    headers['content-type'] = 'application/octet-stream';
  return api.server.inject({
    method,
    url: pattern.replace(/{.+}/, parameter),
    query,
    body,
    headers,
  });
}

async function readOwnerData() {
  return [
    await selectUserRowsByTable(api, owner),
    await listUserFilePaths(api, owner),
  ];
}

test("the tables list all of the server's routes", () => {
  const routes = Object.entries(api.server.swagger().paths).flatMap(
    ([pattern, operations]) =>
      Object.keys(operations).map(
        method => `${method.toUpperCase()} ${pattern}`,
      ),
  );

  expect(Object.keys({...PUBLIC_ROUTES, ...SESSION_ROUTES}).sort()).toEqual(
    routes.sort(),
  );
});

test.each(Object.entries(PUBLIC_ROUTES))(
  '%s answers %d without a session',
  async (route, expectedStatus) => {
    expect((await callRoute(route, {})).statusCode).toBe(expectedStatus);
  },
);

describe.each(Object.entries(SESSION_ROUTES))('%s', (route, buildRequest) => {
  test.each([undefined, 'unknown-token'])(
    'refuses the token %s',
    async token => {
      const response = await callRoute(route, buildRequest(owner), token);

      expect([response.statusCode, response.json().code]).toEqual([
        401,
        'unauthenticated',
      ]);
    },
  );

  test("neither shows nor changes another account's data", async () => {
    const otherUser = await createTestUser(api, {isPremium: true});
    const request = buildRequest(owner);
    const ownerData = await readOwnerData();

    const response = await callRoute(route, request, otherUser.token);

    expect(response.statusCode).toBe(request.expectedStatus);
    for (const privateValue of [
      PRIVATE_TEXT,
      owner.id,
      owner.email,
      owner.sessionId,
      owner.shareToken,
      owner.records.venues[0].id,
    ])
      expect(response.body).not.toContain(privateValue);
    expect(await readOwnerData()).toEqual(ownerData);
  });
});
