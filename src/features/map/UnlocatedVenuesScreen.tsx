import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {CardList, CardListSkeleton} from '../../components/lists/CardList';
import {Button} from '../../components/primitives/Button';
import {useAppNavigation} from '../../components/useAppNavigation';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {LocationSuggestionRow} from './components/LocationSuggestionRow';
import {MapVenueRow} from './components/MapVenueRow';
import {UnlocatedNotice} from './components/UnlocatedNotice';
import {useUnlocatedVenues, type UnlocatedVenues} from './useUnlocatedVenues';

function UnlocatedVenueList({
  items,
  locateRun,
  confirmPlaces,
  dismissPlace,
}: UnlocatedVenues): ReactElement {
  const {t} = useTranslation('places');
  const navigation = useAppNavigation();
  const editLocation = (venueId: string): void =>
    navigation.navigate('VenueLocation', {venueId});

  if (items === undefined) return <CardListSkeleton />;
  if (items.length === 0) {
    return (
      <FirstSyncGuard skeleton={<CardListSkeleton />}>
        <EmptyState
          icon="map-marker-check-outline"
          tone="success"
          title={t('unlocated.doneTitle')}
          message={t('unlocated.doneMessage')}
          action={{
            label: t('unlocated.doneAction'),
            onPress: navigation.goBack,
          }}
        />
      </FirstSyncGuard>
    );
  }
  return (
    <CardList
      data={items}
      keyExtractor={({venue}) => venue.id}
      ListHeaderComponent={
        <UnlocatedNotice
          locateRun={locateRun}
          hasSuggestions={items.some(({place}) => place)}
        />
      }
      renderItem={({item: {venue, place}}) =>
        place ? (
          <LocationSuggestionRow
            venue={venue}
            place={place}
            onPress={() => editLocation(venue.id)}
            onConfirm={() => confirmPlaces([{venue, place}])}
            onDismiss={() => dismissPlace(venue.id)}
          />
        ) : (
          <MapVenueRow venue={venue} onPress={() => editLocation(venue.id)} />
        )
      }
    />
  );
}

export function UnlocatedVenuesScreen(): ReactElement {
  const {t} = useTranslation('places');
  const unlocatedVenues = useUnlocatedVenues();
  const suggestedVenues = (unlocatedVenues.items ?? []).flatMap(
    ({venue, place}) => (place ? {venue, place} : []),
  );
  return (
    <Screen
      title={t('unlocated.title')}
      footer={
        suggestedVenues.length > 1 ? (
          <Button
            icon="check-all"
            label={t('unlocated.confirmAll', {count: suggestedVenues.length})}
            onPress={() => unlocatedVenues.confirmPlaces(suggestedVenues)}
          />
        ) : undefined
      }>
      <UnlocatedVenueList {...unlocatedVenues} />
    </Screen>
  );
}
