import type {ConcertInput} from '../../concerts/concertInput';
import {parseCurrency, parsePrice, type Price} from '../../money/parsePrice';
import type {ConcertStatus} from '../../records/recordTypes';
import type {ImportField} from '../mapping/importFields';
import type {ImportMapping} from '../mapping/importMapping';
import {parseFlag} from '../values/parseFlag';
import {parseRating} from '../values/parseRating';
import type {RowReader} from './RowReader';

export const DETAIL_FIELDS = [
  'status',
  'rating',
  'favourite',
  'seat',
  'companions',
] as const satisfies ImportField[];

export const PRICE_FIELDS: ImportField[] = ['price', 'currency'];

export type RowDetails = Pick<ConcertInput, (typeof DETAIL_FIELDS)[number]>;

function readStatus(
  reader: RowReader,
  {statusesByValue}: ImportMapping,
  isFuture: boolean,
): ConcertStatus {
  const text = reader.getText('status');
  const status = reader.hasColumn('status') ? statusesByValue.get(text) : null;
  if (text !== '' && !status)
    reader.warnings.push({code: 'unreadable', field: 'status', value: text});
  const statedStatus = status ?? 'attended';
  return isFuture && statedStatus !== 'cancelled' ? 'upcoming' : statedStatus;
}

function readRating(
  reader: RowReader,
  {ratingScale}: ImportMapping,
  status: ConcertStatus,
): number {
  const rating =
    reader.parseOptional('rating', text => parseRating(text, ratingScale)) ?? 0;
  if (rating === 0 || status === 'attended') return rating;
  reader.warnings.push({code: 'unattended_rating'});
  return 0;
}

/** Section, row and seat columns give "Section 102, Row F, Seat 12". */
function readSeat(reader: RowReader): string | null {
  const seat = reader.joinTexts('seat', ', ', (cell, header) =>
    `${header} ${cell}`.trim(),
  );
  return reader.limitName('seat', seat) || null;
}

export function readDetails(
  reader: RowReader,
  mapping: ImportMapping,
  isFuture: boolean,
): RowDetails {
  const status = readStatus(reader, mapping, isFuture);
  return {
    status,
    rating: readRating(reader, mapping, status),
    favourite: reader.parseOptional('favourite', parseFlag) ?? false,
    seat: readSeat(reader),
    companions: reader
      .getNames('companions')
      .map(name => reader.limitName('companions', name)),
  };
}

export function readPrice(
  reader: RowReader,
  defaultCurrency: string,
): Price | null {
  const currency = reader.parseOptional('currency', text =>
    parseCurrency(text.toUpperCase(), defaultCurrency),
  );
  return reader.parseOptional('price', text =>
    parsePrice(text, currency ?? defaultCurrency),
  );
}
