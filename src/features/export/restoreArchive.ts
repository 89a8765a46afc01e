import type {Database} from '@nozbe/watermelondb';
import {parseArchiveJson} from '@stublight/domain/archive/archiveFormat';
import {prepareRestoredRecords} from '@stublight/domain/archive/prepareRestoredRecords';
import {CodedError} from '@stublight/domain/CodedError';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {mergeWithStoredRecords} from '../../database/mutations/mergeWithStoredRecords';
import {storeRecords} from '../../database/mutations/storeRecords';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import {getAttachmentPath} from '../../sync/attachmentPaths';
import {RECORDS_FILE_NAME} from './exportArchive';
import {countStoredConcerts, selectDeletedIds} from './queries/archiveQueries';
import {restoreAttachments, type OmittedFileCounts} from './restoreAttachments';
import {runWithTemporaryDirectory} from './shareFiles';

type ArchiveAdapters = Pick<PlatformAdapters, 'fileStorage' | 'zipArchiver'>;

export interface RestoreReport extends OmittedFileCounts {
  addedConcertCount: number;
  addedFileCount: number;
  invalidRecordCount: number;
}

async function extractRecordsJson(
  {fileStorage, zipArchiver}: ArchiveAdapters,
  zipUri: string,
  directoryUri: string,
): Promise<string> {
  try {
    await zipArchiver.unzipFile(zipUri, directoryUri);
    return await fileStorage.readText(`${directoryUri}/${RECORDS_FILE_NAME}`);
  } catch (error) {
    throw new CodedError(
      'invalid_archive',
      `Cannot extract ${RECORDS_FILE_NAME}: ${error}`,
    );
  }
}

/** Merges an archive into the diary in one batch. Later edits stay, and restoring twice adds nothing. */
export function restoreArchive(
  database: Database,
  adapters: ArchiveAdapters,
  zipUri: string,
): Promise<RestoreReport> {
  const {fileStorage} = adapters;

  return runWithTemporaryDirectory(fileStorage, async directoryUri => {
    const archive = parseArchiveJson(
      await extractRecordsJson(adapters, zipUri, directoryUri),
    );
    return database.write(async () => {
      const {records, archivedStorageKeys} = prepareRestoredRecords(
        archive.records,
        await selectDeletedIds(database),
      );
      const {addedAttachments, ...omittedFileCounts} = await restoreAttachments(
        database,
        fileStorage,
        records.attachments as Attachment[],
        ({storageKey, mime}) =>
          `${directoryUri}/${getAttachmentPath({storageKey: archivedStorageKeys.get(storageKey) ?? storageKey, mime})}`,
      );
      const changedRecords: RecordsByTable = {attachments: addedAttachments};
      for (const table of TABLE_NAMES)
        changedRecords[table] ??= await mergeWithStoredRecords(
          database,
          table,
          records[table],
        );

      const previousConcertCount = await countStoredConcerts(database);
      await storeRecords(database, changedRecords);
      return {
        addedConcertCount:
          (await countStoredConcerts(database)) - previousConcertCount,
        invalidRecordCount: archive.invalidRecordCount,
        addedFileCount: addedAttachments.length,
        ...omittedFileCounts,
      };
    });
  });
}
