import {parseLogText} from '@stublight/domain/csvImport/formats/parseLogText';
import {suggestMapping} from '@stublight/domain/csvImport/mapping/suggestMapping';
import {buildFileConcerts} from '@stublight/domain/csvImport/plan/buildFileConcerts';
import {EMPTY_DIARY_INDEX} from '@stublight/domain/csvImport/plan/diaryIndex';
import {planImport} from '@stublight/domain/csvImport/plan/planImport';
import {readCsvTable} from '@stublight/domain/csvImport/table/readCsvTable';
import {describeImportPlan} from '../../scripts/inspect/describeImportPlan';

export function readTextTable(text) {
  return readCsvTable(parseLogText(text));
}

/** Returns `{concerts, skippedRows, warnings}` for a file of `lines`, on 1 June 2026. */
export function planCsv(
  lines,
  {editMapping, diary, fixesByRowNumber, ...planOptions} = {},
) {
  const table = readTextTable(lines.join('\n'));
  const mapping = suggestMapping(table, 'GBP');
  editMapping?.(mapping);
  const contents = buildFileConcerts(table, mapping, {
    today: '2026-06-01',
    diary: {...EMPTY_DIARY_INDEX, ...diary},
    fixesByRowNumber,
  });
  return describeImportPlan(
    planImport(table, contents, {isPremium: true, ...planOptions}),
  );
}

/** Returns the lines of a file with `rowCount` distinct concerts. */
export function buildCsvLines(rowCount) {
  return [
    'Date,Artist,Venue',
    ...Array.from(
      {length: rowCount},
      (_, index) => `2019-03-04,Band ${index + 1},Room ${index + 1}`,
    ),
  ];
}
