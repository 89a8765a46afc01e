import {
  toRadians,
  type Coordinates,
} from '@stublight/domain/places/coordinates';

const KM_PER_DEGREE = 111;

/** Returns a PostgreSQL `box[]` literal with a box around each point. Longitude is x. */
export function buildBoxArray(points: Coordinates[], radiusKm: number): string {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const boxes = points.map(({lat, lng}) => {
    const lngRadius = latRadius / Math.cos(toRadians(lat));
    return `(${lng - lngRadius},${lat - latRadius}),(${lng + lngRadius},${lat + latRadius})`;
  });
  return `{${boxes.join(';')}}`;
}
