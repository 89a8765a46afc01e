import {compact, difference, uniq, uniqBy} from 'es-toolkit';
import type {
  ConcertInput,
  LineupEntryInput,
  VenueInput,
} from '../../concerts/concertInput';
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
  input: ConcertInput,
  isHeadlinerRow: boolean,
  isAttended: boolean,
): LineupEntryInput[] {
  return input.lineup.map(({artist, role, wasSeen}) => ({
    artist,
    role: isHeadlinerRow ? role : 'support',
    wasSeen: wasSeen && (!isAttended || input.status === 'attended'),
  }));
}

/** Returns the first venue with coordinates, or else with a city. */
function chooseVenue(inputs: ConcertInput[]): VenueInput | undefined {
  const input =
    inputs.find(({venue}) => venue.lat) ?? inputs.find(({venue}) => venue.city);
  return input?.venue;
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

/** Gives `concert` each single value that it lacks and `input` has. */
function fillMissingValues(concert: ConcertInput, input: ConcertInput): void {
  if (concert.startTime === null) {
    concert.startTime = input.startTime;
    concert.endTime = input.endTime;
  }
  concert.doorsTime ??= input.doorsTime;
  concert.rating ||= input.rating;
  concert.favourite ||= input.favourite;
  concert.tourName ??= input.tourName;
  concert.festivalName ??= input.festivalName;
  concert.seat ??= input.seat;
}

/** Makes one concert of a group's rows. A single value comes from the headliner's row, or else the first that has it, and the other rows get a warning. */
export function mergeRows(
  {rows}: RowGroup,
  headlinerRow: ImportMapping['headlinerRow'],
): MergedConcert {
  if (rows.length === 1) return {input: rows[0].input, rows};

  const headlinerRows = findHeadlinerRows(rows, headlinerRow);
  const inputs = headlinerRows
    .concat(difference(rows, headlinerRows))
    .map(row => row.input);
  const headliner = inputs[0] ?? rows[0].input;
  const isAttended = inputs.some(input => input.status === 'attended');
  const price = choosePrice(headliner, inputs);
  const mergedInput: ConcertInput = {
    ...headliner,
    lineup: inputs.flatMap((input, index) =>
      getRowLineup(input, index < headlinerRows.length, isAttended),
    ),
    status: isAttended ? 'attended' : headliner.status,
    venue: chooseVenue(inputs) ?? headliner.venue,
    priceMinorUnits: price?.priceMinorUnits ?? null,
    currency: price?.currency ?? null,
    notes: uniq(compact(rows.map(row => row.input.notes))).join('\n'),
    companions: rows.flatMap(row => row.input.companions),
  };
  inputs.forEach(input => fillMissingValues(mergedInput, input));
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
