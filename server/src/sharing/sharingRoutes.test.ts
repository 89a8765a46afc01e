import {createRandomId} from '@stublight/domain/records/recordIds';
import {
  applyUserEdit,
  buildCreationStamp,
  createStampedRecord,
} from '@stublight/domain/records/stampRecords';
import {
  buildArtist,
  buildConcertArtist,
  buildConcertRecords,
  buildVenue,
} from '../../../test/builders/buildRecords';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';

const NOT_SHARED_MESSAGE = 'This ticket is no longer shared.';

const api = setUpTestApi();
let user;

beforeAll(async () => {
  user = await createTestUser(api);
});

async function shareConcert(concertOverrides) {
  const records = buildConcertRecords(concertOverrides);
  await user.pushRecords(records);
  const [concert] = records.concerts;
  const response = await user.sendRequest('POST', `/share/${concert.id}`);
  return {
    ...response.json(),
    concert,
    artist: records.artists[0],
    venue: records.venues[0],
    lineupEntry: records.concert_artists[0],
  };
}

function pushEdit(table, record, edit) {
  return user.pushRecords({
    [table]: [applyUserEdit(table, record, edit, Date.now())],
  });
}

function getPage(token, accept = 'text/html') {
  return api.server.inject({url: `/s/${token}`, headers: {accept}});
}

async function getTicket(token) {
  return (await getPage(token, 'application/json')).json();
}

function buildTrack(overrides) {
  const fields = {
    catalogId: '1',
    position: 0,
    artistName: 'Wolf Alice',
    durationMs: 200_000,
    artworkUrl: null,
    previewUrl: null,
    songUrl: 'https://music.example.com/song/1',
  };
  return {
    ...createStampedRecord(
      createRandomId(),
      fields,
      buildCreationStamp(Date.now()),
    ),
    ...overrides,
  };
}

describe('share links', () => {
  test('a link holds a 256-bit token', async () => {
    const {token, url} = await shareConcert();

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(url).toBe(`${api.server.config.PUBLIC_URL}/s/${token}`);
  });

  test('sharing again returns the same link', async () => {
    const {concert, token} = await shareConcert();

    const response = await user.sendRequest('POST', `/share/${concert.id}`);

    expect(response.json().token).toBe(token);
  });

  test('the next pull delivers the token', async () => {
    const records = buildConcertRecords();
    await user.pushRecords(records);
    const {latestCursor} = await user.pullRecords();

    const response = await user.sendRequest(
      'POST',
      `/share/${records.concerts[0].id}`,
    );

    const pulled = await user.pullRecords(latestCursor);
    expect(pulled.records.concerts[0].shareToken).toBe(response.json().token);
  });

  test("a user cannot share another user's concert", async () => {
    const {concert} = await shareConcert();
    const otherUser = await createTestUser(api);

    const response = await otherUser.sendRequest(
      'POST',
      `/share/${concert.id}`,
    );

    expect(response.json().code).toBe('concert_not_found');
  });

  test("a user cannot revoke another user's link", async () => {
    const {concert, token} = await shareConcert();
    const otherUser = await createTestUser(api);

    await otherUser.sendRequest('DELETE', `/share/${concert.id}`);

    expect((await getPage(token)).statusCode).toBe(200);
  });

  test('a revoked link stays revoked after sharing again', async () => {
    const {concert, token} = await shareConcert();

    await user.sendRequest('DELETE', `/share/${concert.id}`);
    await user.sendRequest('POST', `/share/${concert.id}`);

    expect(await getTicket(token)).toEqual({
      code: 'not_shared',
      message: NOT_SHARED_MESSAGE,
    });
  });

  test('deleting the concert ends its link', async () => {
    const {concert, token} = await shareConcert();

    await pushEdit('concerts', concert, {deletedAt: Date.now()});

    expect((await getPage(token)).body).toContain(NOT_SHARED_MESSAGE);
  });

  test.each(['unknown', '%00', '%E3%81%82'])(
    'token %s gets the same page as a revoked one',
    async token => {
      const response = await getPage(token);

      expect(response.statusCode).toBe(404);
      expect(response.body).toContain(NOT_SHARED_MESSAGE);
    },
  );
});

