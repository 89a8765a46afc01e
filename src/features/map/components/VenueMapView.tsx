import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Scrim} from '../../../components/artwork/Scrim';
import {TabHeader} from '../../../components/layout/TabHeader';
import {IconButton} from '../../../components/primitives/IconButton';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import type {MapData, MapFilter} from '../queries/selectMapData';
import {useVisibleLayout} from '../useVisibleLayout';
import {PinMap, type PinMapHandle} from './PinMap';
import {SelectionPanel} from './SelectionPanel';
import {UnlocatedVenuesRow} from './UnlocatedVenuesRow';

const PANEL_HEIGHT_RATIO = 0.44;

interface VenueMapViewProps {
  data: MapData;
  filter: MapFilter;
  subheader: ReactNode;
  onShowList: () => void;
}

export function VenueMapView({
  data,
  filter,
  subheader,
  onShowList,
}: VenueMapViewProps): ReactElement {
  const {t} = useTranslation('map');
  const mapRef = useRef<PinMapHandle>(null);
  const [mapLayout, handleMapLayout] = useVisibleLayout();
  const [uncoveredLayout, handleUncoveredLayout] = useVisibleLayout();
  const [selectedVenueIds, setSelectedVenueIds] = useState(new Set<string>());
  const selectedVenues = data.venues.filter(venue =>
    selectedVenueIds.has(venue.id),
  );
  const viewport = mapLayout &&
    uncoveredLayout && {
      width: mapLayout.width,
      height: mapLayout.height,
      insetTop: uncoveredLayout.y,
      insetBottom:
        mapLayout.height - uncoveredLayout.y - uncoveredLayout.height,
    };
  const panelHeight = (viewport?.height ?? 0) * PANEL_HEIGHT_RATIO;

  // A new filter's pins can all be outside the current view.
  useEffect(() => mapRef.current?.fitAllPins(), [filter]);

  function clearSelection(): void {
    setSelectedVenueIds(new Set());
  }

  function showAllPins(): void {
    clearSelection();
    mapRef.current?.fitAllPins();
  }

  return (
    <View testID="map-tab" style={styles.fill} onLayout={handleMapLayout}>
      {viewport && (
        <PinMap
          ref={mapRef}
          pins={data.pins}
          viewport={viewport}
          panelHeight={panelHeight}
          selectedVenueIds={selectedVenueIds}
          onSelect={setSelectedVenueIds}
        />
      )}
      <View>
        <View pointerEvents="none" style={styles.scrim}>
          <Scrim />
        </View>
        <TabHeader title={t('title')}>
          <IconButton
            icon="format-list-bulleted"
            label={t('showList')}
            onPress={onShowList}
          />
          <IconButton
            icon="fit-to-screen-outline"
            label={t('showAllPins')}
            onPress={showAllPins}
          />
        </TabHeader>
        {subheader}
      </View>
      <View
        testID="uncovered-map"
        pointerEvents="none"
        style={styles.fill}
        onLayout={handleUncoveredLayout}
      />
      {data.unlocatedVenueCount > 0 && (
        <View style={styles.footer}>
          <UnlocatedVenuesRow count={data.unlocatedVenueCount} />
        </View>
      )}
      {viewport && selectedVenues.length > 0 && (
        <SelectionPanel
          key={selectedVenues[0]?.id}
          venues={selectedVenues}
          filter={filter}
          heights={{
            collapsed: panelHeight,
            expanded: viewport.height - viewport.insetTop,
          }}
          onClose={clearSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '180%',
    transform: [{scaleY: -1}],
  },
  footer: {marginHorizontal: SCREEN_GUTTER, marginBottom: 26},
});
