import {orderBy, uniqBy} from 'es-toolkit';
import {
  getDistanceKm,
  isInSameMetro,
  type Coordinates,
} from '@stublight/domain/places/coordinates';
import type {DiaryCity} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../database/createPool';

/** A city in which the user goes to concerts. */
export interface VisitedPlace extends Coordinates {
  country: string;
}

/** The distance that users travel for one evening. */
export const TRAVEL_RADIUS_KM = 200;

const MAX_VISITED_PLACE_COUNT = 10;

export function listVisitedPlaces(cities: DiaryCity[]): VisitedPlace[] {
  return uniqBy(
    orderBy(cities, ['concertCount'], ['desc']),
    ({city}) => city,
  ).slice(0, MAX_VISITED_PLACE_COUNT);
}

export async function selectVisitedPlaces(
  database: Queryable,
  userId: string,
): Promise<VisitedPlace[]> {
  const {rows} = await database.query<VisitedPlace>(
    `select avg(lat) as lat, avg(lng) as lng, country from venues
     where user_id = $1 and lat is not null and merged_into_id is null
     group by round(lat), round(lng), country
     order by count(*) desc, 1, 2 limit $2`,
    [userId, MAX_VISITED_PLACE_COUNT],
  );
  return rows;
}

export function isNearVisitedPlace(
  place: Coordinates,
  visitedPlaces: Coordinates[],
): boolean {
  return visitedPlaces.some(
    visitedPlace => getDistanceKm(visitedPlace, place) <= TRAVEL_RADIUS_KM,
  );
}

export function isInVisitedCity(
  place: Coordinates,
  visitedPlaces: Coordinates[],
): boolean {
  return visitedPlaces.some(visitedPlace => isInSameMetro(visitedPlace, place));
}

export function isInVisitedCountry(
  {country}: VisitedPlace,
  visitedPlaces: VisitedPlace[],
): boolean {
  return visitedPlaces.some(visitedPlace => visitedPlace.country === country);
}
