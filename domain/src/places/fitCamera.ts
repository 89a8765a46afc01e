import {clamp, maxBy} from 'es-toolkit';
import {toRadians, type Coordinates} from './coordinates';

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** A map's size in points, with the heights that other views cover. */
export interface MapViewport {
  width: number;
  height: number;
  insetTop: number;
  insetBottom: number;
}

/** MapLibre's width of the world at zoom 0. */
const WORLD_SIZE = 512;
const PIN_MARGIN = 52;
const MAX_MERCATOR_LAT = 85;

/** Returns the Web Mercator y, from -0.5 in the south to 0.5 in the north. */
function projectLat(lat: number): number {
  const radians = toRadians(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT));
  return Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function unprojectLat(y: number): number {
  return (Math.atan(Math.sinh(y * 2 * Math.PI)) * 180) / Math.PI;
}

/** Returns the narrowest range that holds all `lngs`. It can cross the antimeridian. */
function getLngRange(lngs: number[]): {west: number; span: number} {
  const sortedLngs = [...lngs].sort((first, second) => first - second);
  const wrappedEast = Math.max(...lngs) - 360;
  const gaps = sortedLngs.map((lng, index) => ({
    end: lng,
    size: lng - (sortedLngs[index - 1] ?? wrappedEast),
  }));
  const widestGap = maxBy(gaps, gap => gap.size) ?? {end: 0, size: 360};
  return {west: widestGap.end, span: Math.max(0, 360 - widestGap.size)};
}

/** Returns the camera that centres non-empty `points` in the uncovered part of `viewport`. */
export function fitCamera(
  points: Coordinates[],
  {width, height, insetTop, insetBottom}: MapViewport,
  maxZoom: number,
): MapCamera {
  const {west, span} = getLngRange(points.map(point => point.lng));
  const ys = points.map(point => projectLat(point.lat));
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];

  const freeWidth = Math.max(1, width - 2 * PIN_MARGIN);
  const freeHeight = Math.max(
    1,
    height - insetTop - insetBottom - 2 * PIN_MARGIN,
  );
  const fittingWorldSize = Math.min(
    freeWidth / (span / 360),
    freeHeight / (maxY - minY),
  );
  const zoom = Math.min(maxZoom, Math.log2(fittingWorldSize / WORLD_SIZE));

  const offsetY = (insetTop - insetBottom) / 2 / (WORLD_SIZE * 2 ** zoom);
  const lng = west + span / 2;
  return {
    center: {
      lat: unprojectLat((minY + maxY) / 2 + offsetY),
      lng: lng > 180 ? lng - 360 : lng,
    },
    zoom,
  };
}

/**
 * Like `fitCamera`, for `points` in descending importance. MapLibre cannot zoom
 * out past the world's height, so on a tall screen it drops points that do not fit.
 */
export function fitCameraToMost(
  points: Coordinates[],
  viewport: MapViewport,
  maxZoom: number,
): MapCamera {
  const maxSpan =
    (360 * (viewport.width - 2 * PIN_MARGIN)) /
    Math.max(WORLD_SIZE, viewport.height);
  const firstLng = points[0]?.lng ?? 0;
  let [minOffset, maxOffset] = [0, 0];
  const fittingPoints = [];
  for (const point of points) {
    const offset = ((point.lng - firstLng + 540) % 360) - 180;
    if (
      offset !== 0 &&
      Math.max(maxOffset, offset) - Math.min(minOffset, offset) > maxSpan
    )
      continue;
    minOffset = Math.min(minOffset, offset);
    maxOffset = Math.max(maxOffset, offset);
    fittingPoints.push(point);
  }
  return fitCamera(fittingPoints, viewport, maxZoom);
}
