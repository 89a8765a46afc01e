import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice, OfflineNotice} from '../../components/feedback/Notice';
import {Screen} from '../../components/layout/Screen';
import {CardList, CardListSkeleton} from '../../components/lists/CardList';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {useIsOnline} from '../../store/hooks';
import {MapVenueRow} from './components/MapVenueRow';
import {selectMapData} from './queries/selectMapData';

function UnlocatedVenueList(): ReactElement {
  const {t} = useTranslation('places');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const data = useTimeDependentQuery(selectMapData, 'all');

  if (data === undefined) return <CardListSkeleton />;
  if (data.unlocatedVenueCount === 0) {
    return (
      <EmptyState
        icon="map-marker-check-outline"
        tone="success"
        title={t('unlocated.doneTitle')}
        message={t('unlocated.doneMessage')}
        action={{label: t('unlocated.doneAction'), onPress: navigation.goBack}}
      />
    );
  }
  return (
    <CardList
      data={data.venues.filter(venue => venue.locationPrecision === 'none')}
      keyExtractor={venue => venue.id}
      ListHeaderComponent={
        isOnline ? (
          <Notice message={t('unlocated.hint')} />
        ) : (
          <OfflineNotice message={t('unlocated.offline')} />
        )
      }
      renderItem={({item: venue}) => (
        <MapVenueRow
          venue={venue}
          onPress={() =>
            navigation.navigate('VenueLocation', {venueId: venue.id})
          }
        />
      )}
    />
  );
}

export function UnlocatedVenuesScreen(): ReactElement {
  const {t} = useTranslation('places');
  return (
    <Screen title={t('unlocated.title')}>
      <UnlocatedVenueList />
    </Screen>
  );
}
