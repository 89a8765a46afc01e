import {CsvImportError, type UnsupportedFormat} from '../CsvImportError';

const SIGNATURE_BYTE_COUNT = 64;

/** The patterns match the file's first bytes as Latin-1 text. */
const SIGNATURE_PATTERNS: [UnsupportedFormat, RegExp][] = [
  ['xls', /^\xd0\xcf.\xe0/],
  ['pdf', /^%PDF-/],
  ['rtf', /^\{\\rtf/],
  ['image', /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|.{4}ftyphei|RIFF.{4}WEBP)/s],
  ['sqlite', /^SQLite format 3/],
  ['ics', /^\W*BEGIN:VCALENDAR/],
  ['html', /^\W*<(!doctype html|html|table)\b/i],
  ['xml', /^\W*<\?xml/],
];

const ZIP_ENTRY_PATTERNS: [UnsupportedFormat, RegExp][] = [
  ['ods', /^content\.xml$/],
  ['numbers', /\.iwa$/],
  ['docx', /^word\//],
  ['stublightArchive', /^diary\.json$/],
];

const SPREADSHEET_FORMATS: UnsupportedFormat[] = ['xls', 'ods', 'numbers'];

function createFormatError(format: UnsupportedFormat): CsvImportError {
  return new CsvImportError(
    SPREADSHEET_FORMATS.includes(format)
      ? 'spreadsheet_file'
      : 'unreadable_file',
    `The file's format is ${format}: save it as .xlsx, CSV, JSON or plain text`,
    {format},
  );
}

export function assertSupportedSignature(bytes: Uint8Array): void {
  const signature = String.fromCharCode(
    ...bytes.subarray(0, SIGNATURE_BYTE_COUNT),
  );
  const [format] =
    SIGNATURE_PATTERNS.find(([, pattern]) => pattern.test(signature)) ?? [];
  if (format) throw createFormatError(format);
}

/** Returns the error for a zip file that is no .xlsx workbook. */
export function createZipFormatError(entryNames: string[]): CsvImportError {
  const [format = 'zip'] =
    ZIP_ENTRY_PATTERNS.find(([, pattern]) =>
      entryNames.some(name => pattern.test(name)),
    ) ?? [];
  return createFormatError(format);
}
