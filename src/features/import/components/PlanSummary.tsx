import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportPlan} from '@stublight/domain/csvImport/plan/planImport';
import {Notice} from '../../../components/feedback/Notice';
import {Chip} from '../../../components/primitives/Chip';
import {ChipRow} from '../../../components/primitives/ChipRow';
import {Separator} from '../../../components/primitives/Separator';
import {formatRowNumbers} from '../formatRowNumbers';
import type {ImportDraft} from '../importDraft';
import {listOmittedColumns} from '../importMessages';
import {
  PREVIEW_ROW_COUNT,
  ROW_FILTERS,
  type ResultsByFilter,
  type RowFilter,
} from '../rowFilters';
import {CountCards} from './CountCards';
import {FileTotalsCard} from './FileTotalsCard';
import {FreeLimitNotice} from './FreeLimitNotice';
import type {RowAction} from './RowResultCard';
import {ImportStepTitle} from './StepScreen';

interface PlanSummaryProps {
  draft: ImportDraft;
  plan: ImportPlan;
  resultsByFilter: ResultsByFilter;
  filter: RowFilter;
  /** Acts on all the listed rows. */
  listAction: RowAction | undefined;
  onFilterChange: (filter: RowFilter) => void;
}

export function PlanSummary({
  draft,
  plan,
  resultsByFilter,
  filter,
  listAction,
  onFilterChange,
}: PlanSummaryProps): ReactElement {
  const {t} = useTranslation('csvImport', {keyPrefix: 'preview'});
  const {rows, titleRowNumbers} = draft.table;
  const omittedColumns = useMemo(() => listOmittedColumns(draft), [draft]);
  const duplicateCount = resultsByFilter.duplicate.filter(
    result => result.skipReason,
  ).length;
  const invalidCount = resultsByFilter.invalid.length;
  const filters = ROW_FILTERS.filter(
    candidate => resultsByFilter[candidate].length > 0,
  );

  function getFilterLabel(rowFilter: RowFilter): string {
    if (rowFilter === 'first' && rows.length <= PREVIEW_ROW_COUNT)
      return t('allRows');
    return t(`filters.${rowFilter}`, {
      count: resultsByFilter[rowFilter].length,
    });
  }

  return (
    <>
      <ImportStepTitle step="preview" />
      <FileTotalsCard plan={plan} />
      <FreeLimitNotice rowCount={rows.length} />
      <CountCards
        counts={[
          {caption: t('ready'), count: plan.concerts.length, color: 'success'},
          {
            caption: t('duplicates', {count: duplicateCount}),
            count: duplicateCount,
            color: 'textSubtle',
          },
          {
            caption: t('invalid', {count: invalidCount}),
            count: invalidCount,
            color: 'warning',
          },
        ]}
      />
      {omittedColumns.length > 0 && (
        <Notice
          tone="neutral"
          icon="table-column-remove"
          message={t('omittedColumns', {
            count: omittedColumns.length,
            names: omittedColumns.join(', '),
          })}
        />
      )}
      {titleRowNumbers.length > 0 && (
        <Notice
          tone="neutral"
          icon="table-row-remove"
          message={t('titleRows', {
            count: titleRowNumbers.length,
            rowNumbers: formatRowNumbers(titleRowNumbers),
          })}
        />
      )}
      {filters.length === 1 ? (
        <Separator label={getFilterLabel(filter)} />
      ) : (
        <ChipRow>
          {filters.map(candidate => (
            <Chip
              key={candidate}
              role="radio"
              label={getFilterLabel(candidate)}
              isSelected={candidate === filter}
              onPress={() => onFilterChange(candidate)}
            />
          ))}
        </ChipRow>
      )}
      {filter !== 'first' && (
        <Notice
          tone="neutral"
          message={t(`filterHints.${filter}`)}
          action={listAction}
        />
      )}
    </>
  );
}
