import type {Database} from '@nozbe/watermelondb';
import {filterAsync} from 'es-toolkit';
import {CodedError} from '@stublight/domain/CodedError';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {planAutomaticEdit} from '../database/mutations/recordChanges';
import {writeChanges} from '../database/mutations/writeChanges';
import {
  selectFailedUploads,
  selectPendingUploads,
} from '../database/queries/attachmentQueries';
import {fetchStorageUsage} from '../store/storageUsageApi';
import type {AppThunk} from '../store/storeTypes';
import {storageChecked} from '../store/syncSlice';
import {createFileCheck} from './attachmentPaths';
import {runTransfers} from './runTransfers';
import {sendFileRequest} from './sendFileRequest';

const TRANSIENT_STATUSES = [408, 429, 502, 503, 504];

function uploadAttachment(attachment: Attachment): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) => {
    const status = await dispatch(sendFileRequest('PUT', attachment));
    if (TRANSIENT_STATUSES.includes(status))
      throw new CodedError(
        'invalid_response',
        `Upload of storageKey ${attachment.storageKey} received status ${status}`,
      );
    await writeChanges(database, Date.now(), () => [
      planAutomaticEdit('attachments', attachment.id, {
        uploadState: status === 204 ? 'uploaded' : 'failed',
      }),
    ]);
  };
}

/** A phone sends a whole file before it reads a refusal, so this asks first what fits in the account. */
function selectFilesThatFit(
  attachments: Attachment[],
): AppThunk<Promise<Attachment[]>> {
  return async dispatch => {
    if (attachments.length === 0) return [];
    const {fileByteCount, maxFileByteCount} =
      await dispatch(fetchStorageUsage());
    let freeByteCount = maxFileByteCount - fileByteCount;
    const fittingFiles: Attachment[] = [];
    for (const attachment of attachments) {
      if (attachment.bytes > freeByteCount) continue;
      freeByteCount -= attachment.bytes;
      fittingFiles.push(attachment);
    }
    return fittingFiles;
  };
}

/**
 * The queue is the set of pending records, so it survives a restart. A transient
 * failure leaves a record pending and rejects, so that the scheduler backs off.
 */
export function uploadPendingAttachments(
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database, platform: {fileStorage}}) => {
    // A record without its file came from another device, which uploads it and reports the outcome.
    const localFiles = await filterAsync(
      await selectPendingUploads(database),
      createFileCheck(fileStorage),
      {concurrency: 1},
    );
    const fittingFiles = await dispatch(selectFilesThatFit(localFiles));
    dispatch(storageChecked({isFull: fittingFiles.length < localFiles.length}));
    await runTransfers(fittingFiles, signal, attachment =>
      dispatch(uploadAttachment(attachment)),
    );
  };
}

export function requeueFailedUploads(
  database: Database,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () => {
    const attachments = await selectFailedUploads(database);
    return attachments.map(({id}) =>
      planAutomaticEdit('attachments', id, {uploadState: 'pending'}),
    );
  });
}
