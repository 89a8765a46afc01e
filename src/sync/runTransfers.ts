import {sortBy} from 'es-toolkit';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {getErrorCode} from '../errors/getErrorCode';

const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** Lets a run start with the files that have failed least, so that none blocks the queue. */
const failureCountsById = new Map<string, number>();

function getFailureCount({id}: Attachment): number {
  return failureCountsById.get(id) ?? 0;
}

/**
 * Transfers one file at a time, and throws the first failure at the end. A few
 * failures in a row end the run, since the link or the server is then down.
 */
export async function runTransfers(
  attachments: Attachment[],
  signal: AbortSignal,
  transferFile: (attachment: Attachment) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let consecutiveFailureCount = 0;
  for (const attachment of sortBy(attachments, [getFailureCount])) {
    if (signal.aborted) return;
    try {
      await transferFile(attachment);
      failureCountsById.delete(attachment.id);
      consecutiveFailureCount = 0;
    } catch (error) {
      errors.push(error);
      failureCountsById.set(attachment.id, getFailureCount(attachment) + 1);
      if (getErrorCode(error) !== 'file_not_found')
        consecutiveFailureCount += 1;
      if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
    }
  }
  if (errors.length > 0) throw errors[0];
}
