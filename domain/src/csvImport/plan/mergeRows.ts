import {compact, difference, uniq, uniqBy} from 'es-toolkit';
import type {ConcertInput, LineupEntryInput} from '../../concerts/concertInput';
import type {ImportMapping} from '../mapping/importMapping';
import type {ValidRow} from '../rows/parsedRow';
import {findDroppedValues} from './findDroppedValues';
import type {RowGroup} from './groupRows';

export interface MergedConcert extends Pick<RowGroup, 'rows'> {
  input: ConcertInput;
}

function findHeadlinerRows(
  rows: ValidRow[],
  headlinerRow: ImportMapping['headlinerRow'],
): ValidRow[] {
  const statedRows = rows.filter(row => row.role === 'headliner');
  if (statedRows.length > 0) return statedRows;
  const unmarkedRows = rows.filter(
    row => row.role === null && row.input.lineup[0]?.role === 'headliner',
  );
  const candidates = unmarkedRows.length > 0 ? unmarkedRows : rows;
  return headlinerRow === 'first'
    ? candidates.slice(0, 1)
    : candidates.slice(-1);
}

/** At a concert that was attended, a missed or cancelled row is an artist who was not seen. */
function getRowLineup(
  {input}: ValidRow,
  isHeadlinerRow: boolean,
  isAttended: boolean,
): LineupEntryInput[] {
  return input.lineup.map(({artist, role, wasSeen}) => ({
    artist,
    role: isHeadlinerRow ? role : 'support',
    wasSeen: wasSeen && (!isAttended || input.status === 'attended'),
  }));
}

/** Returns the headliner's price, or else the only one given. A sum would count one ticket twice. */
function choosePrice(
  headliner: ConcertInput,
  inputs: ConcertInput[],
): Pick<ConcertInput, 'priceMinorUnits' | 'currency'> | null {
  if (headliner.priceMinorUnits !== null) return headliner;
  const pricedInputs = uniqBy(
    inputs.filter(input => input.priceMinorUnits !== null),
    input => `${input.priceMinorUnits} ${input.currency}`,
  );
  return pricedInputs.length > 1 ? null : (pricedInputs[0] ?? headliner);
}

/** Makes one concert of a group's rows. A single value comes from the headliner's row, or else the first that has it, and the other rows get a warning. */
export function mergeRows(
  {rows}: RowGroup,
  headlinerRow: ImportMapping['headlinerRow'],
): MergedConcert {
  if (rows.length === 1) return {input: rows[0].input, rows};

  const headlinerRows = findHeadlinerRows(rows, headlinerRow);
  const rankedRows = [...headlinerRows, ...difference(rows, headlinerRows)];
  const inputs = rankedRows.map(row => row.input);
  const headliner = inputs[0] ?? rows[0].input;
  const findInput = (
    getValue: (input: ConcertInput) => unknown,
  ): ConcertInput => inputs.find(getValue) ?? headliner;

  const {status} = findInput(input => input.status === 'attended');
  const {startTime, endTime} = findInput(input => input.startTime);
  const price = choosePrice(headliner, inputs);
  const mergedInput: ConcertInput = {
    date: headliner.date,
    doorsTime: findInput(input => input.doorsTime).doorsTime,
    startTime,
    endTime,
    lineup: rankedRows.flatMap((row, index) =>
      getRowLineup(row, index < headlinerRows.length, status === 'attended'),
    ),
    venue: (
      inputs.find(input => input.venue.lat) ??
      findInput(input => input.venue.city)
    ).venue,
    status,
    rating: findInput(input => input.rating).rating,
    favourite: inputs.some(input => input.favourite),
    tourName: findInput(input => input.tourName).tourName,
    festivalName: findInput(input => input.festivalName).festivalName,
    seat: findInput(input => input.seat).seat,
    priceMinorUnits: price?.priceMinorUnits ?? null,
    currency: price?.currency ?? null,
    notes: uniq(compact(rows.map(row => row.input.notes))).join('\n'),
    companions: rows.flatMap(row => row.input.companions),
  };
  const addWarnings = (row: ValidRow): ValidRow => {
    const warnings = findDroppedValues(row.input, mergedInput);
    return warnings.length === 0
      ? row
      : {...row, warnings: row.warnings.concat(warnings)};
  };
  return {
    input: mergedInput,
    rows: [addWarnings(rows[0]), ...rows.slice(1).map(addWarnings)],
  };
}
