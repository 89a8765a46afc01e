import {
  DEFAULT_PAGE_BYTES,
  MAX_PAGE_BYTES,
} from '@stublight/domain/records/syncSchemas';
import {getErrorCode} from '../errors/getErrorCode';

/** Adapts the pages of one direction to the link. */
export interface PageLimit {
  /** The size of the next page, as JSON before compression. */
  getMaxBytes(): number;
  transferPage<Result>(
    sendRequest: (timeoutMs: number) => Promise<Result>,
  ): Promise<Result>;
}

const MIN_PAGE_BYTES = 8_000;
const SHRINK_FACTOR = 4;
const GROWTH_FACTOR = 1.25;
const QUICK_TRANSFER_MS = 5_000;
const MIN_TIMEOUT_MS = 45_000;
const MAX_TIMEOUT_MS = 180_000;
const LINK_ERROR_CODES = ['timeout', 'network_error'];

/**
 * A page that the link fails to carry makes the next one smaller, and a quick
 * one makes it larger. A timeout also doubles, since one record can exceed any page size.
 */
export function createPageLimit(): PageLimit {
  let maxBytes = DEFAULT_PAGE_BYTES;
  let timeoutMs = MIN_TIMEOUT_MS;

  return {
    getMaxBytes: () => Math.round(maxBytes),
    transferPage: async sendRequest => {
      const startMs = Date.now();
      try {
        const result = await sendRequest(timeoutMs);
        if (Date.now() - startMs < QUICK_TRANSFER_MS) {
          maxBytes = Math.min(MAX_PAGE_BYTES, maxBytes * GROWTH_FACTOR);
          timeoutMs = MIN_TIMEOUT_MS;
        }
        return result;
      } catch (error) {
        const errorCode = getErrorCode(error);
        if (LINK_ERROR_CODES.includes(errorCode))
          maxBytes = Math.max(MIN_PAGE_BYTES, maxBytes / SHRINK_FACTOR);
        if (errorCode === 'timeout')
          timeoutMs = Math.min(MAX_TIMEOUT_MS, timeoutMs * 2);
        throw error;
      }
    },
  };
}
