import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import type {SheetState} from '../../../components/sheets/Sheet';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {selectUndoPlan} from '../queries/selectUndoPlan';
import {undoImport} from '../undoImport';
import {CountCards} from './CountCards';

function UndoCounts({importJobId}: {importJobId: string}): ReactElement | null {
  const {t} = useTranslation('csvImport', {keyPrefix: 'undo'});
  const undoPlan = useDatabaseQuery(selectUndoPlan, importJobId);
  if (undoPlan === undefined) return null;
  return (
    <CountCards
      counts={[
        {
          caption: t('deleted'),
          count: undoPlan.deletedConcertIds.length,
          color: 'warning',
        },
        {
          caption: t('kept'),
          count: undoPlan.keptConcertCount,
          color: 'success',
        },
      ]}
    />
  );
}

interface UndoImportSheetProps extends SheetState {
  importJobId: string;
  onUndone?: () => void;
}

export function UndoImportSheet({
  importJobId,
  onUndone,
  ...sheet
}: UndoImportSheetProps): ReactElement {
  const {t} = useTranslation('csvImport', {keyPrefix: 'undo'});
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();

  function confirmUndo(): void {
    runMutation(async (database, nowMs) => {
      const deletedCount = await undoImport(database, importJobId, nowMs);
      showToast({message: deletedCount > 0 ? t('done') : t('nothingDeleted')});
      if (deletedCount > 0) onUndone?.();
    });
  }

  return (
    <ConfirmSheet
      {...sheet}
      isDestructive
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      onConfirm={confirmUndo}>
      <UndoCounts importJobId={importJobId} />
    </ConfirmSheet>
  );
}
