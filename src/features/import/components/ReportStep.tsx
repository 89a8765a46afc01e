import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatSkippedRowsCsv} from '@stublight/domain/csvImport/formatSkippedRowsCsv';
import {listSkippedRows} from '@stublight/domain/csvImport/plan/planImport';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {Separator} from '../../../components/primitives/Separator';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useErrorReporter} from '../../../errors/ErrorReporterContext';
import {usePlatform} from '../../../platform/PlatformContext';
import {useIsPremium} from '../../../store/hooks';
import {CleanupOffer} from '../../cleanup/CleanupOffer';
import {shareCsv} from '../../export/shareFiles';
import type {ImportDraft} from '../importDraft';
import type {ImportReport} from '../useImportCommit';
import {CountCards} from './CountCards';
import {FreeLimitNotice} from './FreeLimitNotice';
import {RowList} from './RowList';
import {RowResultCard} from './RowResultCard';
import {ImportStepTitle, StepScreen} from './StepScreen';
import {UndoImportSheet} from './UndoImportSheet';

interface ReportStepProps {
  draft: ImportDraft;
  report: ImportReport;
  /** Offered after an upgrade, if the free limit skipped rows. */
  onImportRest: () => void;
  /** Offered for a workbook with several sheets. */
  onImportOtherSheet: () => void;
}

export function ReportStep({
  draft,
  report,
  onImportRest,
  onImportOtherSheet,
}: ReportStepProps): ReactElement {
  const {t} = useTranslation('csvImport');
  const navigation = useAppNavigation();
  const platform = usePlatform();
  const isPremium = useIsPremium();
  const showToast = useShowToast();
  const reportUnexpectedError = useErrorReporter();
  const [undoSheet, openUndoSheet] = useSheet();
  const {importJobId, plan} = report;
  const skippedResults = useMemo(
    () => plan.rowResults.filter(result => result.skipReason),
    [plan],
  );
  const importedRowCount = plan.rowResults.length - skippedResults.length;
  const canImportRest =
    isPremium &&
    skippedResults.some(result => result.skipReason === 'free_limit');

  function saveSkippedRows(): void {
    const csv = formatSkippedRowsCsv(draft.table, listSkippedRows(plan), {
      defaultHeaders: draft.mapping.columns.map(({field}) =>
        t(`fields.${field ?? 'none'}`),
      ),
      rowNumberHeader: t('report.rowNumberHeader'),
      reasonHeader: t('report.reasonHeader'),
      formatReason: reason => t(`reasons.${reason}`),
    });
    shareCsv(platform, t('report.skippedFileName'), csv).catch(
      (error: unknown) => {
        reportUnexpectedError(error);
        showToast({message: t('report.saveFailed')});
      },
    );
  }

  return (
    <StepScreen
      step="report"
      isScrollable={false}
      actions={
        canImportRest ? (
          <Button
            icon="tray-arrow-down"
            label={t('report.importRest')}
            onPress={onImportRest}
          />
        ) : (
          <Button
            label={t('report.action')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Home'})}
          />
        )
      }>
      <RowList
        results={skippedResults}
        renderResult={result => <RowResultCard result={result} />}>
        <ImportStepTitle
          step="report"
          title={importJobId === null ? t('report.emptyTitle') : undefined}
          description={t('report.description', {
            count: plan.concerts.length,
            fileName: draft.file.fileName,
          })}
        />
        <CountCards
          counts={[
            {
              caption: t('report.imported', {count: importedRowCount}),
              count: importedRowCount,
              color: 'success',
            },
            {
              caption: t('report.skipped', {count: skippedResults.length}),
              count: skippedResults.length,
              color: 'warning',
            },
          ]}
        />
        <FreeLimitNotice rowCount={plan.rowResults.length} />
        {importJobId !== null && <CleanupOffer />}
        <ListCard>
          {draft.file.sheets.length > 1 && (
            <ListRow
              icon="table-multiple"
              title={t('report.otherSheet')}
              subtitle={draft.file.fileName}
              onPress={onImportOtherSheet}
            />
          )}
          {skippedResults.length > 0 && (
            <ListRow
              icon="tray-arrow-up"
              title={t('report.saveSkipped')}
              subtitle={t('report.saveSkippedHint')}
              onPress={saveSkippedRows}
            />
          )}
          {importJobId !== null && (
            <ListRow
              icon="undo-variant"
              title={t('undo.action')}
              subtitle={t('report.undoHint')}
              onPress={openUndoSheet}
            />
          )}
        </ListCard>
        {skippedResults.length > 0 && (
          <Separator label={t('report.skippedRows')} />
        )}
      </RowList>
      {importJobId !== null && (
        <UndoImportSheet
          {...undoSheet}
          importJobId={importJobId}
          onUndone={navigation.goBack}
        />
      )}
    </StepScreen>
  );
}
