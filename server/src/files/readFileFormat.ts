import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import {
  detectFileFormat,
  FILE_HEADER_BYTE_COUNT,
  type FileFormat,
} from '@stublight/domain/attachments/fileFormats';
import {HttpError} from '../http/HttpError';

/** Throws 415 unless the file is an image or a PDF by its bytes. */
export async function readFileFormat(filePath: string): Promise<FileFormat> {
  const format = detectFileFormat(
    await buffer(createReadStream(filePath, {end: FILE_HEADER_BYTE_COUNT - 1})),
  );
  if (format === undefined)
    throw new HttpError(
      415,
      'unsupported_file_type',
      'The file has no image or PDF signature',
    );
  return format;
}
