import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {CardList, CardListSkeleton} from '../../components/lists/CardList';
import {AppText} from '../../components/primitives/AppText';
import type {ScreenProps} from '../../routes';
import {useIsPremium} from '../../store/hooks';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {LockedRecommendations} from './components/LockedRecommendations';
import {RecommendationRow} from './components/RecommendationRow';
import {useRecommendationFeed} from './useRecommendationFeed';

export function ShelfScreen({route}: ScreenProps<'Shelf'>): ReactElement {
  const {shelfName} = route.params;
  const {t} = useTranslation('discover');
  const isPremium = useIsPremium();
  const feed = useRecommendationFeed();
  const recommendations = feed?.recommendations.filter(
    item => item.shelfName === shelfName,
  );
  return (
    <Screen title={t(`shelves.${shelfName}.shortTitle`)}>
      {recommendations === undefined && <CardListSkeleton />}
      {recommendations && !isPremium && (
        <LockedRecommendations recommendations={recommendations} />
      )}
      {recommendations && isPremium && (
        <CardList
          data={recommendations}
          keyExtractor={({artistId}) => artistId}
          renderItem={({item}) => <RecommendationRow {...item} />}
          ListHeaderComponent={
            recommendations.length > 0 ? (
              <AppText color="textSubtle">
                {t(`shelves.${shelfName}.description`)}
              </AppText>
            ) : null
          }
          ListEmptyComponent={
            <FirstSyncGuard>
              <EmptyState
                icon="check"
                tone="success"
                title={t('shelfDone.title')}
                message={t('shelfDone.message')}
              />
            </FirstSyncGuard>
          }
        />
      )}
    </Screen>
  );
}
