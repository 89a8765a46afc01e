import {
  countRecords,
  type PushResponse,
} from '@stublight/domain/records/syncSchemas';
import type {SyncTransport} from '../database/replication/SyncTransport';
import {sendApiRequest, type ApiConnection} from '../http/sendApiRequest';
import {createPageLimit, type PageLimit} from './createPageLimit';

/** On a link this fast, compressing a push costs the phone about as long as it saves. */
const FAST_PUSH_RECORDS_PER_MS = 2;

export function createPageLimits(): Record<'pull' | 'push', PageLimit> {
  return {pull: createPageLimit(), push: createPageLimit()};
}

/** Calls `getConnection` before each request, so that it can end a sync by throwing. */
export function createSyncTransport(
  getConnection: () => ApiConnection,
  {pull, push} = createPageLimits(),
): SyncTransport {
  let wasLastPushFast = false;

  return {
    pullRecords: since =>
      pull.transferPage(timeoutMs =>
        sendApiRequest(getConnection(), {
          path: '/sync/pull',
          query: {since, maxBytes: pull.getMaxBytes()},
          timeoutMs,
        }),
      ),
    getMaxPushBytes: push.getMaxBytes,
    pushRecords: async records => {
      const isCompressed = !wasLastPushFast;
      const startMs = Date.now();
      wasLastPushFast = false;
      const response = await push.transferPage<PushResponse>(timeoutMs =>
        sendApiRequest(getConnection(), {
          method: 'POST',
          path: '/sync/push',
          body: {records},
          isCompressed,
          timeoutMs,
        }),
      );
      wasLastPushFast =
        countRecords(records) >
        (Date.now() - startMs) * FAST_PUSH_RECORDS_PER_MS;
      return response;
    },
  };
}
