import {CodedError} from '../CodedError';
import type {RequiredField} from './mapping/importFields';

type CsvImportErrorCode =
  | 'file_too_large'
  | 'workbook_too_large'
  | 'spreadsheet_file'
  | 'unreadable_file'
  | 'damaged_workbook'
  | 'invalid_json'
  | 'empty_file'
  | 'too_many_rows'
  | 'too_many_columns'
  | 'unclosed_quote'
  | 'missing_column'
  | 'ambiguous_date_order';

/** The formats that the importer recognizes and cannot read. */
export type UnsupportedFormat =
  | 'xls'
  | 'ods'
  | 'numbers'
  | 'docx'
  | 'rtf'
  | 'pdf'
  | 'html'
  | 'xml'
  | 'ics'
  | 'sqlite'
  | 'image'
  | 'zip'
  | 'stublightArchive';

/** A cause that stops the import of the whole file. */
export class CsvImportError extends CodedError<CsvImportErrorCode> {
  constructor(
    code: CsvImportErrorCode,
    message: string,
    readonly details: {
      rowNumber?: number;
      field?: RequiredField;
      format?: UnsupportedFormat;
    } = {},
  ) {
    super(code, message);
  }
}
