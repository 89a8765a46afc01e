import {formatArchiveJson} from '@stublight/domain/archive/archiveFormat';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import type {AppThunk} from '../../store/storeTypes';
import {ensureAttachmentFile} from '../../sync/attachmentDownloads';
import {getAttachmentPath} from '../../sync/attachmentPaths';
import {buildDiaryCsv, buildExportFileName} from './exportCsv';
import {selectAllRecords} from './queries/archiveQueries';
import {runWithTemporaryDirectory} from './shareFiles';

export const RECORDS_FILE_NAME = 'diary.json';
const CSV_FILE_NAME = 'concerts.csv';

interface ArchiveOptions {
  nowMs: number;
  signal: AbortSignal;
  /** Receives the fraction of the attachments collected. */
  onProgress: (fraction: number) => void;
}

/** Downloads the files that the device lacks. Resolves with the number that it could not get. */
function collectAttachmentFiles(
  attachments: Attachment[],
  directoryUri: string,
  {signal, onProgress}: ArchiveOptions,
): AppThunk<Promise<number>> {
  return async (dispatch, _getState, {platform: {fileStorage}}) => {
    let missingFileCount = 0;
    for (const [index, attachment] of attachments.entries()) {
      if (signal.aborted) break;
      const uri = await dispatch(ensureAttachmentFile(attachment)).catch(
        () => null,
      );
      if (uri === null) missingFileCount += 1;
      else
        await fileStorage.copyFile(
          uri,
          `${directoryUri}/${getAttachmentPath(attachment)}`,
        );
      onProgress((index + 1) / attachments.length);
    }
    return missingFileCount;
  };
}

/** Zips every record and attachment, and opens the share sheet. Resolves with null if `options.signal` aborts. */
export function exportArchive(
  options: ArchiveOptions,
): AppThunk<Promise<{missingFileCount: number} | null>> {
  const {nowMs, signal} = options;
  return (
    dispatch,
    _getState,
    {database, platform: {fileStorage, zipArchiver, shareSheet}},
  ) =>
    runWithTemporaryDirectory(fileStorage, async directoryUri => {
      const contentUri = `${directoryUri}/content`;
      const records = await database.read(() => selectAllRecords(database));
      await fileStorage.writeText(
        `${contentUri}/${RECORDS_FILE_NAME}`,
        formatArchiveJson(records, nowMs),
      );
      await fileStorage.writeText(
        `${contentUri}/${CSV_FILE_NAME}`,
        await buildDiaryCsv(database, nowMs),
      );

      const attachments = (records.attachments as Attachment[]).filter(
        attachment => attachment.deletedAt === null,
      );
      const missingFileCount = await dispatch(
        collectAttachmentFiles(attachments, contentUri, options),
      );
      if (signal.aborted) return null;

      const uri = `${directoryUri}/archive.zip`;
      await zipArchiver.zipDirectory(contentUri, uri);
      if (signal.aborted) return null;
      await shareSheet.shareContent({
        file: {
          uri,
          mime: 'application/zip',
          fileName: buildExportFileName(nowMs, 'zip'),
        },
      });
      return {missingFileCount};
    });
}
