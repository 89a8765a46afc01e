import type {Session} from '@stublight/domain/account/authSchemas';
import {sendApiRequest} from '../src/http/sendApiRequest';
import {readSignInCode} from './fakes/inbox/readSignInCode';
import type {DevApi} from './startDevApi';

/** Signs in as a user does, with the code read from the fake inbox. */
export async function signInByEmail(
  {url, fakeUrls}: Pick<DevApi, 'url' | 'fakeUrls'>,
  email: string,
): Promise<Session> {
  const connection = {apiUrl: url, token: null};
  await sendApiRequest(connection, {
    method: 'POST',
    path: '/auth/email/code',
    body: {email},
  });
  const code = await readSignInCode(fakeUrls.inbox, email);
  return sendApiRequest(connection, {
    method: 'POST',
    path: '/auth/email/verify',
    body: {email, code, deviceName: 'Development script'},
  });
}
