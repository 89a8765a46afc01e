import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {
  fitCamera,
  fitCameraToMost,
  type MapCamera,
  type MapViewport,
} from '@stublight/domain/places/fitCamera';
import {MAX_MAP_ZOOM, type MapViewHandle} from '../../../platform/MapView';
import {usePlatform} from '../../../platform/PlatformContext';
import {useTheme} from '../../../theme/ThemeContext';
import {buildPinOverlay} from '../buildPinOverlay';
import type {MapPin} from '../queries/selectMapData';
import {ThemedMap} from './ThemedMap';

const MAX_OVERVIEW_ZOOM = 7;
const CAMERA_DURATION_MS = 300;

export interface PinMapHandle {
  fitAllPins(): void;
}

interface PinMapProps {
  ref: Ref<PinMapHandle>;
  pins: MapPin[];
  viewport: MapViewport;
  /** The height that the panel covers once a pin is selected. */
  panelHeight: number;
  selectedVenueIds: Set<string>;
  onSelect: (venueIds: Set<string>) => void;
}

export function PinMap({
  ref,
  pins,
  viewport,
  panelHeight,
  selectedVenueIds,
  onSelect,
}: PinMapProps): ReactElement {
  const theme = useTheme();
  const {haptics} = usePlatform();
  const durationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const mapRef = useRef<MapViewHandle>(null);
  /** Null until the user moves the map. Until then, it follows the pins as they arrive. */
  const userCameraRef = useRef<MapCamera>(null);
  const overviewCamera = fitCameraToMost(pins, viewport, MAX_OVERVIEW_ZOOM);

  const pinOverlay = useMemo(() => {
    const selectedPins = pins.filter(pin =>
      pin.venues.some(venue => selectedVenueIds.has(venue.id)),
    );
    return buildPinOverlay(
      pins,
      selectedPins.length > 0 ? selectedPins : pins.slice(0, 1),
      theme,
    );
  }, [pins, selectedVenueIds, theme]);

  function fitAllPins(): void {
    userCameraRef.current = null;
    mapRef.current?.moveCamera(overviewCamera, durationMs);
  }

  /** Zooms into a cluster, and selects it if zooming may not separate its pins. */
  function openPins(pressedPins: MapPin[]): void {
    if (pressedPins.length === 0) return onSelect(new Set());
    const currentZoom = (userCameraRef.current ?? overviewCamera).zoom;
    const maxZoom = pressedPins.length === 1 ? currentZoom : MAX_MAP_ZOOM;
    const selectionCamera = fitCamera(
      pressedPins,
      {...viewport, insetBottom: panelHeight},
      maxZoom,
    );
    const isSelected = selectionCamera.zoom === maxZoom;
    const venues = isSelected ? pressedPins.flatMap(pin => pin.venues) : [];

    userCameraRef.current = isSelected
      ? selectionCamera
      : fitCamera(pressedPins, viewport, maxZoom);
    mapRef.current?.moveCamera(userCameraRef.current, durationMs);
    haptics.playSelection();
    onSelect(new Set(venues.map(venue => venue.id)));
  }

  const followPins = useEffectEvent(() => {
    if (userCameraRef.current === null) fitAllPins();
  });
  const overviewKey = JSON.stringify(overviewCamera);
  useEffect(() => followPins(), [overviewKey]);
  useImperativeHandle(ref, () => ({fitAllPins}));

  return (
    <ThemedMap
      ref={mapRef}
      isInteractive
      initialCamera={overviewCamera}
      pinOverlay={pinOverlay}
      onPress={pinIndexes =>
        openPins(pinIndexes.flatMap(index => pins[index] ?? []))
      }
      onGestureEnd={camera => {
        userCameraRef.current = camera;
      }}
    />
  );
}
