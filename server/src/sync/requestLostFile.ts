import {existsSync} from 'node:fs';
import type {SyncedRecord} from '@stublight/domain/records/recordTypes';
import {applyAutomaticEdit} from '@stublight/domain/records/stampRecords';
import {getFilePaths} from '../files/userFiles';
import type {PushContext} from './pushChecks';

/** Sets an uploaded attachment without a file back to pending, so that a device that has the file sends it again. */
export function requestLostFile(
  {config, userId}: PushContext,
  attachment: SyncedRecord,
): SyncedRecord {
  if (attachment.uploadState !== 'uploaded' || attachment.deletedAt !== null)
    return attachment;
  const filePaths = getFilePaths(
    config.FILES_DIRECTORY,
    userId,
    String(attachment.storageKey),
  );
  return existsSync(filePaths.original)
    ? attachment
    : applyAutomaticEdit('attachments', attachment, {uploadState: 'pending'});
}
