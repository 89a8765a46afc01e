import {xor} from 'es-toolkit';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DEFAULT_DATE_ORDER} from '@stublight/domain/csvImport/dates/resolveDate';
import type {
  ImportPlan,
  RowResult,
} from '@stublight/domain/csvImport/plan/planImport';
import type {
  InvalidRow,
  RowFix,
} from '@stublight/domain/csvImport/rows/parsedRow';
import {Notice} from '../../../components/feedback/Notice';
import {Button} from '../../../components/primitives/Button';
import {useSheet} from '../../../components/sheets/useSheet';
import {applyRowFix, setDuplicatesKept} from '../draftEdits';
import type {DraftProps} from '../importDraft';
import {filterRowResults, isDuplicateRow, type RowFilter} from '../rowFilters';
import {FixSheet} from './FixSheet';
import {PlanSummary} from './PlanSummary';
import {RowList} from './RowList';
import {RowResultCard, type RowAction} from './RowResultCard';
import {StepScreen} from './StepScreen';

export interface PlanReviewProps extends DraftProps {
  plan: ImportPlan;
  hasFailed: boolean;
  onBack: () => void;
  onImport: (plan: ImportPlan) => void;
}

export function PlanReview({
  draft,
  onDraftChange,
  plan,
  hasFailed,
  onBack,
  onImport,
}: PlanReviewProps): ReactElement {
  const {t} = useTranslation('csvImport', {keyPrefix: 'preview'});
  const resultsByFilter = useMemo(
    () => filterRowResults(plan.rowResults),
    [plan],
  );
  const [chosenFilter, setChosenFilter] = useState<RowFilter>('first');
  const [selectedRowNumbers, setSelectedRowNumbers] = useState<number[]>([]);
  const [editedRows, setEditedRows] = useState<InvalidRow[]>([]);
  const [fixSheet, openFixSheet] = useSheet();

  const filter =
    resultsByFilter[chosenFilter].length > 0 ? chosenFilter : 'first';
  const results = resultsByFilter[filter];
  const selection = new Set(filter === 'invalid' ? selectedRowNumbers : []);

  function editRows(rowResults: RowResult[]): void {
    setEditedRows(
      rowResults.flatMap(result => (result.concert === null ? result.row : [])),
    );
    openFixSheet();
  }

  function saveFix(fix: RowFix): void {
    onDraftChange(applyRowFix(draft, editedRows, fix));
    setSelectedRowNumbers([]);
    fixSheet.onClose();
  }

  function getRowAction(result: RowResult): RowAction | undefined {
    if (result.concert === null)
      return {label: t('fix'), onPress: () => editRows([result])};
    if (!isDuplicateRow(result)) return undefined;
    const isSkipped = result.skipReason !== null;
    return {
      label: t(isSkipped ? 'keep' : 'skip'),
      onPress: () =>
        onDraftChange(setDuplicatesKept(draft, [result], isSkipped)),
    };
  }

  function getListAction(): RowAction | undefined {
    if (filter === 'invalid') {
      const rowNumbers =
        selection.size === results.length
          ? []
          : results.map(({row}) => row.rowNumber);
      return {
        label: t(rowNumbers.length > 0 ? 'selectAll' : 'selectNone'),
        onPress: () => setSelectedRowNumbers(rowNumbers),
      };
    }
    if (filter !== 'duplicate') return undefined;
    const hasSkippedRow = results.some(result => result.skipReason !== null);
    return {
      label: t(hasSkippedRow ? 'keepAll' : 'skipAll'),
      onPress: () =>
        onDraftChange(setDuplicatesKept(draft, results, hasSkippedRow)),
    };
  }

  return (
    <StepScreen
      step="preview"
      isScrollable={false}
      onBack={onBack}
      actions={
        <>
          {hasFailed && <Notice tone="error" message={t('failed')} />}
          {selection.size > 0 ? (
            <Button
              icon="pencil-outline"
              label={t('fixSelected', {count: selection.size})}
              onPress={() =>
                editRows(
                  results.filter(({row}) => selection.has(row.rowNumber)),
                )
              }
            />
          ) : (
            <Button
              label={t('action', {count: plan.concerts.length})}
              onPress={() => onImport(plan)}
            />
          )}
        </>
      }>
      <RowList
        results={results}
        renderResult={result => (
          <RowResultCard
            result={result}
            action={getRowAction(result)}
            isSelected={
              filter === 'invalid'
                ? selection.has(result.row.rowNumber)
                : undefined
            }
            onToggleSelection={() =>
              setSelectedRowNumbers(
                xor(selectedRowNumbers, [result.row.rowNumber]),
              )
            }
          />
        )}>
        <PlanSummary
          draft={draft}
          plan={plan}
          resultsByFilter={resultsByFilter}
          filter={filter}
          listAction={getListAction()}
          onFilterChange={setChosenFilter}
        />
      </RowList>
      <FixSheet
        {...fixSheet}
        rows={editedRows}
        dateOrder={draft.mapping.dateOrder ?? DEFAULT_DATE_ORDER}
        onSave={saveFix}
      />
    </StepScreen>
  );
}
