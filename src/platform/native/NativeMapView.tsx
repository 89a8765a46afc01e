import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  type CameraRef,
  type GeoJSONSourceRef,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type {NativeSyntheticEvent} from 'react-native';
import type {MapCamera} from '@stublight/domain/places/fitCamera';
import {MAX_MAP_ZOOM, PIN_SOURCE_ID, type MapViewProps} from '../MapView';
import {loadBasemapUrl} from './loadBasemapUrl';

function toCameraStop({center, zoom}: MapCamera): {
  center: [number, number];
  zoom: number;
} {
  return {center: [center.lng, center.lat], zoom};
}

export function NativeMapView({
  ref,
  buildStyle,
  initialCamera,
  isInteractive,
  pinOverlay,
  onPress,
  onGestureEnd,
  onLoadError,
}: MapViewProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const sourceRef = useRef<GeoJSONSourceRef>(null);
  const [basemapUrl, setBasemapUrl] = useState<string>();
  const mapStyle = useMemo(
    () => basemapUrl && buildStyle(basemapUrl),
    [basemapUrl, buildStyle],
  );
  const reportLoadError = useEffectEvent(onLoadError);

  useEffect(() => {
    loadBasemapUrl().then(setBasemapUrl, () => reportLoadError());
  }, []);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, duration) =>
      cameraRef.current?.easeTo({...toCameraStop(camera), duration}),
  }));

  async function reportPinPress(
    event: NativeSyntheticEvent<PressEventWithFeatures>,
  ): Promise<void> {
    event.stopPropagation();
    const features = event.nativeEvent.features.slice(0, 1);
    const {cluster_id: clusterId, point_count: pinCount} =
      features[0]?.properties ?? {};
    const pins =
      clusterId === undefined
        ? features
        : await sourceRef.current?.getClusterLeaves(clusterId, pinCount, 0);
    onPress?.((pins ?? []).map(pin => pin.properties?.pinIndex));
  }

  if (!mapStyle) return null;
  return (
    <MapLibreMap
      mapStyle={mapStyle}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onPress={() => onPress?.([])}
      onRegionDidChange={({nativeEvent: {center, zoom, userInteraction}}) => {
        if (userInteraction)
          onGestureEnd?.({center: {lng: center[0], lat: center[1]}, zoom});
      }}>
      <Camera
        ref={cameraRef}
        initialViewState={toCameraStop(initialCamera)}
        maxZoom={MAX_MAP_ZOOM}
      />
      {pinOverlay && (
        <GeoJSONSource
          ref={sourceRef}
          id={PIN_SOURCE_ID}
          onPress={reportPinPress}
          {...pinOverlay.source}>
          {pinOverlay.layers.map(layer => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      )}
    </MapLibreMap>
  );
}