describe('ticket content', () => {
  const PRIVATE_FIELDS = {
    notes: 'Private note',
    seat: 'Private seat',
    companions: ['Private companion'],
    priceMinorUnits: 4200,
    currency: 'GBP',
  };

  test('the JSON holds only the public fields', async () => {
    const {token} = await shareConcert({
      ...PRIVATE_FIELDS,
      tourName: 'Blue Weekend',
    });

    expect(await getTicket(token)).toEqual({
      title: 'Wolf Alice',
      artistNames: ['Wolf Alice'],
      imageUrl: null,
      tourName: 'Blue Weekend',
      venue: {name: 'Brudenell Social Club', city: 'Leeds'},
      date: '2024-11-23',
      startTime: '19:30',
      playlist: [],
    });
  });

  test('the page holds no private field', async () => {
    const {token} = await shareConcert(PRIVATE_FIELDS);

    const {body} = await getPage(token);

    for (const privateText of ['Private', '£', user.email])
      expect(body).not.toContain(privateText);
  });

  test.each([
    ['time', '2024-11-23', ['Sat', '23 Nov 2024', '19:30']],
    ['day', '2024-11-23', ['Sat', '23 Nov 2024']],
    ['month', '2024-11-01', ['November 2024']],
    ['year', '2024-01-01', ['2024']],
  ])(
    'datePrecision %s shows only the known parts',
    async (datePrecision, localDate, expectedValues) => {
      const {token} = await shareConcert({datePrecision, localDate});

      const {body} = await getPage(token);

      expect(body.match(/(?<=<dd>)[^<]+/g)).toEqual([
        'Brudenell Social Club, Leeds',
        ...expectedValues,
      ]);
    },
  );

  test('lists the playlist in order, without removed tracks', async () => {
    const {concert, token} = await shareConcert();
    await user.pushRecords({
      playlist_tracks: [
        buildTrack({concertId: concert.id, title: 'Silk', position: 2}),
        buildTrack({
          concertId: concert.id,
          title: 'Smile',
          position: 1,
          deletedAt: Date.now(),
        }),
        buildTrack({concertId: concert.id, title: 'Bros', position: 0}),
      ],
    });

    const {playlist} = await getTicket(token);

    expect(playlist.map(track => track.title)).toEqual(['Bros', 'Silk']);
  });

  test('leaves out an artist who was removed from the lineup', async () => {
    const {concert, token} = await shareConcert();
    const support = buildArtist({name: 'Lucia'});
    await user.pushRecords({
      artists: [support],
      concert_artists: [
        buildConcertArtist({
          concertId: concert.id,
          artistId: support.id,
          deletedAt: Date.now(),
        }),
      ],
    });

    expect((await getTicket(token)).artistNames).toEqual(['Wolf Alice']);
  });

  test('keeps the last removed artist of an emptied lineup', async () => {
    const {lineupEntry, token} = await shareConcert();

    await pushEdit('concert_artists', lineupEntry, {deletedAt: Date.now()});

    expect((await getTicket(token)).artistNames).toEqual(['Wolf Alice']);
  });

  test('follows a chain of merged venues', async () => {
    const {venue, token} = await shareConcert();
    const lastVenue = buildVenue({name: 'The Brudenell'});
    const middleVenue = buildVenue({mergedIntoId: lastVenue.id});
    await user.pushRecords({venues: [middleVenue, lastVenue]});

    await pushEdit('venues', venue, {mergedIntoId: middleVenue.id});

    expect((await getTicket(token)).venue.name).toBe('The Brudenell');
  });

  test('takes the lowest id in a cycle of merged artists', async () => {
    const {artist, token} = await shareConcert();
    const lowestId = '00000000-0000-4000-8000-000000000000';
    await user.pushRecords({
      artists: [
        buildArtist({id: lowestId, name: 'Lowest', mergedIntoId: artist.id}),
      ],
    });

    await pushEdit('artists', artist, {mergedIntoId: lowestId});

    expect((await getTicket(token)).title).toBe('Lowest');
  });
});

describe('ticket page', () => {
  test("escapes the user's text", async () => {
    const markup = '"><em>Loud</em>';
    const {concert, artist, venue, token} = await shareConcert({
      tourName: markup,
      festivalName: markup,
    });
    await pushEdit('artists', artist, {
      name: `A ${markup}`,
      imageUrl: `https://example.com/${markup}`,
    });
    await pushEdit('venues', venue, {name: markup, city: markup});
    await user.pushRecords({
      playlist_tracks: [
        buildTrack({concertId: concert.id, title: markup, artistName: markup}),
      ],
    });

    const {body} = await getPage(token);

    expect(body).toContain('&quot;&gt;&lt;em&gt;Loud');
    expect(body).not.toContain('<em>');
  });

  test('is neither cached nor indexed', async () => {
    const {token} = await shareConcert();

    expect((await getPage(token)).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  test('gives link-preview tags to a client that accepts any type', async () => {
    const {token} = await shareConcert();

    expect((await getPage(token, '*/*')).body).toContain(
      '<meta property="og:title" content="Wolf Alice at Brudenell Social Club">',
    );
  });

  test('has a link-preview image only while shared', async () => {
    const {concert, token} = await shareConcert();
    const sharedResponse = await getPage(`${token}/artwork.jpg`);

    await user.sendRequest('DELETE', `/share/${concert.id}`);

    expect(sharedResponse.headers['content-type']).toBe('image/jpeg');
    expect((await getPage(`${token}/artwork.jpg`)).statusCode).toBe(404);
  });

  test.each([
    ['fonts/Inter-Black.woff2', 200],
    ['missing.css', 404],
    ['..%2Fpackage.json', 400],
  ])('/static/%s answers %i', async (fileName, expectedStatus) => {
    const response = await api.server.inject(`/static/${fileName}`);

    expect(response.statusCode).toBe(expectedStatus);
  });
});

test('the page of a cancelled concert says so, and admits nobody', async () => {
  const {token} = await shareConcert({status: 'cancelled'});

  const {body} = await getPage(token);

  expect(body).toContain('This show was cancelled.');
  expect(body).not.toContain('Admit one');
});

test('a ticket reveals neither a missed concert nor the doors time', async () => {
  const {concert, token} = await shareConcert();
  const expected = await getTicket(token);

  await pushEdit('concerts', concert, {status: 'missed', doorsTime: '18:45'});

  expect(await getTicket(token)).toEqual(expected);
});

test('a trailing slash redirects to the link', async () => {
  const {url, token} = await shareConcert();

  const {headers} = await getPage(`${token}/`);

  expect(new URL(headers.location, `${url}/`).href).toBe(url);
});

test.each([
  ['light', '<html lang="en" data-theme="light">'],
  ['sepia', '<html lang="en">'],
])('?theme=%s gives %s', async (theme, expected) => {
  const {token} = await shareConcert();

  expect((await getPage(`${token}?theme=${theme}`)).body).toContain(expected);
});
