import {randomUUID} from 'node:crypto';
import {sendApiRequest} from '../../src/http/sendApiRequest';

/** Returns the path of a new link page. `api` is a test API or the end-to-end stack. */
export async function createLinkPath(api, user) {
  const {url} = await sendApiRequest(
    {apiUrl: api.url, token: user.token},
    {method: 'POST', path: '/music/link'},
  );
  return new URL(url).pathname;
}

/** Links an account of the fake music service, and returns its user token. */
export async function linkMusicAccount(api, user, accountKind = 'subscriber') {
  const userToken = `${accountKind}.${randomUUID()}`;
  await sendApiRequest(
    {apiUrl: api.url, token: null},
    {method: 'POST', path: await createLinkPath(api, user), body: {userToken}},
  );
  return userToken;
}

export async function listLibraryPlaylists(api, userToken) {
  const response = await fetch(`${api.fakeUrls.music}/playlists`);
  const playlists = await response.json();
  return playlists.filter(playlist => playlist.userToken === userToken);
}
