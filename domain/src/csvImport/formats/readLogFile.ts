import {MAX_IMPORT_BYTES} from '../../limits';
import {CsvImportError} from '../CsvImportError';
import {decodeCsv} from '../table/decodeCsv';
import type {LogSheet} from './logSheet';
import {parseLogText} from './parseLogText';
import {isZipFile, readWorkbook} from './readWorkbook';
import {assertSupportedSignature} from './unsupportedFormats';

/** Returns the sheets of a workbook, or the one sheet of any other format. The content decides the format. */
export async function readLogFile(
  bytes: Uint8Array,
  locale?: string,
): Promise<LogSheet[]> {
  assertSupportedSignature(bytes);
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw new CsvImportError(
      'file_too_large',
      `The file exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}: split it`,
    );
  }
  return isZipFile(bytes)
    ? readWorkbook(bytes)
    : [parseLogText(decodeCsv(bytes, locale))];
}
