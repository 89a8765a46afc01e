import {parseCurrency, type Price} from '../../money/parsePrice';
import type {ConcertStatus, LineupRole} from '../../records/recordTypes';
import type {ImportMapping} from '../mapping/importMapping';
import {parseFlag} from '../values/parseFlag';
import type {RowContext} from './rowContext';
import type {RowReader} from './RowReader';

export function readRole(
  reader: RowReader,
  {parseRole}: RowContext,
): LineupRole | null {
  if (!reader.hasColumn('supportFlag'))
    return reader.parseOptional('role', parseRole);
  return reader.parseOptional('supportFlag', parseFlag) ? 'support' : null;
}

export function readStatus(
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

export function readRating(
  reader: RowReader,
  {parseRating}: RowContext,
  status: ConcertStatus,
): number {
  const rating = reader.parseOptional('rating', parseRating) ?? 0;
  if (rating === 0 || status === 'attended') return rating;
  reader.warnings.push({code: 'unattended_rating'});
  return 0;
}

export function readPrice(
  reader: RowReader,
  {mapping, getPriceParser}: RowContext,
): Price | null {
  const currency = reader.parseOptional('currency', text =>
    parseCurrency(text.toUpperCase(), mapping.currency),
  );
  return reader.parseOptional(
    'price',
    getPriceParser(currency ?? mapping.currency),
  );
}

/** Section, row and seat columns give "Section 102, Row F, Seat 12". */
export function readSeat(reader: RowReader): string | null {
  const seat = reader.joinTexts('seat', ', ', (cell, header) =>
    `${header} ${cell}`.trim(),
  );
  return reader.limitName('seat', seat) || null;
}
