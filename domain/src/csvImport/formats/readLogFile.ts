import {decodeCsv} from '../table/decodeCsv';
import {assertSizeLimit, type LogSheet} from './logSheet';
import {parseLogText} from './parseLogText';
import {isZipFile, readWorkbook} from './readWorkbook';
import {assertSupportedSignature} from './unsupportedFormats';

/** Returns the sheets of a workbook, or the one sheet of any other format. The content decides the format. */
export async function readLogFile(
  bytes: Uint8Array,
  locale?: string,
): Promise<LogSheet[]> {
  assertSupportedSignature(bytes);
  assertSizeLimit(bytes.length);
  return isZipFile(bytes)
    ? readWorkbook(bytes)
    : [parseLogText(decodeCsv(bytes, locale))];
}
