import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SkeletonBlock} from '../../../components/feedback/Skeleton';
import {CardList, CardListSkeleton} from '../../../components/lists/CardList';
import {Button} from '../../../components/primitives/Button';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useIsFirstSync, useIsPremium} from '../../../store/hooks';
import {RADII} from '../../../theme/metrics';
import {useRecommendationActions} from '../useRecommendationActions';
import {useRecommendationFeed} from '../useRecommendationFeed';
import {LockedRecommendations} from './LockedRecommendations';
import {RecommendationRow} from './RecommendationRow';
import {TopRecommendation} from './TopRecommendation';

export function Recommendations(): ReactElement {
  const {t} = useTranslation('discover');
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const isFirstSync = useIsFirstSync();
  const feed = useRecommendationFeed();
  const {restoreArtists} = useRecommendationActions();

  if (
    feed === undefined ||
    (isFirstSync && feed.recommendations.length === 0)
  ) {
    return (
      <CardListSkeleton>
        <SkeletonBlock height={196} borderRadius={RADII.ticket} />
      </CardListSkeleton>
    );
  }
  const {recommendations, dismissedArtistIds} = feed;
  if (!isPremium)
    return <LockedRecommendations recommendations={recommendations} />;

  return (
    <CardList
      data={recommendations}
      keyExtractor={({artistId}) => artistId}
      renderItem={({item, index}) =>
        index === 0 ? (
          <TopRecommendation {...item} />
        ) : (
          <RecommendationRow {...item} />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="compass-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            icon: 'plus',
            label: t('empty.action'),
            onPress: () => navigation.navigate('AddConcert'),
          }}
        />
      }
      ListFooterComponent={
        dismissedArtistIds.length > 0 ? (
          <Button
            variant="text"
            label={t('restoreDismissed', {count: dismissedArtistIds.length})}
            onPress={() => restoreArtists(dismissedArtistIds)}
          />
        ) : null
      }
    />
  );
}
