import {randomUUID} from 'node:crypto';
import {FAKE_SONGS} from '../../../dev/fakes/music/fakeCatalog';
import {
  linkMusicAccount,
  listLibraryPlaylists,
} from '../../../test/fakes/musicAccounts';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';

const PLAYLIST = {
  concertId: randomUUID(),
  name: 'Fontaines D.C. at Brudenell Social Club',
  description: 'Made with Stublight.',
  songIds: [FAKE_SONGS[1].id, FAKE_SONGS[0].id],
};

const api = setUpTestApi();

async function createLinkedUser(accountKind) {
  const user = await createTestUser(api);
  const userToken = await linkMusicAccount(api, user, accountKind);
  return {...user, listPlaylists: () => listLibraryPlaylists(api, userToken)};
}

async function savePlaylist(user, overrides) {
  return (
    await user.sendRequest('POST', '/music/playlists', {
      ...PLAYLIST,
      ...overrides,
    })
  ).json();
}

function expireLeases(user) {
  return api.server.pool.query(
    'update playlist_save_leases set expires_at = now() where user_id = $1',
    [user.id],
  );
}

test('saves the songs in order', async () => {
  const user = await createLinkedUser();

  const {playlistId} = await savePlaylist(user);

  expect(await user.listPlaylists()).toMatchObject([
    {
      id: playlistId,
      name: PLAYLIST.name,
      songTitles: ['Favourite', 'Starburster'],
    },
  ]);
});

test('saves songs that were drafted in another storefront', async () => {
  const user = await createLinkedUser('japaneseSubscriber');

  await savePlaylist(user);

  expect(await user.listPlaylists()).toMatchObject([
    {songTitles: ['Favourite', 'Starburster']},
  ]);
});

test('a retry returns the first playlist', async () => {
  const user = await createLinkedUser();
  const {playlistId} = await savePlaylist(user);

  expect(await savePlaylist(user)).toEqual({playlistId});
});

test('a retry after the lease has expired finds the playlist in the library', async () => {
  const user = await createLinkedUser();
  const {playlistId} = await savePlaylist(user);
  await expireLeases(user);

  expect(await savePlaylist(user)).toEqual({playlistId});
});

test('concurrent saves create one playlist', async () => {
  const user = await createLinkedUser();

  await Promise.all([
    savePlaylist(user),
    savePlaylist(user),
    savePlaylist(user),
  ]);

  expect(await user.listPlaylists()).toHaveLength(1);
});

test('different songs make a new playlist', async () => {
  const user = await createLinkedUser();

  await savePlaylist(user);
  await savePlaylist(user, {songIds: [FAKE_SONGS[0].id]});

  expect(await user.listPlaylists()).toHaveLength(2);
});

test('a retry after a creation that hung returns the playlist that it created', async () => {
  const user = await createLinkedUser('unresponsive');
  expect((await savePlaylist(user)).code).toBe('provider_timeout');

  const {playlistId} = await savePlaylist(user);

  expect(await user.listPlaylists()).toMatchObject([{id: playlistId}]);
});

test('a retry creates nothing while the library may not list an unconfirmed playlist', async () => {
  const user = await createLinkedUser('lagging');
  await savePlaylist(user);

  expect((await savePlaylist(user)).code).toBe('playlist_pending');
  expect(await user.listPlaylists()).toHaveLength(1);
});

test('a creation refused with 429 can be retried at once', async () => {
  const user = await createLinkedUser('rateLimited');
  await savePlaylist(user);

  expect((await savePlaylist(user)).code).toBe('provider_busy');
});

test.each(['nonSubscriber', 'unauthorized'])(
  'answers music_subscription_required for a %s account',
  async accountKind => {
    const user = await createLinkedUser(accountKind);

    expect((await savePlaylist(user)).code).toBe('music_subscription_required');
  },
);

test('answers music_link_required for an unlinked account', async () => {
  expect((await savePlaylist(await createTestUser(api))).code).toBe(
    'music_link_required',
  );
});

test('removes the link of a user token that the provider rejects with 403', async () => {
  const user = await createLinkedUser('expired');

  expect((await savePlaylist(user)).code).toBe('music_link_required');
  expect((await user.sendRequest('GET', '/account')).json().musicLinked).toBe(
    false,
  );
});
