import type {Database} from '@nozbe/watermelondb';
import {selectAttachmentKeys} from '../../database/queries/attachmentQueries';
import type {FileStorage} from '../../platform/FileStorage';
import {
  ATTACHMENTS_DIRECTORY,
  parseStorageKey,
} from '../../sync/attachmentPaths';

export function deleteAttachmentFiles(fileStorage: FileStorage): Promise<void> {
  return fileStorage.deletePath(
    fileStorage.getDocumentUri(ATTACHMENTS_DIRECTORY),
  );
}

/**
 * Deletes the files of deleted attachments and purged concerts. A reader waits
 * for the active writer, so it never sees a new file without its record.
 */
export async function deleteOrphanedFiles(
  database: Database,
  fileStorage: FileStorage,
): Promise<void> {
  const fileNames = await fileStorage.listFileNames(
    fileStorage.getDocumentUri(ATTACHMENTS_DIRECTORY),
  );
  await database.read(async () => {
    const rows = await selectAttachmentKeys(database);
    const referencedKeys = new Set(rows.map(row => row.storageKey));
    for (const fileName of fileNames) {
      if (referencedKeys.has(parseStorageKey(fileName))) continue;
      await fileStorage.deletePath(
        fileStorage.getDocumentUri(`${ATTACHMENTS_DIRECTORY}/${fileName}`),
      );
    }
  });
}
