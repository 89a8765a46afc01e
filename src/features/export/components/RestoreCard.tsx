import {useDatabase} from '@nozbe/watermelondb/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CodedError} from '@stublight/domain/CodedError';
import {MAX_ATTACHMENTS_PER_CONCERT} from '@stublight/domain/limits';
import {hasCompletedPull} from '../../../database/replication/completedPull';
import {usePlatform} from '../../../platform/PlatformContext';
import {useSyncNow} from '../../../sync/RecordSyncProvider';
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
  const syncNow = useSyncNow();

  function describeReport(report: RestoreReport): TaskOutcome[] {
    const {addedConcertCount, addedFileCount, duplicateCount} = report;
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
    const duplicateNotices: TaskOutcome[] =
      duplicateCount > 0
        ? [{tone: 'neutral', message: t('duplicates', {count: duplicateCount})}]
        : [];
    return [{tone: 'success', message}, ...duplicateNotices, ...warnings];
  }

  const task = useFileTask(async () => {
    const file = await platform.documentPicker.pickDocument('zip');
    if (!file) return [];
    // The restore has to know which concerts the account has, and which it has deleted.
    await syncNow();
    if (!(await hasCompletedPull(database)))
      throw new CodedError(
        'first_sync_pending',
        'The database has not completed a pull',
      );
    return describeReport(await restoreArchive(database, platform, file.uri));
  });

  return <TaskCard name="restore" icon="backup-restore" task={task} />;
}
