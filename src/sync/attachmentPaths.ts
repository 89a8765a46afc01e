import {getFileExtension} from '@stublight/domain/attachments/fileFormats';
import type {FileVariant} from '@stublight/domain/attachments/fileSchemas';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import type {FileCheck} from '../database/replication/rescuePurgedConcerts';
import type {FileStorage} from '../platform/FileStorage';

export const ATTACHMENTS_DIRECTORY = 'attachments';

export type AttachmentFileKey = Pick<Attachment, 'storageKey' | 'mime'>;

/**
 * Returns a path for `FileStorage.getDocumentUri`. Write a new file there in the
 * same database writer that stores its record, or `deleteOrphanedFiles` can remove it.
 */
export function getAttachmentPath(
  {storageKey, mime}: AttachmentFileKey,
  variant: FileVariant = 'original',
): string {
  const suffix =
    variant === 'thumbnail' ? 'thumbnail.jpg' : getFileExtension(mime);
  return `${ATTACHMENTS_DIRECTORY}/${storageKey}.${suffix}`;
}

export function createFileCheck(fileStorage: FileStorage): FileCheck {
  return attachment =>
    fileStorage.fileExists(
      fileStorage.getDocumentUri(getAttachmentPath(attachment)),
    );
}

export function parseStorageKey(fileName: string): string {
  return fileName.replace(/\..*/, '');
}
