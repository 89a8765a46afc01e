import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SkeletonBlock} from '../../components/feedback/Skeleton';
import {Screen, ScrollScreen} from '../../components/layout/Screen';
import {CardListSkeleton} from '../../components/lists/CardList';
import type {MergeableTable} from '../../database/queries/mergeSql';
import {useIsFirstSync} from '../../store/hooks';
import {RADII} from '../../theme/metrics';

interface ProfileFallbackProps {
  table: MergeableTable;
  isLoading: boolean;
}

/** The screen of an artist or a venue that is loading or unknown. */
export function ProfileFallback({
  table,
  isLoading,
}: ProfileFallbackProps): ReactElement {
  const {t} = useTranslation(table);
  const isFirstSync = useIsFirstSync();
  if (isLoading || isFirstSync) {
    return (
      <Screen title={t('title')}>
        <CardListSkeleton>
          <SkeletonBlock height={220} borderRadius={RADII.ticket} />
        </CardListSkeleton>
      </Screen>
    );
  }
  return (
    <ScrollScreen title={t('title')}>
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title={t('missing.title')}
        message={t('missing.message')}
      />
    </ScrollScreen>
  );
}
