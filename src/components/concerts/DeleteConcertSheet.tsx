import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';
import {
  deleteConcert,
  restoreConcert,
} from '../../database/mutations/updateConcert';
import {useShowToast} from '../feedback/ToastProvider';
import {ConfirmSheet} from '../sheets/ConfirmSheet';
import type {SheetState} from '../sheets/Sheet';
import {useDatabaseMutation} from '../useDatabaseMutation';

interface DeleteConcertSheetProps extends SheetState {
  concertId: string;
  /** Runs before the deletion, so that the screen closes without showing its missing state. */
  onLeaveScreen: () => void;
}

/** Asks for confirmation, deletes the concert and offers Undo. */
export function DeleteConcertSheet({
  concertId,
  onLeaveScreen,
  ...sheetState
}: DeleteConcertSheetProps): ReactElement {
  const {t} = useTranslation(['concertDetail', 'common']);
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();

  function undoDeletion(): void {
    runMutation((database, nowMs) =>
      restoreConcert(database, concertId, nowMs),
    );
  }

  async function deleteWithUndo(): Promise<void> {
    onLeaveScreen();
    const isDeleted = await runMutation((database, nowMs) =>
      deleteConcert(database, concertId, nowMs),
    );
    if (!isDeleted) return;
    showToast({
      message: t('deleted'),
      action: {label: t('common:undo'), onPress: undoDeletion},
    });
  }

  return (
    <ConfirmSheet
      {...sheetState}
      isDestructive
      title={t('deleteTitle')}
      message={t('deleteMessage', {count: PURGE_AFTER_DAYS})}
      confirmLabel={t('common:delete')}
      onConfirm={deleteWithUndo}
    />
  );
}
