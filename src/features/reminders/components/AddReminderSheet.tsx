import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConcertReminder} from '@stublight/domain/reminders/concertReminders';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import type {SheetState} from '../../../components/sheets/Sheet';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {useFormatters} from '../../../i18n/useFormatters';
import {useAppDispatch} from '../../../store/hooks';
import {formatFireAt} from '../formatFireAt';
import {formatReminderOffset} from '../formatReminderOffset';
import {addReminder} from '../reminderMutations';
import {requestReminderPermission} from '../requestReminderPermission';

interface AddReminderSheetProps extends SheetState {
  concertId: string;
  options: ConcertReminder[];
}

export function AddReminderSheet({
  concertId,
  options,
  ...sheetState
}: AddReminderSheetProps): ReactElement {
  const {t} = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const runMutation = useDatabaseMutation();

  async function saveReminder(offsetMinutes: number): Promise<void> {
    const isSaved = await runMutation((database, nowMs) =>
      addReminder(database, {concertId, offsetMinutes}, nowMs),
    );
    if (isSaved) await dispatch(requestReminderPermission());
  }

  return (
    <ActionSheet
      {...sheetState}
      title={t('addReminder')}
      actions={options.map(({offsetMinutes, fireAt}) => ({
        icon: 'bell-plus-outline',
        title: formatReminderOffset(offsetMinutes),
        subtitle: formatFireAt(fireAt, formatters),
        onPress: () => saveReminder(offsetMinutes),
      }))}
    />
  );
}
