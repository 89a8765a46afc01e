import {
  getDistanceKm,
  type Coordinates,
} from '@stublight/domain/places/coordinates';
import type {Queryable} from '../database/createPool';

/** A city in which the user goes to concerts. */
export interface UsualPlace extends Coordinates {
  country: string;
}

/** The distance that users travel for one evening. */
export const TRAVEL_RADIUS_KM = 200;

const MAX_USUAL_PLACE_COUNT = 10;

export async function selectUsualPlaces(
  database: Queryable,
  userId: string,
): Promise<UsualPlace[]> {
  const {rows} = await database.query<UsualPlace>(
    `select avg(lat) as lat, avg(lng) as lng, country from venues
     where user_id = $1 and lat is not null and merged_into_id is null
     group by round(lat), round(lng), country
     order by count(*) desc, 1, 2 limit $2`,
    [userId, MAX_USUAL_PLACE_COUNT],
  );
  return rows;
}

export function isNearUsualPlace(
  place: Coordinates,
  usualPlaces: Coordinates[],
): boolean {
  return usualPlaces.some(
    usualPlace => getDistanceKm(usualPlace, place) <= TRAVEL_RADIUS_KM,
  );
}

export function isInUsualCountry(
  {country}: UsualPlace,
  usualPlaces: UsualPlace[],
): boolean {
  return usualPlaces.some(usualPlace => usualPlace.country === country);
}
