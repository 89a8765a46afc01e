import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {ListRow} from '../../../components/primitives/ListRow';
import {useErrorReporter} from '../../../errors/ErrorReporterContext';
import {usePlatform} from '../../../platform/PlatformContext';
import {buildCalendarFile} from '../buildCalendarFile';

export function AddToCalendarRow({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation('reminders');
  const reportUnexpectedError = useErrorReporter();
  const {fileStorage, shareSheet} = usePlatform();
  const showToast = useShowToast();

  async function shareCalendarFile(): Promise<void> {
    const fileName = `concert-${concert.localDate}.ics`;
    const uri = fileStorage.getCacheUri(fileName);
    try {
      await fileStorage.writeText(uri, buildCalendarFile(concert));
      await shareSheet.shareContent({
        file: {uri, fileName, mime: 'text/calendar'},
      });
    } catch (error) {
      reportUnexpectedError(error);
      showToast({message: t('calendar.failed')});
    }
  }

  return (
    <ListRow
      icon="calendar-plus"
      title={t('calendar.add')}
      onPress={shareCalendarFile}
    />
  );
}
