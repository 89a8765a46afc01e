import {useDatabase} from '@nozbe/watermelondb/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_ATTACHMENTS_PER_CONCERT} from '@stublight/domain/limits';
import {usePlatform} from '../../../platform/PlatformContext';
import {restoreArchive, type RestoreReport} from '../restoreArchive';
import {useFileTask, type TaskOutcome} from '../useFileTask';
import {TaskCard} from './TaskCard';

const OMISSIONS = [
  {countName: 'invalidRecordCount', messageKey: 'invalidRecords'},
  {countName: 'missingFileCount', messageKey: 'missingFiles'},
  {countName: 'excessFileCount', messageKey: 'excessFiles'},
] as const;

export function RestoreCard(): ReactElement {
  const {t} = useTranslation('diaryExport', {keyPrefix: 'restore'});
  const database = useDatabase();
  const platform = usePlatform();

  function describeReport(report: RestoreReport): TaskOutcome[] {
    const {addedConcertCount, addedFileCount} = report;
    const message =
      addedConcertCount === 0 && addedFileCount > 0
        ? t('addedFiles', {count: addedFileCount})
        : t('done', {count: addedConcertCount});
    const warnings = OMISSIONS.filter(
      ({countName}) => report[countName] > 0,
    ).map(({countName, messageKey}): TaskOutcome => ({
      tone: 'warning',
      message: t(messageKey, {
        count: report[countName],
        maxFileCount: MAX_ATTACHMENTS_PER_CONCERT,
      }),
    }));
    return [{tone: 'success', message}, ...warnings];
  }

  const task = useFileTask(async () => {
    const file = await platform.documentPicker.pickDocument('zip');
    return file
      ? describeReport(await restoreArchive(database, platform, file.uri))
      : [];
  });

  return <TaskCard name="restore" icon="backup-restore" task={task} />;
}
