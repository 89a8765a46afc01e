import {millisecondsInDay} from 'date-fns/constants';
import {limitAsync, noop} from 'es-toolkit';
import {isImage} from '@stublight/domain/attachments/fileFormats';
import type {FileVariant} from '@stublight/domain/attachments/fileSchemas';
import {CodedError} from '@stublight/domain/CodedError';
import {selectUploadedTickets} from '../database/queries/attachmentQueries';
import {queueFileChecks} from '../database/replication/queueSyncedRecords';
import type {AppThunk} from '../store/storeTypes';
import {getAttachmentPath, type AttachmentFileKey} from './attachmentPaths';
import {runTransfers} from './runTransfers';
import {sendFileRequest} from './sendFileRequest';

const MAX_PARALLEL_THUMBNAIL_COUNT = 4;

/** Lets the cover, the viewer and the background task share one download of a file. */
const activeDownloadsByUri = new Map<string, Promise<number>>();

/** A wall of photos asks for many thumbnails at once. An original, such as a ticket, never waits here. */
const runInThumbnailQueue = limitAsync(
  (downloadFile: () => Promise<number>) => downloadFile(),
  MAX_PARALLEL_THUMBNAIL_COUNT,
);

function downloadAttachment(
  attachment: AttachmentFileKey,
  variant: FileVariant,
): AppThunk<Promise<number>> {
  return dispatch => {
    const downloadFile = (): Promise<number> =>
      dispatch(sendFileRequest('GET', attachment, variant));
    return variant === 'thumbnail'
      ? runInThumbnailQueue(downloadFile)
      : downloadFile();
  };
}

/**
 * Resolves with the local URI of the file, after downloading it if the device
 * lacks it. Rejects with the code `file_not_found` if the server lacks it too.
 */
export function ensureAttachmentFile(
  attachment: AttachmentFileKey,
  variant: FileVariant = 'original',
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, {database, platform: {fileStorage}}) => {
    const uri = fileStorage.getDocumentUri(
      getAttachmentPath(attachment, variant),
    );
    if (await fileStorage.fileExists(uri)) return uri;

    const download =
      activeDownloadsByUri.get(uri) ??
      dispatch(downloadAttachment(attachment, variant)).finally(() =>
        activeDownloadsByUri.delete(uri),
      );
    activeDownloadsByUri.set(uri, download);
    const status = await download;
    if (status === 200) return uri;
    if (status === 404)
      await database.write(() => queueFileChecks(database, [attachment]));
    throw new CodedError(
      status === 404 ? 'file_not_found' : 'invalid_response',
      `Download of storageKey ${attachment.storageKey} received status ${status}`,
    );
  };
}

/** Downloads the tickets and documents of concerts that are upcoming or started within the last day. */
export function downloadUpcomingTickets(
  nowMs: number,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) => {
    const attachments = await selectUploadedTickets(
      database,
      nowMs - millisecondsInDay,
    );
    await runTransfers(attachments, signal, async attachment => {
      await dispatch(ensureAttachmentFile(attachment));
      // The ticket opens without its thumbnail, so that failure needs no retry.
      if (isImage(attachment))
        await dispatch(ensureAttachmentFile(attachment, 'thumbnail')).catch(
          noop,
        );
    });
  };
}
