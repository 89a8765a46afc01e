import type {ConcertInput} from '../../concerts/concertInput';
import type {LineupRole} from '../../records/recordTypes';
import type {ImportField, RequiredField} from '../mapping/importFields';

export type RowErrorReason =
  | 'missing_artist'
  | 'missing_venue'
  | 'missing_date'
  | 'invalid_date'
  | 'date_out_of_range'
  | 'name_too_long';

/** A fault in a required value, which keeps the row out until it is fixed. */
export interface RowError {
  reason: RowErrorReason;
  field: RequiredField;
}

/** A non-fatal parse error: the row is still imported. */
export interface RowWarning {
  code:
    | 'unreadable'
    | 'truncated'
    | 'extra_cells'
    | 'missing_headliner'
    | 'unattended_rating'
    | 'festival_without_lineup'
    | 'unknown_timezone'
    | 'guessed_mapping'
    | 'dropped_value';
  field?: ImportField;
  value?: string;
}

/** The text that the user typed in place of a row's required values. */
export type RowFix = Partial<Record<RequiredField, string>>;

export interface ValidRow {
  rowNumber: number;
  input: ConcertInput;
  /** The artists that the row is about, without those that only a headliner column names. */
  artistNames: string[];
  /** What a role column or a note says of the row's artist. */
  role: LineupRole | null;
  /** True if the row is marked as a festival's, and names none. */
  isUnnamedFestival: boolean;
  warnings: RowWarning[];
}

export interface InvalidRow {
  rowNumber: number;
  input: null;
  errors: RowError[];
  /** The row's artists, venue and date as text, as far as it has them. */
  texts: Record<RequiredField, string>;
}

export type ParsedRow = ValidRow | InvalidRow;
