import {detectBookingFormat} from '@stublight/domain/assistant/ticketFormats';
import {
  detectFileFormat,
  FILE_HEADER_BYTE_COUNT,
} from '@stublight/domain/attachments/fileFormats';
import {MAX_ATTACHMENT_BYTES} from '@stublight/domain/limits';
import type {FileStorage} from '../../platform/FileStorage';
import type {PickedFile} from '../../platform/PickedFile';
import type {TicketFile} from '../../routes';

/** Workbooks and diary archives are ZIP files, as passes are. */
const OTHER_ARCHIVE_PATTERN = /\.(xlsx|ods|zip)$/i;

export async function identifyTicketFile(
  fileStorage: FileStorage,
  file: PickedFile,
): Promise<TicketFile> {
  if (OTHER_ARCHIVE_PATTERN.test(file.fileName))
    return {...file, format: 'other'};
  const header = await fileStorage.readBytes(file.uri, FILE_HEADER_BYTE_COUNT);
  const fallbackFormat = detectFileFormat(header) ? 'image' : 'other';
  return {...file, format: detectBookingFormat(header) ?? fallbackFormat};
}

/** An email or a pass is attached as the files that the server makes of it. */
export function isAttachable({format, byteCount}: TicketFile): boolean {
  return (
    (format === 'image' || format === 'pdf') &&
    byteCount <= MAX_ATTACHMENT_BYTES
  );
}
