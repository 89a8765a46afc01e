import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {ListRow} from '../../../components/primitives/ListRow';
import {useErrorReporter} from '../../../errors/ErrorReporterContext';
import {usePlatform} from '../../../platform/PlatformContext';
import {buildCalendarEvent} from '../buildCalendarEvent';

export function AddToCalendarRow({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation('reminders');
  const reportUnexpectedError = useErrorReporter();
  const {eventEditor} = usePlatform();
  const showToast = useShowToast();

  async function openEventEditor(): Promise<void> {
    try {
      const isOpen = await eventEditor.openEditor(buildCalendarEvent(concert));
      if (!isOpen) showToast({message: t('calendar.noApp')});
    } catch (error) {
      reportUnexpectedError(error);
      showToast({message: t('calendar.failed')});
    }
  }

  return (
    <ListRow
      icon="calendar-plus"
      title={t('calendar.add')}
      onPress={openEventEditor}
    />
  );
}
