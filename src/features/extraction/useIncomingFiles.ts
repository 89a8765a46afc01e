import {StackActions} from '@react-navigation/native';
import {partition} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {usePlatform} from '../../platform/PlatformContext';
import {useHasDiaryScreens} from '../../store/hooks';
import {identifyTicketFile} from './ticketFiles';

/** Opens the files that other apps hand over: tickets in Scan, and anything else in Import. */
export function useIncomingFiles(): void {
  const {t} = useTranslation('extraction');
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const reportUnexpectedError = useErrorReporter();
  const {fileInbox, fileStorage} = usePlatform();
  const hasDiaryScreens = useHasDiaryScreens();

  async function openInboxFiles(): Promise<void> {
    const inboxFiles = await fileInbox.takeFiles();
    const [logs, files] = partition(
      await Promise.all(
        inboxFiles.map(file => identifyTicketFile(fileStorage, file)),
      ),
      ({format}) => format === 'other',
    );
    for (const file of logs)
      navigation.dispatch(StackActions.push('Import', {file}));
    if (files.length === 1)
      navigation.dispatch(StackActions.push('Scan', {file: files[0]}));
    if (files.length > 1)
      navigation.dispatch(StackActions.push('ScanBatch', {files}));
  }

  const checkInbox = useEffectEvent(() =>
    openInboxFiles().catch((error: unknown) => {
      reportUnexpectedError(error);
      showToast({message: t('booking.pickerFailed')});
    }),
  );

  useEffect(() => {
    if (!hasDiaryScreens) return;
    checkInbox();
    return fileInbox.subscribe(() => checkInbox());
  }, [fileInbox, hasDiaryScreens]);
}
