import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {inject} from 'vitest';
import {grantPremium} from '../../dev/grantPremium';
import {signInByEmail} from '../../dev/signInByEmail';
import {startDevApi} from '../../dev/startDevApi';
import {findFreePort} from './findFreePort';

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Starts the API and its fakes on the test run's database. */
export async function startTestApi(environment = {}) {
  const filesDirectory = await mkdtemp(
    path.join(os.tmpdir(), 'stublight-files-'),
  );
  const api = await startDevApi({
    port: await findFreePort(),
    databaseUrl: inject('databaseUrl'),
    filesDirectory,
    environment,
  });
  return {
    ...api,
    async close() {
      await api.close();
      await rm(filesDirectory, {recursive: true});
    },
  };
}

/** Returns an object that holds a running test API during the calling file's tests. */
export function setUpTestApi(environment = {}) {
  const api = {};
  beforeAll(async () => {
    Object.assign(api, await startTestApi(environment));
  });
  afterAll(() => api.close());
  return api;
}

/** Signs in to a new account, or to the account of `email`. */
export async function createTestUser(
  api,
  {email = createUniqueEmail(), isPremium = false} = {},
) {
  const {token, account} = await signInByEmail(api, email);
  if (isPremium) await grantPremium(api.server.pool, account.id);

  const sendRequest = (method, url, payload, headers) =>
    api.server.inject({
      method,
      url,
      payload,
      headers: {authorization: `Bearer ${token}`, ...headers},
    });
  return {
    id: account.id,
    email,
    token,
    sendRequest,
    pushRecords: async records =>
      (await sendRequest('POST', '/sync/push', {records})).json(),
    getStorageUsage: async () =>
      (await sendRequest('GET', '/account/storage')).json(),
    pullRecords: async (since = 0) =>
      (await sendRequest('GET', `/sync/pull?since=${since}`)).json(),
  };
}
