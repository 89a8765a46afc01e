import type {
  CircleLayerSpecification,
  GeoJSONSourceProps,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type {Ref} from 'react';
import type {MapCamera} from '@stublight/domain/places/fitCamera';

export const PIN_SOURCE_ID = 'pins';

/** Separates venues 300 m apart. The bundled tiles have no streets, so a closer view would add nothing. */
export const MAX_MAP_ZOOM = 13;

export interface PinOverlay {
  /** Each feature has a numeric `pinIndex` property. */
  source: Pick<
    GeoJSONSourceProps,
    | 'data'
    | 'cluster'
    | 'clusterRadius'
    | 'clusterMaxZoom'
    | 'clusterProperties'
  >;
  layers: (CircleLayerSpecification | SymbolLayerSpecification)[];
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera, durationMs: number): void;
}

/** A map over the bundled basemap that fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Takes the URL of the basemap directory. A new function restyles the map. */
  buildStyle: (basemapUrl: string) => StyleSpecification;
  initialCamera: MapCamera;
  isInteractive: boolean;
  pinOverlay?: PinOverlay;
  /** Takes the `pinIndex` of the pressed pin, of each pin in the pressed cluster, or none. */
  onPress?: (pinIndexes: number[]) => void;
  /** Runs when the camera comes to rest after a gesture. */
  onGestureEnd?: (camera: MapCamera) => void;
  onLoadError: () => void;
}
