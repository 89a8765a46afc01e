import {
  useEffect,
  useMemo,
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
import {listMapAreas, type MapArea} from '../mapAreas';
import type {MapData, MapFilter} from '../queries/selectMapData';
import {useVisibleLayout} from '../useVisibleLayout';
import {MapAreaChips} from './MapAreaChips';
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
  const areas = useMemo(() => listMapAreas(data.pins), [data.pins]);
  const [shownArea, setShownArea] = useState<MapArea>();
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
  useEffect(() => mapRef.current?.showHome(), [filter]);

  function selectVenues(venueIds: Set<string>): void {
    setSelectedVenueIds(venueIds);
    setShownArea(undefined);
  }

  function clearSelection(): void {
    selectVenues(new Set());
  }

  function showHome(): void {
    clearSelection();
    mapRef.current?.showHome();
  }

  function showAllPins(): void {
    clearSelection();
    mapRef.current?.showPins(data.pins);
  }

  function showArea(area: MapArea): void {
    setShownArea(area);
    mapRef.current?.showPins(area.pins);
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
          onSelect={selectVenues}
          onGestureEnd={() => setShownArea(undefined)}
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
        pointerEvents="box-none"
        style={styles.uncoveredMap}
        onLayout={handleUncoveredLayout}>
        <IconButton
          icon="crosshairs-gps"
          color="accentText"
          label={t('recentre')}
          onPress={showHome}
        />
      </View>
      <View pointerEvents="box-none" style={styles.footer}>
        {data.pins.length > 1 && (
          <MapAreaChips
            areas={areas}
            shownArea={shownArea}
            onSelect={showArea}
          />
        )}
        {data.unlocatedVenueCount > 0 && (
          <UnlocatedVenuesRow count={data.unlocatedVenueCount} />
        )}
      </View>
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
    top: -1,
    left: 0,
    right: 0,
    height: '165%',
    transform: [{scaleY: -1}],
  },
  uncoveredMap: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: SCREEN_GUTTER,
    paddingBottom: 8,
  },
  footer: {gap: 6, marginHorizontal: SCREEN_GUTTER, marginBottom: 26},
});
