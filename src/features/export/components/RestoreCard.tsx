import {useDatabase} from '@nozbe/watermelondb/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../platform/PlatformContext';
import {restoreArchive, type RestoreReport} from '../restoreArchive';
import {useFileTask, type TaskOutcome} from '../useFileTask';
import {TaskCard} from './TaskCard';

export function RestoreCard(): ReactElement {
  const {t} = useTranslation('diaryExport', {keyPrefix: 'restore'});
  const database = useDatabase();
  const platform = usePlatform();

  function describeReport({
    addedConcertCount,
    invalidRecordCount,
    missingFileCount,
  }: RestoreReport): TaskOutcome[] {
    const outcomes: TaskOutcome[] = [
      {tone: 'success', message: t('done', {count: addedConcertCount})},
    ];
    if (invalidRecordCount > 0)
      outcomes.push({
        tone: 'warning',
        message: t('invalidRecords', {count: invalidRecordCount}),
      });
    if (missingFileCount > 0)
      outcomes.push({
        tone: 'warning',
        message: t('missingFiles', {count: missingFileCount}),
      });
    return outcomes;
  }

  const task = useFileTask(async () => {
    const file = await platform.documentPicker.pickDocument('zip');
    return file
      ? describeReport(await restoreArchive(database, platform, file.uri))
      : [];
  });

  return <TaskCard name="restore" icon="backup-restore" task={task} />;
}
