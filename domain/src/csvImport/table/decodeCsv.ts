import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {detect} from 'chardet';
import {MAX_IMPORT_BYTES} from '../../limits';
import {CsvImportError} from '../CsvImportError';

const SPREADSHEET_SIGNATURES = [
  // ZIP: .xlsx, .ods and .numbers
  [0x50, 0x4b, 0x03, 0x04],
  // Compound File Binary: .xls
  [0xd0, 0xcf, 0x11, 0xe0],
];

const SAMPLE_RADIUS_BYTES = 8 * 1024;

/** chardet takes about 10 ms a kilobyte without a JIT, so it gets only the bytes around the first non-ASCII one. */
function getSample(bytes: Uint8Array): Uint8Array {
  const index = bytes.findIndex(byte => byte > 0x7f);
  return bytes.subarray(
    Math.max(0, index - SAMPLE_RADIUS_BYTES),
    index + SAMPLE_RADIUS_BYTES,
  );
}

export function decodeCsv(bytes: Uint8Array): string {
  const isSpreadsheet = SPREADSHEET_SIGNATURES.some(signature =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isSpreadsheet) {
    throw new CsvImportError(
      'spreadsheet_file',
      'The file is a spreadsheet workbook: save it as CSV',
    );
  }
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw new CsvImportError(
      'file_too_large',
      `The file exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}: split it`,
    );
  }
  try {
    return new TextDecoder(detect(getSample(bytes)) ?? undefined).decode(bytes);
  } catch (error) {
    throw new CsvImportError('unreadable_file', `${error}: save it as UTF-8`);
  }
}
