import {minBy, sortBy} from 'es-toolkit';
import {isFullDate} from '../../concerts/concertSchedule';
import {groupByKey} from '../../groupByKey';
import {countMinutesApart} from '../../time/parseTimes';
import type {ValidRow} from '../rows/parsedRow';
import type {NameKeyGetter} from '../rows/rowContext';
import {areSeparateStartTimes} from './diaryIndex';

/** The rows of one concert. */
export interface RowGroup {
  rows: [ValidRow, ...ValidRow[]];
  /** The first row of an earlier group that already has this group's first artists. */
  repeatedRowNumber: number | null;
}

export function toSingleRowGroup(row: ValidRow): RowGroup {
  return {rows: [row], repeatedRowNumber: null};
}

/** No lineup has a longer gap between two sets. */
const MAX_SET_GAP_MINUTES = 300;

/**
 * Returns the rows of each date, venue and city. A row without a city takes the
 * first that the file gives for that date and venue.
 */
function groupByDateAndVenue(
  rows: ValidRow[],
  getNameKey: NameKeyGetter,
): ValidRow[][] {
  const firstCities = new Map<string, string>();
  function getKey({rowNumber, input}: ValidRow): string {
    const {date, venue, festivalName} = input;
    if (festivalName === null && !isFullDate(date)) return String(rowNumber);
    const key = `${date}\n${getNameKey(venue.name)}`;
    const city = getNameKey(venue.city ?? '');
    if (city === '') return key;
    if (!firstCities.has(key)) firstCities.set(key, city);
    return firstCities.get(key) === city ? key : `${key}\n${city}`;
  }
  return groupByKey(rows, getKey);
}

/** One price on every set is one ticket, and so is a price beside a support act's 0. */
function isOtherTicket(
  {input}: ValidRow,
  {input: previous}: ValidRow,
): boolean {
  const gapMinutes =
    countMinutesApart(input.startTime, previous.startTime) ?? 0;
  const prices = [input.priceMinorUnits, previous.priceMinorUnits];
  const hasOwnPrice = prices[0] !== prices[1] && !prices.includes(0);
  return hasOwnPrice
    ? gapMinutes > 0
    : gapMinutes > MAX_SET_GAP_MINUTES && input.festivalName === null;
}

/** Separates the rows that have their own start time and price. Any other row joins the nearest in time, or else the one above it. */
function splitByTicket(rows: ValidRow[]): ValidRow[][] {
  const pricedRows = rows.filter(
    ({input}) => input.startTime !== null && input.priceMinorUnits !== null,
  );
  if (pricedRows.length < 2) return [rows];

  const tickets: ValidRow[][] = [];
  const ticketsByRow = new Map<ValidRow | undefined, ValidRow[] | undefined>();
  sortBy(pricedRows, [row => row.input.startTime]).forEach(
    (row, index, sortedRows) => {
      const previousRow = sortedRows[index - 1];
      if (!previousRow || isOtherTicket(row, previousRow)) tickets.push([]);
      ticketsByRow.set(row, tickets.at(-1));
    },
  );
  let pricedRowAbove = pricedRows[0];
  for (const row of rows) {
    const {startTime} = row.input;
    if (ticketsByRow.has(row)) pricedRowAbove = row;
    const pricedRow =
      startTime === null || ticketsByRow.has(row)
        ? pricedRowAbove
        : minBy(
            pricedRows,
            ({input}) => countMinutesApart(startTime, input.startTime) ?? 0,
          );
    ticketsByRow.get(pricedRow)?.push(row);
  }
  return tickets;
}

/**
 * A row that adds no artist to a group goes to the next one, so an early and a late
 * concert each get their whole lineup. An artist can play twice at a festival, or in two roles.
 */
function splitRepeatedLineups(
  rows: ValidRow[],
  getNameKey: NameKeyGetter,
): RowGroup[] {
  if (rows.length === 1 && rows[0]) return [toSingleRowGroup(rows[0])];
  const groups: RowGroup[] = [];
  const groupCountsByArtist = new Map<string, number>();
  const getGroupCount = (key: string): number =>
    groupCountsByArtist.get(key) ?? 0;
  for (const row of rows) {
    const keys =
      row.input.festivalName === null && !row.isUnnamedFestival
        ? row.artistNames.map(name => `${row.role} ${getNameKey(name)}`)
        : [];
    const groupIndex = keys.reduce(
      (index, key) => Math.min(index, getGroupCount(key)),
      keys.length > 0 ? groups.length : 0,
    );
    for (const key of keys)
      groupCountsByArtist.set(
        key,
        Math.max(getGroupCount(key), groupIndex + 1),
      );
    if (groupIndex < groups.length) {
      groups[groupIndex]?.rows.push(row);
      continue;
    }

    const firstRow = groups[0]?.rows[0];
    const isRepeat =
      firstRow &&
      !areSeparateStartTimes(firstRow.input.startTime, row.input.startTime);
    groups.push({
      rows: [row],
      repeatedRowNumber: isRepeat ? firstRow.rowNumber : null,
    });
  }
  return groups;
}

/** Groups the rows of each concert, in the order of their first rows. */
export function groupRows(
  rows: ValidRow[],
  getNameKey: NameKeyGetter,
): RowGroup[] {
  return groupByDateAndVenue(rows, getNameKey)
    .flatMap(splitByTicket)
    .flatMap(ticketRows => splitRepeatedLineups(ticketRows, getNameKey))
    .sort((left, right) => left.rows[0].rowNumber - right.rows[0].rowNumber);
}
