import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {Screen} from '../../components/layout/Screen';
import {PagedList} from '../../components/lists/PagedList';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {DeletedConcertCard} from './components/DeletedConcertCard';
import {selectDeletedConcertPage} from './queries/selectDeletedConcertPage';

const RETENTION = {retentionDayCount: PURGE_AFTER_DAYS};

export function RecentlyDeletedScreen(): ReactElement {
  const {t} = useTranslation('recentlyDeleted');
  return (
    <Screen title={t('title')}>
      <PagedList
        selectPage={selectDeletedConcertPage}
        query={RETENTION}
        renderHeader={() => (
          <Notice icon="clock-outline" message={t('notice', RETENTION)} />
        )}
        renderItem={item => <DeletedConcertCard {...item} />}
        emptyState={
          <FirstSyncGuard>
            <EmptyState
              icon="trash-can-outline"
              tone="neutral"
              title={t('empty.title')}
              message={t('empty.message', RETENTION)}
            />
          </FirstSyncGuard>
        }
      />
    </Screen>
  );
}
