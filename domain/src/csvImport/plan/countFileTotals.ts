import {compact, uniq} from 'es-toolkit';
import {toNameKey} from '../../text/nameKey';
import {getLocalYear} from '../../time/localDates';
import type {ImportPlan} from './planImport';

interface FileTotals {
  concertCount: number;
  artistCount: number;
  firstYear: number;
}

/** Counts the file's distinct concerts, those beyond the free limit or already in the diary included. */
export function countFileTotals({rowResults}: ImportPlan): FileTotals {
  const inputs = uniq(compact(rowResults.map(result => result.concert)))
    .filter(concert => typeof concert.duplicateSource !== 'number')
    .map(concert => concert.input);
  const artistNames = uniq(
    inputs.flatMap(input => input.lineup.map(entry => entry.artist.name)),
  );
  return {
    concertCount: inputs.length,
    artistCount: uniq(artistNames.map(toNameKey)).length,
    firstYear: Math.min(...inputs.map(input => getLocalYear(input.date))),
  };
}
