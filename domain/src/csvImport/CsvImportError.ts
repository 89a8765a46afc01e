import {CodedError} from '../CodedError';
import type {RequiredField} from './mapping/importFields';

type CsvImportErrorCode =
  | 'file_too_large'
  | 'spreadsheet_file'
  | 'unreadable_file'
  | 'empty_file'
  | 'too_many_rows'
  | 'too_many_columns'
  | 'unclosed_quote'
  | 'missing_column'
  | 'ambiguous_date_order';

/** A cause that stops the import of the whole file. */
export class CsvImportError extends CodedError<CsvImportErrorCode> {
  constructor(
    code: CsvImportErrorCode,
    message: string,
    readonly details: {rowNumber?: number; field?: RequiredField} = {},
  ) {
    super(code, message);
  }
}
