import type {ConcertInput} from '../../concerts/concertInput';
import {hasKnownDay, parsePartialDate} from '../../concerts/concertSchedule';
import type {ConcertStatus} from '../../records/recordTypes';
import {isBareEveningTime, toEveningTimes} from '../dates/eveningTimes';
import type {ParsedDate} from '../dates/parseDate';
import {parseTimes} from '../dates/parseTimes';
import type {ImportMapping} from '../mapping/importMapping';
import {parseCurrency, parsePrice} from '../values/parsePrice';
import {parseRating} from '../values/parseRating';
import type {RowReader} from './RowReader';

export function readTimes(
  reader: RowReader,
  {date, times}: ParsedDate,
): Pick<ConcertInput, 'startTime' | 'endTime'> {
  const startTimes = reader.parseOptional('startTime', parseTimes) ?? times;
  const endTime =
    reader.parseOptional('endTime', parseTimes)?.[0] ?? startTimes[1] ?? null;
  const startTime = hasKnownDay(parsePartialDate(date))
    ? (startTimes[0] ?? null)
    : null;
  if (startTime === null) return {startTime, endTime: null};
  return isBareEveningTime(reader.getText('startTime'))
    ? toEveningTimes(startTime, endTime)
    : {startTime, endTime};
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
    parseCurrency(text, mapping.currency),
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

/** An event name is the festival's if it says so or spans days, and otherwise the tour's, unless it only repeats the bill. */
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
