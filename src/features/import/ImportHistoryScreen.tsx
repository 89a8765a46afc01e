import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ListSkeleton} from '../../components/feedback/Skeleton';
import {ScrollScreen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {ImportJobCard} from './components/ImportJobCard';
import {selectImportJobs} from './queries/selectImportJobs';

export function ImportHistoryScreen(): ReactElement {
  const {t} = useTranslation('csvImport');
  const navigation = useAppNavigation();
  const jobs = useDatabaseQuery(selectImportJobs);
  return (
    <ScrollScreen title={t('history.title')}>
      {jobs === undefined && <ListSkeleton rowCount={2} />}
      {jobs?.length === 0 && (
        <FirstSyncGuard>
          <EmptyState
            icon="history"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{
              label: t('title'),
              icon: 'file-table-outline',
              onPress: () => navigation.navigate('Import'),
            }}
          />
        </FirstSyncGuard>
      )}
      {jobs?.map(job => (
        <ImportJobCard key={job.id} job={job} />
      ))}
    </ScrollScreen>
  );
}
