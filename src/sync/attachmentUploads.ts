import type {Database} from '@nozbe/watermelondb';
import {CodedError} from '@stublight/domain/CodedError';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {planAutomaticEdit} from '../database/mutations/recordChanges';
import {writeChanges} from '../database/mutations/writeChanges';
import {
  selectFailedUploads,
  selectPendingUploads,
} from '../database/queries/attachmentQueries';
import type {AppThunk} from '../store/storeTypes';
import {getAttachmentPath} from './attachmentPaths';
import {runTransfers} from './runTransfers';
import {sendFileRequest} from './sendFileRequest';

const TRANSIENT_STATUSES = [408, 429, 502, 503, 504];

function uploadAttachment(attachment: Attachment): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database, platform: {fileStorage}}) => {
    const uri = fileStorage.getDocumentUri(getAttachmentPath(attachment));
    // The record came from another device, which uploads the file and reports the outcome.
    if (!(await fileStorage.fileExists(uri))) return;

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

/**
 * The queue is the set of pending records, so it survives a restart. A transient
 * failure leaves a record pending and rejects, so that the scheduler backs off.
 */
export function uploadPendingAttachments(
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) => {
    const attachments = await selectPendingUploads(database);
    await runTransfers(attachments, signal, attachment =>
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
