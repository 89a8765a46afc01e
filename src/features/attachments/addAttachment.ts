import {
  detectFileFormat,
  FILE_HEADER_BYTE_COUNT,
  isImage,
  type FileFormat,
} from '@stublight/domain/attachments/fileFormats';
import {THUMBNAIL_PIXELS} from '@stublight/domain/attachments/fileSchemas';
import {CodedError, rethrowAs} from '@stublight/domain/CodedError';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENTS_PER_CONCERT,
} from '@stublight/domain/limits';
import {createRandomId} from '@stublight/domain/records/recordIds';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {planCreation} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectAttachments} from '../../database/queries/attachmentQueries';
import type {FileStorage} from '../../platform/FileStorage';
import type {PickedFile} from '../../platform/PickedFile';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import type {AppThunk} from '../../store/storeTypes';
import {
  getAttachmentPath,
  type AttachmentFileKey,
} from '../../sync/attachmentPaths';
import {buildFileName} from './buildFileName';
import {deleteOrphanedFiles} from './deleteAttachmentFiles';

export function assertAttachmentSize(byteCount: number): void {
  if (byteCount > MAX_ATTACHMENT_BYTES) {
    throw new CodedError(
      'file_too_large',
      `byteCount ${byteCount} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`,
    );
  }
}

export async function validateFile(
  fileStorage: FileStorage,
  file: PickedFile,
): Promise<FileFormat> {
  assertAttachmentSize(file.byteCount);
  const format = detectFileFormat(
    await fileStorage.readBytes(file.uri, FILE_HEADER_BYTE_COUNT),
  );
  if (format === undefined)
    throw new CodedError(
      'unsupported_file_type',
      'file has no image or PDF signature',
    );
  return format;
}

async function storeFiles(
  {fileStorage, imageResizer}: PlatformAdapters,
  sourceUri: string,
  fileKey: AttachmentFileKey,
): Promise<void> {
  const originalUri = fileStorage.getDocumentUri(getAttachmentPath(fileKey));
  await fileStorage.copyFile(sourceUri, originalUri);
  if (!isImage(fileKey)) return;

  const resizedUri = await imageResizer
    .resizeToJpeg(originalUri, THUMBNAIL_PIXELS)
    .catch(rethrowAs('unreadable_image'));
  await fileStorage.copyFile(
    resizedUri,
    fileStorage.getDocumentUri(getAttachmentPath(fileKey, 'thumbnail')),
  );
  await fileStorage.deletePath(resizedUri);
}

/**
 * Copies `file` into app storage, then saves its record. Rejects with an error
 * whose `code` is worded in the `attachments` namespace.
 */
export function addAttachment(
  concertId: string,
  file: PickedFile,
  kind: Attachment['kind'],
  source?: Pick<Attachment, 'captureTime' | 'sourceBytes'>,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {database, platform}) => {
    const format = await validateFile(platform.fileStorage, file);
    const fileKey = {storageKey: createRandomId(), mime: format.mime};
    try {
      await writeChanges(database, Date.now(), async () => {
        const attachments = await selectAttachments(database, concertId);
        if (attachments.length >= MAX_ATTACHMENTS_PER_CONCERT) {
          throw new CodedError(
            'attachment_limit_exceeded',
            `concertId ${concertId} has MAX_ATTACHMENTS_PER_CONCERT ${MAX_ATTACHMENTS_PER_CONCERT} attachments`,
          );
        }
        await storeFiles(platform, file.uri, fileKey);
        return [
          planCreation('attachments', createRandomId(), {
            ...fileKey,
            ...source,
            concertId,
            kind,
            fileName: buildFileName(file.fileName, format.extension),
            bytes: file.byteCount,
            uploadState: 'pending',
          }),
        ];
      });
    } catch (error) {
      await deleteOrphanedFiles(database, platform.fileStorage);
      throw error instanceof CodedError
        ? error
        : new CodedError('storage_failed', String(error));
    }
  };
}
