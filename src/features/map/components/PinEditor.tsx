import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {
  getDistanceKm,
  type Coordinates,
} from '@stublight/domain/places/coordinates';
import {formatCoordinates} from '@stublight/domain/places/parseCoordinates';
import type {VenueLocation} from '@stublight/domain/places/placeConversions';
import {Card} from '../../../components/primitives/Card';
import {ListRow} from '../../../components/primitives/ListRow';
import {formatFullLocation} from '../formatFullLocation';
import {CenterMarker} from './CenterMarker';
import {ThemedMap} from './ThemedMap';

const INITIAL_ZOOM = 9;

/** A zoom or a tap reports the centre again, with rounding noise. */
const MIN_MOVE_KM = 0.005;

interface PinEditorProps {
  location: VenueLocation;
  coordinates: Coordinates;
  onMove: (coordinates: Coordinates) => void;
}

/** A map that the user drags beneath a fixed pin. */
export function PinEditor({
  location,
  coordinates,
  onMove,
}: PinEditorProps): ReactElement {
  const {t} = useTranslation('places');
  const isExact = location.locationPrecision === 'exact';
  return (
    <Card style={styles.card}>
      <View testID="pin-editor-map" style={styles.map}>
        <ThemedMap
          isInteractive
          initialCamera={{center: coordinates, zoom: INITIAL_ZOOM}}
          onGestureEnd={({center}) => {
            if (getDistanceKm(center, coordinates) > MIN_MOVE_KM)
              onMove(center);
          }}>
          <CenterMarker isExact={isExact} />
        </ThemedMap>
      </View>
      <Divider />
      <View style={styles.caption}>
        <ListRow
          title={formatFullLocation(location) || t('editor.droppedPin')}
          subtitle={
            isExact ? formatCoordinates(coordinates) : t('editor.dragHint')
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, padding: 0, overflow: 'hidden'},
  map: {flex: 1},
  caption: {paddingHorizontal: 16},
});
