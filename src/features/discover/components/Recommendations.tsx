import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SHELF_NAMES} from '@stublight/domain/recommendations/shelves';
import {NoConcertsState} from '../../../components/concerts/NoConcertsState';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Button} from '../../../components/primitives/Button';
import {useIsFirstSync, useIsPremium} from '../../../store/hooks';
import {FirstSyncGuard} from '../../../sync/FirstSyncGuard';
import {RADII, SCREEN_GUTTER} from '../../../theme/metrics';
import {useRecommendationActions} from '../useRecommendationActions';
import {useRecommendationFeed} from '../useRecommendationFeed';
import {LockedRecommendations} from './LockedRecommendations';
import {Shelf} from './Shelf';

const SKELETON_CARD_HEIGHTS = [190, 150, 110];

export function Recommendations(): ReactElement {
  const {t} = useTranslation('discover');
  const isPremium = useIsPremium();
  const isFirstSync = useIsFirstSync();
  const feed = useRecommendationFeed();
  const {restoreArtists} = useRecommendationActions();

  if (
    feed === undefined ||
    (isFirstSync && feed.recommendations.length === 0)
  ) {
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
  const {recommendations, dismissedArtistIds} = feed;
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
        <FirstSyncGuard>
          <NoConcertsState
            icon="compass-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        </FirstSyncGuard>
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

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: 24,
  },
});
