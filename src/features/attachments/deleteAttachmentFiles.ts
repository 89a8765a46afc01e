// PLACEHOLDER
import type {FileStorage} from '../../platform/FileStorage';

export async function deleteAttachmentFiles(
  _fileStorage: FileStorage,
): Promise<void> {}
