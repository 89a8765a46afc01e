import {generateKeyPairSync} from 'node:crypto';
import {
  DEMO_HEADLINERS,
  DEMO_SUPPORT_ARTISTS,
} from '../../../dev/demo/demoArtists';
import {linkMusicAccount} from '../../../test/fakes/musicAccounts';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';

const api = setUpTestApi();
let user;

beforeEach(async () => {
  user = await createTestUser(api);
});
afterEach(() => vi.restoreAllMocks());

function searchArtists(text, searchingUser = user) {
  return searchingUser.sendRequest(
    'GET',
    `/music/artists?text=${encodeURIComponent(text)}`,
  );
}

async function matchArtists(...names) {
  return (
    await user.sendRequest('POST', '/music/artist-matches', {names})
  ).json();
}

async function getArtistResource(name, pathSuffix = '') {
  const [{catalogId}] = await matchArtists(name);
  return (
    await user.sendRequest('GET', `/music/artists/${catalogId}${pathSuffix}`)
  ).json();
}

describe('artist search', () => {
  test('returns artists with a sized image URL', async () => {
    expect((await searchArtists('wolf al')).json()).toEqual([
      {
        catalogId: expect.any(String),
        name: 'Wolf Alice',
        genre: 'Alternative',
        imageUrl: expect.stringMatching(/\/900x900bb\.jpg$/),
      },
    ]);
  });

  test('returns an empty list when the results lack the artists key', async () => {
    expect((await searchArtists('no such band')).json()).toEqual([]);
  });

  test('sends an ampersand as part of the term', async () => {
    expect((await searchArtists('cave & the')).json()).toMatchObject([
      {name: 'Nick Cave & The Bad Seeds'},
    ]);
  });

  test('answers a repeated search from the cache', async () => {
    const fetchSpy = vi.spyOn(globalThis, 'fetch');

    await Promise.all([searchArtists('Lankum'), searchArtists('lankum')]);
    await searchArtists('LANKUM');

    expect(fetchSpy).toHaveBeenCalledTimes(1);
  });

  test('does not cache a failure', async () => {
    const fetchSpy = vi.spyOn(globalThis, 'fetch');

    await searchArtists('fail:503');
    await searchArtists('fail:503');

    expect(fetchSpy).toHaveBeenCalledTimes(2);
  });

  test('uses the storefront of the linked account', async () => {
    await linkMusicAccount(api, user);
    const fetchSpy = vi.spyOn(globalThis, 'fetch');

    await searchArtists('Kokoroko');

    expect(fetchSpy.mock.lastCall[0].pathname).toBe('/v1/catalog/gb/search');
  });

  test.each([
    ['fail:400', 502, 'provider_failed'],
    ['fail:403', 502, 'provider_failed'],
    ['fail:429', 503, 'provider_busy'],
    ['fail:500', 502, 'provider_failed'],
    ['fail:html', 502, 'provider_failed'],
  ])('maps %s to %i %s', async (text, statusCode, code) => {
    const response = await searchArtists(text);

    expect([response.statusCode, response.json().code]).toEqual([
      statusCode,
      code,
    ]);
  });
});

describe('artist matches', () => {
  test('ignores case, accents and a leading "The"', async () => {
    expect(await matchArtists('sigur ros', 'Cribs')).toMatchObject([
      {name: 'Sigur Rós'},
      {name: 'The Cribs'},
    ]);
  });

  test("matches a Latin name in Japan's storefront", async () => {
    await linkMusicAccount(api, user, 'japaneseSubscriber');

    expect(await matchArtists('Wolf Alice')).toMatchObject([
      {name: 'Wolf Alice'},
    ]);
  });

  test('completes a batch in which one request receives 429 for a second', async () => {
    expect(await matchArtists('fail:burst', 'Wolf Alice')).toMatchObject([
      null,
      {name: 'Wolf Alice'},
    ]);
  });

  test('returns null for a partial name', async () => {
    expect(await matchArtists('Wolf')).toEqual([null]);
  });

  test('takes the highest-ranked homonym', async () => {
    expect(await matchArtists('Nirvana')).toMatchObject([{genre: 'Rock'}]);
  });

  test('refuses more than 20 names', async () => {
    expect(await matchArtists(...Array(21).fill('Pulp'))).toMatchObject({
      code: 'invalid_request',
    });
  });

  test('finds every artist of the demo diary', async () => {
    for (const {name} of [...DEMO_HEADLINERS, ...DEMO_SUPPORT_ARTISTS]) {
      expect(await matchArtists(name)).toMatchObject([{name}]);
    }
  });
});

