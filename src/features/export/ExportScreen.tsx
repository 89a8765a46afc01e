import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, OfflineNotice} from '../../components/feedback/Notice';
import {ScrollScreen} from '../../components/layout/Screen';
import {StepTitle} from '../../components/layout/StepTitle';
import {countConcerts} from '../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {useAppDispatch, useIsOnline} from '../../store/hooks';
import {useHasCompletedPull} from '../../sync/useHasCompletedPull';
import {ArchiveCard} from './components/ArchiveCard';
import {RestoreCard} from './components/RestoreCard';
import {TaskCard} from './components/TaskCard';
import {exportCsv} from './exportCsv';
import {useFileTask} from './useFileTask';

export function ExportScreen(): ReactElement {
  const {t} = useTranslation('diaryExport');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const concertCount = useTimeDependentQuery(countConcerts, {});
  const isIncomplete = useHasCompletedPull() === false;
  const isEmpty = concertCount === 0 && !isIncomplete;
  const csvTask = useFileTask(() => dispatch(exportCsv(Date.now())));
  return (
    <ScrollScreen title={t('title')}>
      <StepTitle
        title={t('heading')}
        description={t(isEmpty ? 'emptyDescription' : 'description')}
      />
      {isIncomplete && <Notice tone="warning" message={t('incomplete')} />}
      {!isOnline && <OfflineNotice message={t('offline')} />}
      <ArchiveCard />
      <TaskCard
        name="csv"
        icon="file-table-outline"
        task={csvTask}
        disabled={concertCount === 0}
      />
      <RestoreCard />
    </ScrollScreen>
  );
}
