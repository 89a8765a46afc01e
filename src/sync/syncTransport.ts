import type {SyncTransport} from '../database/replication/SyncTransport';
import {sendApiRequest, type ApiConnection} from '../http/sendApiRequest';

const SYNC_TIMEOUT_MS = 45_000;

/** Calls `getConnection` before each request, so that it can end a sync by throwing. */
export function createSyncTransport(
  getConnection: () => ApiConnection,
): SyncTransport {
  return {
    pullRecords: async since =>
      sendApiRequest(getConnection(), {
        path: '/sync/pull',
        query: {since},
        timeoutMs: SYNC_TIMEOUT_MS,
      }),
    pushRecords: async records =>
      sendApiRequest(getConnection(), {
        method: 'POST',
        path: '/sync/push',
        body: {records},
        timeoutMs: SYNC_TIMEOUT_MS,
      }),
  };
}
