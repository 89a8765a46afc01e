import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
import {getCoordinates} from '@stublight/domain/places/venueLocation';
import {Section} from '../../components/layout/Section';
import {Card} from '../../components/primitives/Card';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {useAppNavigation} from '../../components/useAppNavigation';
import {CenterMarker} from './components/CenterMarker';
import {ThemedMap} from './components/ThemedMap';
import {openDirections} from './openDirections';

const ZOOM = 7;

interface VenueMapSectionProps {
  venue: VenueSummary;
  /** False on a screen whose footer offers directions. */
  hasDirections?: boolean;
}

export function VenueMapSection({
  venue,
  hasDirections = true,
}: VenueMapSectionProps): ReactElement {
  const {t} = useTranslation('map');
  const navigation = useAppNavigation();
  const center = getCoordinates(venue);
  const precision =
    venue.locationPrecision === 'city' && venue.placeId !== null
      ? 'approximate'
      : venue.locationPrecision;
  const editLocation = (): void =>
    navigation.navigate('VenueLocation', {venueId: venue.id});
  const directionsRow = hasDirections && (
    <ListRow
      icon="directions"
      title={t('section.directions')}
      subtitle={t(`section.precision.${precision}`)}
      onPress={() => openDirections(venue)}
    />
  );

  if (center === null) {
    return (
      <Section icon="map-outline" title={t('section.title')}>
        <ListCard>
          <ListRow
            icon="map-marker-plus-outline"
            title={t('section.setLocation')}
            subtitle={t('section.unlocated')}
            onPress={editLocation}
          />
          {directionsRow}
        </ListCard>
      </Section>
    );
  }
  return (
    <Section
      icon="map-outline"
      title={t('section.title')}
      action={{label: t('section.movePin'), onPress: editLocation}}>
      <Card style={styles.card}>
        <View style={styles.map}>
          <ThemedMap
            key={`${center.lat} ${center.lng}`}
            isInteractive={false}
            initialCamera={{center, zoom: ZOOM}}>
            <CenterMarker isExact={venue.locationPrecision === 'exact'} />
          </ThemedMap>
        </View>
        {hasDirections && (
          <>
            <Divider />
            <View style={styles.row}>{directionsRow}</View>
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  map: {height: 168},
  row: {paddingHorizontal: 16},
});
