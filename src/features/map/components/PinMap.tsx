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
import {getHomePins} from '../mapAreas';
import type {MapPin} from '../queries/selectMapData';
import {ThemedMap} from './ThemedMap';

/** A lone pin keeps its neighbouring towns in view. */
const LONE_PIN_ZOOM = 7;
const MAX_OVERVIEW_ZOOM = 12;
const CAMERA_DURATION_MS = 300;

export interface PinMapHandle {
  /** Shows the region with the most concerts, and follows it as pins arrive. */
  showHome(): void;
  showPins(pins: MapPin[]): void;
}

interface PinMapProps {
  ref: Ref<PinMapHandle>;
  pins: MapPin[];
  viewport: MapViewport;
  /** The height that the panel covers once a pin is selected. */
  panelHeight: number;
  selectedVenueIds: Set<string>;
  onSelect: (venueIds: Set<string>) => void;
  onGestureEnd: () => void;
}

function fitOverview(pins: MapPin[], viewport: MapViewport): MapCamera {
  const maxZoom = pins.length === 1 ? LONE_PIN_ZOOM : MAX_OVERVIEW_ZOOM;
  return fitCameraToMost(pins, viewport, maxZoom);
}

export function PinMap({
  ref,
  pins,
  viewport,
  panelHeight,
  selectedVenueIds,
  onSelect,
  onGestureEnd,
}: PinMapProps): ReactElement {
  const theme = useTheme();
  const {haptics} = usePlatform();
  const durationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const mapRef = useRef<MapViewHandle>(null);
  /** Null until the user moves the map. Until then, it follows the pins as they arrive. */
  const userCameraRef = useRef<MapCamera>(null);
  const homePins = useMemo(() => getHomePins(pins), [pins]);
  const homeCamera = fitOverview(homePins, viewport);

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

  function showHome(): void {
    userCameraRef.current = null;
    mapRef.current?.moveCamera(homeCamera, durationMs);
  }

  function showPins(shownPins: MapPin[]): void {
    userCameraRef.current = fitOverview(shownPins, viewport);
    mapRef.current?.moveCamera(userCameraRef.current, durationMs);
  }

  /** Zooms into a cluster, and selects it if zooming may not separate its pins. */
  function openPins(pressedPins: MapPin[]): void {
    if (pressedPins.length === 0) return onSelect(new Set());
    const currentZoom = (userCameraRef.current ?? homeCamera).zoom;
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
    if (userCameraRef.current === null) showHome();
  });
  const homeCameraKey = JSON.stringify(homeCamera);
  useEffect(() => followPins(), [homeCameraKey]);
  useImperativeHandle(ref, () => ({showHome, showPins}));

  return (
    <ThemedMap
      ref={mapRef}
      isInteractive
      initialCamera={homeCamera}
      pinOverlay={pinOverlay}
      onPress={pinIndexes =>
        openPins(pinIndexes.flatMap(index => pins[index] ?? []))
      }
      onGestureEnd={camera => {
        userCameraRef.current = camera;
        onGestureEnd();
      }}
    />
  );
}
