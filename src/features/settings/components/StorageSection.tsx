import {round} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StorageUsage} from '@stublight/domain/account/accountSchemas';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';
import {Notice, OfflineNotice} from '../../../components/feedback/Notice';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {Separator} from '../../../components/primitives/Separator';
import {useFormatters} from '../../../i18n/useFormatters';
import {useAppSelector} from '../../../store/hooks';
import {useGetStorageUsageQuery} from '../../../store/storageUsageApi';

const MEGABYTE = 1024 ** 2;
const GIGABYTE = 1024 ** 3;
const SKELETON_HEIGHT = 164;

interface UsageMeterProps {
  label: string;
  count: number;
  maxCount: number;
  formatCount: (count: number) => string;
}

function UsageMeter({
  label,
  count,
  maxCount,
  formatCount,
}: UsageMeterProps): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'storage'});
  return (
    <View style={styles.meter}>
      <View style={styles.meterLabels}>
        <AppText variant="cardTitle">{label}</AppText>
        <AppText variant="caption" color="textSubtle">
          {t('usage', {used: formatCount(count), limit: formatCount(maxCount)})}
        </AppText>
      </View>
      <ProgressBar label={label} fraction={Math.min(1, count / maxCount)} />
    </View>
  );
}

function UsageCard({usage}: {usage: StorageUsage}): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'storage'});
  const {formatNumber} = useFormatters();

  function formatByteCount(byteCount: number): string {
    if (byteCount < GIGABYTE)
      return t('megabytes', {
        size: formatNumber(Math.ceil(byteCount / MEGABYTE)),
      });
    const size = round(byteCount / GIGABYTE, 1);
    return t('gigabytes', {
      size: formatNumber(size, Number.isInteger(size) ? 0 : 1),
    });
  }

  return (
    <Card style={styles.card}>
      <UsageMeter
        label={t('files')}
        count={usage.fileByteCount}
        maxCount={usage.maxFileByteCount}
        formatCount={formatByteCount}
      />
      <UsageMeter
        label={t('records')}
        count={usage.recordCount}
        maxCount={usage.maxRecordCount}
        formatCount={formatNumber}
      />
      <AppText variant="caption" color="textSubtle">
        {t('hint', {days: PURGE_AFTER_DAYS})}
      </AppText>
    </Card>
  );
}

function StorageContent(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const isOnline = useAppSelector(state => state.sync.isOnline);
  const {
    data: usage,
    isError,
    refetch,
  } = useGetStorageUsageQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  if (usage) return <UsageCard usage={usage} />;
  if (!isOnline) return <OfflineNotice message={t('storage.offline')} />;
  if (!isError)
    return (
      <Skeleton>
        <SkeletonBlock height={SKELETON_HEIGHT} />
      </Skeleton>
    );
  return (
    <Notice
      tone="neutral"
      message={t('storage.failed')}
      action={{label: t('common:retry'), onPress: refetch}}
    />
  );
}

export function StorageSection(): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <>
      <Separator label={t('storage.title')} />
      <StorageContent />
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 16},
  meter: {gap: 8},
  meterLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
