import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {CardList, CardListSkeleton} from '../../components/lists/CardList';
import {Button} from '../../components/primitives/Button';
import {useAppNavigation} from '../../components/useAppNavigation';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {LocationSuggestionRow} from './components/LocationSuggestionRow';
import {MapVenueRow} from './components/MapVenueRow';
import {UnlocatedNotice} from './components/UnlocatedNotice';
import {
  useUnlocatedVenues,
  type UnlocatedVenue,
  type UnlocatedVenues,
} from './useUnlocatedVenues';

const SECTION_ICONS = {
  likely: 'map-marker-check-outline',
  guesses: 'map-marker-question-outline',
  unknown: 'map-marker-off-outline',
} as const;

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
  const renderRow = ({venue, place}: UnlocatedVenue): ReactElement =>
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
    );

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
  const hasSuggestions = items.some(({place}) => place);
  return (
    <CardList
      data={items}
      keyExtractor={({venue}) => venue.id}
      ListHeaderComponent={
        <UnlocatedNotice
          locateRun={locateRun}
          hasSuggestions={hasSuggestions}
        />
      }
      renderItem={({item, index}) =>
        hasSuggestions && item.section !== items[index - 1]?.section ? (
          <Section
            icon={SECTION_ICONS[item.section]}
            title={t(`unlocated.sections.${item.section}`)}>
            {renderRow(item)}
          </Section>
        ) : (
          renderRow(item)
        )
      }
    />
  );
}

export function UnlocatedVenuesScreen(): ReactElement {
  const {t} = useTranslation('places');
  const unlocatedVenues = useUnlocatedVenues();
  const likelyVenues = (unlocatedVenues.items ?? []).flatMap(
    ({venue, section, place}) =>
      section === 'likely' && place ? {venue, place} : [],
  );
  return (
    <Screen
      title={t('unlocated.title')}
      footer={
        likelyVenues.length > 1 ? (
          <Button
            icon="check-all"
            label={t('unlocated.confirmLikely', {count: likelyVenues.length})}
            onPress={() => unlocatedVenues.confirmPlaces(likelyVenues)}
          />
        ) : undefined
      }>
      <UnlocatedVenueList {...unlocatedVenues} />
    </Screen>
  );
}
