import {
  addProtocol,
  Map as MapLibreMap,
  setWorkerUrl,
  type GeoJSONSource,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {Protocol} from 'pmtiles';
import {
  MAX_MAP_ZOOM,
  PIN_SOURCE_ID,
  type MapViewHandle,
  type MapViewProps,
} from '../../../src/platform/MapView';

const BASEMAP_URL = `${location.origin}/basemap`;

/** The built URL of each basemap file, by its path relative to the basemap directory. */
const ASSET_URLS = import.meta.glob<string>('./**/*.{pbf,pmtiles}', {
  base: '../../../assets/basemap',
  query: '?url&no-inline',
  import: 'default',
  eager: true,
});

setWorkerUrl(workerUrl);
addProtocol('pmtiles', new Protocol().tile);

function resolveAssetUrl(url: string): string {
  const [scheme, filePath] = url.split(BASEMAP_URL);
  const assetUrl = ASSET_URLS[`.${filePath}`];
  return assetUrl ? `${scheme}${location.origin}${assetUrl}` : url;
}

async function getPressedPinIndexes({
  target: map,
  point,
}: MapMouseEvent): Promise<number[]> {
  const feature = map
    .queryRenderedFeatures(point)
    .find(({source}) => source === PIN_SOURCE_ID);
  if (!feature) return [];
  const {cluster_id: clusterId, point_count: pinCount} = feature.properties;
  if (clusterId === undefined) return [feature.properties.pinIndex];
  const pins = await map
    .getSource<GeoJSONSource>(PIN_SOURCE_ID)
    ?.getClusterLeaves(clusterId, pinCount, 0);
  return (pins ?? []).map(pin => pin.properties?.pinIndex);
}

export interface BrowserMap extends MapViewHandle {
  setStyle(props: Pick<MapViewProps, 'buildStyle' | 'pinOverlay'>): void;
  remove(): void;
}

/** Sets `data-map-state` on `container` to `idle` once the map is fully drawn. */
export function createBrowserMap(
  container: HTMLElement,
  getProps: () => MapViewProps,
): BrowserMap {
  const map = new MapLibreMap({
    ...getProps().initialCamera,
    container,
    interactive: getProps().isInteractive,
    maxZoom: MAX_MAP_ZOOM,
    attributionControl: false,
    dragRotate: false,
    fadeDuration: 0,
    transformRequest: url => ({url: resolveAssetUrl(url)}),
  });
  map.on('render', () => (container.dataset.mapState = 'rendering'));
  map.on('idle', () => (container.dataset.mapState = 'idle'));
  map.on('click', async event =>
    getProps().onPress?.(await getPressedPinIndexes(event)),
  );
  map.on('moveend', ({originalEvent}) => {
    const {lat, lng} = map.getCenter().wrap();
    if (originalEvent)
      getProps().onGestureEnd?.({center: {lat, lng}, zoom: map.getZoom()});
  });

  return {
    moveCamera: (camera, duration) => map.easeTo({...camera, duration}),
    remove: () => map.remove(),
    setStyle({buildStyle, pinOverlay}): void {
      const style = buildStyle(BASEMAP_URL);
      if (pinOverlay) {
        style.sources[PIN_SOURCE_ID] = {type: 'geojson', ...pinOverlay.source};
        style.layers.push(...pinOverlay.layers);
      }
      // The two libraries type the style with different versions of its specification.
      map.setStyle(style as StyleSpecification);
    },
  };
}
