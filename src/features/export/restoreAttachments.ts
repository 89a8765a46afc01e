import type {Database} from '@nozbe/watermelondb';
import {countBy} from 'es-toolkit';
import {MAX_ATTACHMENTS_PER_CONCERT} from '@stublight/domain/limits';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {selectAttachmentKeys} from '../../database/queries/attachmentQueries';
import type {FileStorage} from '../../platform/FileStorage';
import {getAttachmentPath} from '../../sync/attachmentPaths';

export interface OmittedFileCounts {
  /** The attachments left out because neither the archive nor the diary has their whole file. */
  missingFileCount: number;
  /** The attachments left out because their concert has `MAX_ATTACHMENTS_PER_CONCERT`. */
  excessFileCount: number;
}

/**
 * Copies the archive's files, and returns the attachments that are new to the diary,
 * queued for upload. A stored attachment gets its file too: it may never have been uploaded.
 */
export async function restoreAttachments(
  database: Database,
  fileStorage: FileStorage,
  attachments: Attachment[],
  getArchivedUri: (attachment: Attachment) => string,
): Promise<OmittedFileCounts & {addedAttachments: Attachment[]}> {
  const storedRows = await selectAttachmentKeys(database);
  const storedIds = new Set(storedRows.map(row => row.id));
  const countsByConcertId = countBy(storedRows, row => row.concertId);

  async function hasWholeFile(
    uri: string,
    {bytes}: Attachment,
  ): Promise<boolean> {
    return (
      (await fileStorage.fileExists(uri)) &&
      (await fileStorage.getByteCount(uri)) >= bytes
    );
  }

  /** Resolves with whether the archive has the whole file. */
  async function restoreFile(attachment: Attachment): Promise<boolean> {
    const archivedUri = getArchivedUri(attachment);
    const uri = fileStorage.getDocumentUri(getAttachmentPath(attachment));
    const isArchived = await hasWholeFile(archivedUri, attachment);
    if (isArchived && !(await hasWholeFile(uri, attachment)))
      await fileStorage.copyFile(archivedUri, uri);
    return isArchived;
  }

  const addedAttachments: Attachment[] = [];
  let missingFileCount = 0;
  let excessFileCount = 0;
  for (const attachment of attachments) {
    const siblingCount = countsByConcertId[attachment.concertId] ?? 0;
    if (storedIds.has(attachment.id)) {
      await restoreFile(attachment);
    } else if (siblingCount >= MAX_ATTACHMENTS_PER_CONCERT) {
      excessFileCount += 1;
    } else if (await restoreFile(attachment)) {
      addedAttachments.push({...attachment, uploadState: 'pending'});
      countsByConcertId[attachment.concertId] = siblingCount + 1;
    } else {
      missingFileCount += 1;
    }
  }
  return {addedAttachments, missingFileCount, excessFileCount};
}
