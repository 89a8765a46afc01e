import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MergeableTable} from '../../database/queries/mergeSql';
import {useIsFirstSync} from '../../store/hooks';
import {RADII} from '../../theme/metrics';
import {EmptyState} from '../feedback/EmptyState';
import {SkeletonBlock} from '../feedback/Skeleton';
import {Screen, ScrollScreen} from '../layout/Screen';
import {CardListSkeleton} from '../lists/CardList';

interface EntityFallbackProps {
  /** The i18n namespace that words the screen. */
  namespace: MergeableTable | 'festivals' | 'companions' | 'tours' | 'songs';
  isLoading: boolean;
}

/** The screen of an artist, a venue or another subject that is loading or unknown. */
export function EntityFallback({
  namespace,
  isLoading,
}: EntityFallbackProps): ReactElement {
  const {t} = useTranslation(namespace);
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