describe('artist music', () => {
  test('lists the top songs by rank', async () => {
    const {topSongs} = await getArtistResource('Fontaines D.C.');

    expect(topSongs.slice(0, 2)).toMatchObject([
      {title: 'Starburster'},
      {title: 'Favourite'},
    ]);
  });

  test('collects every page of albums', async () => {
    expect((await getArtistResource('Bob Dylan')).albums).toHaveLength(30);
  });

  test('treats a view that returns 404 as empty', async () => {
    expect(await getArtistResource('Sky Larkin')).toEqual({
      topSongs: [],
      albums: [],
    });
  });

  test('lists similar artists', async () => {
    const [artist] = await getArtistResource('Big Thief', '/similar');

    expect(artist.name).toBe('Adrianne Lenker');
  });

  test('refuses a catalogId that is not one path segment', async () => {
    const response = await user.sendRequest('GET', '/music/artists/a%2Fb');

    expect(response.statusCode).toBe(400);
  });
});

describe('album', () => {
  async function getFirstAlbum() {
    const {albums} = await getArtistResource('Wolf Alice');
    return (
      await user.sendRequest('GET', `/music/albums/${albums[0].catalogId}`)
    ).json();
  }

  test('leaves out music videos', async () => {
    expect((await getFirstAlbum()).songs).toHaveLength(8);
  });

  test('keeps a song that has no preview', async () => {
    expect((await getFirstAlbum()).songs.at(-1).previewUrl).toBeNull();
  });

  test('answers album_not_found for an unknown id', async () => {
    const response = await user.sendRequest('GET', '/music/albums/1');

    expect(response.json().code).toBe('album_not_found');
  });
});

test('song matches keep the order of the request, with null for a miss', async () => {
  const songs = ['Silk', 'Unreleased Song', 'Bros'].map(title => ({
    artistName: 'Wolf Alice',
    title,
  }));

  const response = await user.sendRequest('POST', '/music/song-matches', {
    songs,
  });

  expect(response.json()).toMatchObject([
    {title: 'Silk'},
    null,
    {title: 'Bros'},
  ]);
});

describe.each([
  {
    condition: 'a provider that hangs',
    environment: {MUSIC_TIMEOUT_MS: '50'},
    text: 'fail:hang',
    expected: [504, 'provider_timeout'],
  },
  {
    condition: 'a developer key that the provider rejects with 401',
    environment: {
      MUSIC_PRIVATE_KEY: generateKeyPairSync('ec', {
        namedCurve: 'P-256',
      }).privateKey.export({type: 'pkcs8', format: 'pem'}),
    },
    text: 'Pulp',
    expected: [502, 'provider_failed'],
  },
  {
    condition: 'no MUSIC_API_URL',
    environment: {MUSIC_API_URL: undefined},
    text: 'Pulp',
    expected: [501, 'not_configured'],
  },
])('with $condition', ({environment, text, expected}) => {
  const failingApi = setUpTestApi(environment);

  test(`a search answers ${expected.join(' ')}`, async () => {
    const response = await searchArtists(
      text,
      await createTestUser(failingApi),
    );

    expect([response.statusCode, response.json().code]).toEqual(expected);
  });
});
