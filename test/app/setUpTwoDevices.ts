import {runInTransaction} from '../../server/src/database/runInTransaction';
import {purgeConcerts} from '../../server/src/sync/purgedConcerts';
import {syncRecords} from '../../src/database/replication/syncRecords';
import {createSyncTransport} from '../../src/sync/syncTransport';
import {addConcerts} from '../builders/addConcerts';
import {createTestUser, setUpTestApi} from '../server/testApi';
import {createAttachmentDevice} from './createAttachmentDevice';

async function createDevice(apiUrl, token) {
  const device = await createAttachmentDevice(apiUrl, token);
  const transport = createSyncTransport(() => ({apiUrl, token}));
  return {
    ...device,
    /** Awaits `interrupt(records)` between the pull and the push. */
    syncWithInterruption: interrupt =>
      syncRecords(device.database, {
        ...transport,
        async pushRecords(records) {
          await interrupt(records);
          return transport.pushRecords(records);
        },
      }),
  };
}

/** Returns objects that hold a new account and its two devices during each test. */
export function setUpTwoDevices() {
  const api = setUpTestApi();
  const user = {};
  const phone = {};
  const tablet = {};

  beforeEach(async () => {
    Object.assign(user, await createTestUser(api));
    Object.assign(phone, await createDevice(api.url, user.token));
    Object.assign(tablet, await createDevice(api.url, user.token));
  });

  async function syncDevices() {
    for (const device of [phone, tablet, phone]) await device.syncRecords();
  }

  async function addSyncedConcert(overrides) {
    const [concertId] = await addConcerts(phone.database, overrides);
    await syncDevices();
    return concertId;
  }

  function purgeConcert(concertId) {
    return runInTransaction(api.server.pool, client =>
      purgeConcerts(client, user.id, [concertId]),
    );
  }

  return {
    api,
    user,
    phone,
    tablet,
    syncDevices,
    addSyncedConcert,
    purgeConcert,
  };
}
