import {uniq, without} from 'es-toolkit';
import {ARTIST_FIELDS} from '../mapping/importFields';
import type {ColumnMapping} from '../mapping/importMapping';
import {getColumnValues, type CsvTable} from '../table/readCsvTable';
import {countValues} from '../values/countValues';
import {createNameEvidence} from './nameEvidence';
import {createNameSplitter} from './splitNames';

interface FileNames {
  /** Each name once for every distinct cell that has it. */
  artistNames: string[];
  wholeNames: string[];
}

function listAdjacentPairs(text: string): string[] {
  const parts = text.split(', ');
  return parts.slice(1).map((part, index) => `${parts[index]}, ${part}`);
}

/** Returns each text "A, B" that other texts have too, while neither A nor B occurs without the other. */
function findInseparablePairs(
  texts: string[],
  artistNames: string[],
): string[] {
  const pairCounts = new Map(countValues(texts.flatMap(listAdjacentPairs)));
  return texts.filter(text => {
    const pairCount = pairCounts.get(text) ?? 0;
    const isOnlyInPair = (part: string): boolean =>
      artistNames.filter(name => name === part).length <= pairCount;
    return pairCount > 1 && text.split(', ').every(isOnlyInPair);
  });
}

/** Returns the artists that a file's separators give, and the names with a comma that the file shows to be whole. */
export function collectFileNames(
  table: CsvTable,
  columns: ColumnMapping[],
): FileNames {
  const {isWholeName} = createNameEvidence([], []);
  const artistColumns = columns.flatMap(({field, separators}, index) =>
    field && ARTIST_FIELDS.includes(field)
      ? {separators, cells: uniq(getColumnValues(table, index))}
      : [],
  );
  const artistNames = artistColumns.flatMap(({separators, cells}) =>
    cells.flatMap(createNameSplitter(separators, isWholeName)),
  );
  const commaTexts = artistColumns.flatMap(({separators, cells}) =>
    cells
      .filter(cell => cell.includes(','))
      .flatMap(createNameSplitter(without(separators, 'comma'), isWholeName))
      .filter(text => text.includes(',')),
  );
  return {
    artistNames,
    wholeNames: findInseparablePairs(commaTexts, artistNames),
  };
}
