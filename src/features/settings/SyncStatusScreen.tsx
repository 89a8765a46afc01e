import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getDeviceTimezone, toWallClock} from '@stublight/domain/time/timezones';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {UnsyncedNotice} from '../../components/feedback/UnsyncedNotice';
import {ScrollScreen} from '../../components/layout/Screen';
import {AppText} from '../../components/primitives/AppText';
import {Card} from '../../components/primitives/Card';
import {Separator} from '../../components/primitives/Separator';
import {countMissingFiles} from '../../database/queries/unsyncedQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import {useFormatters} from '../../i18n/useFormatters';
import {useAppSelector} from '../../store/hooks';
import {useFileCheck} from '../../sync/useFileCheck';
import {RejectionNotices} from './components/RejectionNotices';
import {StorageSection} from './components/StorageSection';
import {SyncButton} from './components/SyncButton';
import {UnsyncedConcertList} from './components/UnsyncedConcertList';
import {useSyncSummary} from './useSyncSummary';

function LastSyncTime({epochMs}: {epochMs: number}): ReactElement {
  const {t} = useTranslation('settings');
  const {formatDate, formatTime} = useFormatters();
  const {localDate, localTime} = toWallClock(epochMs, getDeviceTimezone());
  return (
    <AppText variant="caption" color="textSubtle" align="center">
      {t('sync.lastSynced', {
        date: formatDate(localDate, 'upcoming'),
        time: formatTime(localTime),
      })}
    </AppText>
  );
}

export function SyncStatusScreen(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'sync'});
  const {status, icon, tone, unsyncedCounts} = useSyncSummary();
  const {errorCode, lastSyncedAt} = useAppSelector(state => state.sync);
  const missingFileCount = useDatabaseQuery(countMissingFiles, useFileCheck());

  return (
    <ScrollScreen title={t('title')} footer={<SyncButton />}>
      <Card style={styles.statusCard}>
        <EmptyState
          icon={icon}
          tone={tone}
          title={t(`status.${status}.title`)}
          message={t(`status.${status}.message`)}>
          {lastSyncedAt !== null && <LastSyncTime epochMs={lastSyncedAt} />}
        </EmptyState>
      </Card>
      {status === 'failed' && (
        <Notice tone="neutral" message={getErrorMessage({code: errorCode})} />
      )}
      <RejectionNotices />
      {missingFileCount ? (
        <Notice
          tone="neutral"
          icon="devices"
          message={t('missingFiles', {count: missingFileCount})}
        />
      ) : null}
      {status !== 'expired' && <StorageSection />}
      {unsyncedCounts.length > 0 && (
        <>
          <Separator label={t('notSynced')} />
          <UnsyncedNotice counts={unsyncedCounts} />
          <UnsyncedConcertList />
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  statusCard: {padding: 0},
});
