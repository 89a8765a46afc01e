import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SHELF_NAMES} from '@stublight/domain/recommendations/shelves';
import {NoConcertsState} from '../../../components/concerts/NoConcertsState';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Button} from '../../../components/primitives/Button';
import {useIsPremium} from '../../../store/hooks';
import {FirstSyncGuard} from '../../../sync/FirstSyncGuard';
import {RADII, SCREEN_GUTTER} from '../../../theme/metrics';
import type {RecommendationFeed} from '../queries/selectRecommendations';
import {useRecommendationActions} from '../useRecommendationActions';
import {useRecommendationFeed} from '../useRecommendationFeed';
import {LockedRecommendations} from './LockedRecommendations';
import {Shelf} from './Shelf';

const SKELETON_CARD_HEIGHTS = [190, 150, 110];

function ShelvesSkeleton(): ReactElement {
  return (
    <View style={styles.content}>
      <Skeleton>
        {SKELETON_CARD_HEIGHTS.map(height => (
          <Fragment key={height}>
            <SkeletonBlock width="50%" height={22} />
            <SkeletonBlock height={height} borderRadius={RADII.card} />
          </Fragment>
        ))}
      </Skeleton>
    </View>
  );
}

function Shelves({
  recommendations,
  dismissedArtistIds,
}: RecommendationFeed): ReactElement {
  const {t} = useTranslation('discover');
  const isPremium = useIsPremium();
  const {restoreArtists} = useRecommendationActions();
  if (!isPremium)
    return <LockedRecommendations recommendations={recommendations} />;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {SHELF_NAMES.map(name => (
        <Shelf
          key={name}
          shelfName={name}
          recommendations={recommendations.filter(
            ({shelfName}) => shelfName === name,
          )}
        />
      ))}
      {recommendations.length === 0 && (
        <NoConcertsState
          icon="compass-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {dismissedArtistIds.length > 0 && (
        <Button
          variant="text"
          label={t('restoreDismissed', {count: dismissedArtistIds.length})}
          onPress={() => restoreArtists(dismissedArtistIds)}
        />
      )}
    </ScrollView>
  );
}

export function Recommendations(): ReactElement {
  const feed = useRecommendationFeed();
  if (feed === undefined) return <ShelvesSkeleton />;
  if (feed.recommendations.length > 0) return <Shelves {...feed} />;
  return (
    <FirstSyncGuard skeleton={<ShelvesSkeleton />}>
      <Shelves {...feed} />
    </FirstSyncGuard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: 24,
  },
});
