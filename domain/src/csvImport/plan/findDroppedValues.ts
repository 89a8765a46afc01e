import type {ConcertInput} from '../../concerts/concertInput';
import {formatDecimalAmount} from '../../money/minorUnits';
import type {ImportField} from '../mapping/importFields';
import type {RowWarning} from '../rows/parsedRow';

/** The values of which a concert has only one. */
const SINGLE_VALUES = [
  {key: 'doorsTime', field: 'doorsTime'},
  {key: 'startTime', field: 'startTime'},
  {key: 'endTime', field: 'endTime'},
  {key: 'rating', field: 'rating'},
  {key: 'priceMinorUnits', field: 'price'},
  {key: 'seat', field: 'seat'},
  {key: 'tourName', field: 'tour'},
  {key: 'festivalName', field: 'festival'},
] as const satisfies {key: keyof ConcertInput; field: ImportField}[];

function formatPrice({priceMinorUnits, currency}: ConcertInput): string {
  return `${formatDecimalAmount(priceMinorUnits ?? 0, currency ?? '')} ${currency}`;
}

/** Returns a warning for each value of a row that its merged concert does not have. */
export function findDroppedValues(
  rowInput: ConcertInput,
  concertInput: ConcertInput,
): RowWarning[] {
  return SINGLE_VALUES.filter(
    ({key}) => rowInput[key] && rowInput[key] !== concertInput[key],
  ).map(({key, field}) => ({
    code: 'dropped_value',
    field,
    value: field === 'price' ? formatPrice(rowInput) : String(rowInput[key]),
  }));
}
