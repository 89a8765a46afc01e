import type {Database} from '@nozbe/watermelondb';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import sql from 'sql-template-tag';
import type {ImportJob} from '@stublight/domain/records/recordTypes';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ListSkeleton} from '../../components/feedback/Skeleton';
import {ScrollScreen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../components/useAppNavigation';
import {selectRecords} from '../../database/selectRows';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {ImportJobCard} from './components/ImportJobCard';

function selectImportJobs(database: Database): Promise<ImportJob[]> {
  return selectRecords(
    database,
    'import_jobs',
    sql`deletedAt is null order by createdAt desc`,
  );
}

export function ImportHistoryScreen(): ReactElement {
  const {t} = useTranslation('csvImport');
  const navigation = useAppNavigation();
  const jobs = useDatabaseQuery(selectImportJobs);
  return (
    <ScrollScreen title={t('history.title')}>
      {jobs === undefined && <ListSkeleton rowCount={2} />}
      {jobs?.length === 0 && (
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
      )}
      {jobs?.map(job => (
        <ImportJobCard key={job.id} job={job} />
      ))}
    </ScrollScreen>
  );
}
