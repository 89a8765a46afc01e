import type {ConcertInput} from '../../concerts/concertInput';
import {hasKnownDay, parsePartialDate} from '../../concerts/concertSchedule';
import {parseCurrency, parsePrice} from '../../money/parsePrice';
import type {ConcertStatus} from '../../records/recordTypes';
import {parseTimes} from '../../time/parseTimes';
import type {ParsedDate} from '../dates/parseDate';
import type {ImportMapping} from '../mapping/importMapping';
import {parseRating} from '../values/parseRating';
import type {RowReader} from './RowReader';

function readTimeText(
  reader: RowReader,
  field: 'startTime' | 'endTime',
): string | null {
  return reader.parseOptional(field, text => (parseTimes(text) ? text : null));
}

export function readTimes(
  reader: RowReader,
  {date, times}: ParsedDate,
): Pick<ConcertInput, 'startTime' | 'endTime'> {
  const startText = readTimeText(reader, 'startTime') ?? times.join(', ');
  const endText = readTimeText(reader, 'endTime') ?? '';
  if (startText === '' || !hasKnownDay(parsePartialDate(date)))
    return {startTime: null, endTime: null};
  const [startTime = null, ...endTimes] = parseTimes(startText, endText) ?? [];
  return {startTime, endTime: endTimes.at(-1) ?? null};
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
  {ratingScale}: ImportMapping,
  status: ConcertStatus,
): number {
  const rating =
    reader.parseOptional('rating', text => parseRating(text, ratingScale)) ?? 0;
  if (rating === 0 || status === 'attended') return rating;
  reader.warnings.push({code: 'unattended_rating'});
  return 0;
}

export function readPrice(
  reader: RowReader,
  mapping: ImportMapping,
): ReturnType<typeof parsePrice> {
  const currency = reader.parseOptional('currency', text =>
    parseCurrency(text.toUpperCase(), mapping.currency),
  );
  return reader.parseOptional('price', text =>
    parsePrice(text, currency ?? mapping.currency),
  );
}

/** Section, row and seat columns give "Section 102, Row F, Seat 12". */
export function readSeat(reader: RowReader): string | null {
  const seat = reader.joinTexts('seat', ', ', (cell, header) =>
    `${header} ${cell}`.trim(),
  );
  return reader.limitName('seat', seat) || null;
}

interface TitleSources {
  flaggedFestivalName: string;
  firstArtistName: string;
  isDateRange: boolean;
}

/** An event name is the festival's if it says so or spans days, and otherwise the tour's, unless it only repeats the lineup. */
export function readTitles(
  reader: RowReader,
  {flaggedFestivalName, firstArtistName, isDateRange}: TitleSources,
): Pick<ConcertInput, 'tourName' | 'festivalName'> {
  const eventName = reader.getText('eventName');
  const isFestival = isDateRange || /festival|fest\b|open air/i.test(eventName);
  const isTour =
    !isFestival &&
    (!eventName.toLowerCase().includes(firstArtistName.toLowerCase()) ||
      /\btour\b/i.test(eventName));
  const festivalName =
    reader.getText('festival') ||
    flaggedFestivalName ||
    (isFestival ? eventName : '');
  const tourName = reader.getText('tour') || (isTour ? eventName : '');
  return {
    festivalName: reader.limitName('festival', festivalName) || null,
    tourName: reader.limitName('tour', tourName) || null,
  };
}
