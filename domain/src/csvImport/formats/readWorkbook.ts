import {millisecondsInMinute} from 'date-fns/constants';
import {unzipSync, zipSync, type Unzipped} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {MAX_UNPACKED_WORKBOOK_BYTES} from '../../limits';
import {CsvImportError} from '../CsvImportError';
import {toCsvRows, type LogSheet} from './logSheet';
import {createZipFormatError} from './unsupportedFormats';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** A cell with only a time is a date on day 0 of the 1900 or 1904 date system. */
const MAX_TIME_ONLY_YEAR = 1904;
/** Excel shows 15 digits, which hides the binary rounding of a formula's result. */
const SIGNIFICANT_DIGIT_COUNT = 15;

export function isZipFile(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** fflate inflates an entry into a buffer of its declared size, so that size bounds the memory. */
function unpackXmlEntries(bytes: Uint8Array): Unzipped {
  const entryNames: string[] = [];
  let byteCount = 0;
  const entries = unzipSync(bytes, {
    filter({name, size, originalSize}) {
      entryNames.push(name);
      if (!/^xl\/.*\.(xml|rels)$/.test(name)) return false;
      byteCount += Math.max(size, originalSize);
      if (byteCount <= MAX_UNPACKED_WORKBOOK_BYTES) return true;
      throw new CsvImportError(
        'workbook_too_large',
        `Unpacked byteCount ${byteCount} exceeds MAX_UNPACKED_WORKBOOK_BYTES ${MAX_UNPACKED_WORKBOOK_BYTES}`,
      );
    },
  });
  if (!('xl/workbook.xml' in entries)) throw createZipFormatError(entryNames);
  return entries;
}

/** The library returns a cell's wall-clock time as UTC. */
function formatDateCell(date: Date): string {
  const minuteCount = Math.round(date.getTime() / millisecondsInMinute);
  const isoText = new Date(minuteCount * millisecondsInMinute).toJSON() ?? '';
  const time = isoText.slice(11, 16);
  if (date.getUTCFullYear() <= MAX_TIME_ONLY_YEAR) return time;
  return `${isoText.slice(0, 10)} ${time === '00:00' ? '' : time}`;
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number')
    return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return String(value ?? '');
}

/** Returns the sheets of an .xlsx file that have content. */
export async function readWorkbook(bytes: Uint8Array): Promise<LogSheet[]> {
  try {
    // The library inflates an entry over 512 kB in a Worker, which Hermes lacks, so it gets uncompressed entries.
    const sheets = await readXlsxFile(
      zipSync(unpackXmlEntries(bytes), {level: 0}),
    );
    return sheets
      .map(({sheet, data}) => ({
        name: sheet,
        rows: toCsvRows(data.map(values => values.map(formatCell))),
      }))
      .filter(sheet => sheet.rows.length > 0);
  } catch (error) {
    if (error instanceof CsvImportError) throw error;
    throw new CsvImportError(
      'damaged_workbook',
      `The .xlsx file is invalid: ${error}`,
    );
  }
}
