import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import type {Queryable} from '../database/createPool';

export async function selectDiaryArtistNames(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const {rows} = await database.query<{name: string}>(
    'select name from artists where user_id = $1',
    [userId],
  );
  return rows.map(row => row.name);
}

export async function selectDiaryCompanionNames(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const {rows} = await database.query<{name: string}>(
    `select distinct jsonb_array_elements_text(companions) as name
     from concerts where user_id = $1 and deleted_at is null`,
    [userId],
  );
  return rows.map(row => row.name);
}

export async function selectDiaryVenues(
  database: Queryable,
  userId: string,
): Promise<VenueInput[]> {
  const {rows} = await database.query<VenueInput>(
    `select name, city, region, country, lat, lng, timezone,
       location_precision as "locationPrecision", place_id as "placeId"
     from venues where user_id = $1 and merged_into_id is null`,
    [userId],
  );
  return rows;
}
