import type {Database} from '@nozbe/watermelondb';
import {parseArchiveJson} from '@stublight/domain/archive/archiveFormat';
import {planRestore} from '@stublight/domain/archive/planRestore';
import {CodedError} from '@stublight/domain/CodedError';
import {
  getTableRecords,
  type RecordsByTable,
} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {mergeWithStoredRecords} from '../../database/mutations/mergeWithStoredRecords';
import {storeRecords} from '../../database/mutations/storeRecords';
import {queueFileChecks} from '../../database/replication/queueSyncedRecords';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import {getAttachmentPath} from '../../sync/attachmentPaths';
import {RECORDS_FILE_NAME} from './exportArchive';
import {
  countStoredConcerts,
  selectAllRecords,
  selectDeletedIds,
} from './queries/archiveQueries';
import {restoreAttachments, type OmittedFileCounts} from './restoreAttachments';
import {runWithTemporaryDirectory} from './shareFiles';

type ArchiveAdapters = Pick<PlatformAdapters, 'fileStorage' | 'zipArchiver'>;

export interface RestoreReport extends OmittedFileCounts {
  addedConcertCount: number;
  /** The concerts that the diary already had under another id. */
  duplicateCount: number;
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
      const {records, archivedStorageKeys, duplicateCount} = planRestore(
        archive.records,
        await selectAllRecords(database),
        await selectDeletedIds(database),
        Date.now(),
      );
      const attachments = getTableRecords(records, 'attachments');
      const {addedAttachments, ...omittedFileCounts} = await restoreAttachments(
        database,
        fileStorage,
        attachments,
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
      await queueFileChecks(database, attachments);
      return {
        duplicateCount,
        addedConcertCount:
          (await countStoredConcerts(database)) - previousConcertCount,
        invalidRecordCount: archive.invalidRecordCount,
        addedFileCount: addedAttachments.length,
        ...omittedFileCounts,
      };
    });
  });
}
