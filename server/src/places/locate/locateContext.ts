import {union} from 'es-toolkit';
import {MAX_AUTOMATIC_TIMESTAMP} from '@stublight/domain/places/locateTasks';
import type {
  DiaryCity,
  LocateDiary,
  Place,
} from '@stublight/domain/places/placeSchemas';
import {
  rankCountries,
  sumConcertCounts,
} from '@stublight/domain/stats/rankings';
import type {Queryable} from '../../database/createPool';
import {toCanonicalTimezone} from '../toCanonicalTimezone';
import {
  listVisitedPlaces,
  selectVisitedPlaces,
  type VisitedPlace,
} from '../visitedPlaces';

export interface DiaryEvidence {
  /** Empty if the device's timezone names no country. */
  deviceCountries: string[];
  diaryCities: DiaryCity[];
  /** The number of concerts that are in none of `diaryCities`. */
  unlocatedConcertCount: number;
  visitedPlaces: VisitedPlace[];
}

export interface LocateContext {
  /** English names. Empty when neither the device nor the diary tells. */
  homeCountries: string[];
  diaryCities: DiaryCity[];
  /** Only orders and limits suggestions. */
  visitedPlaces: VisitedPlace[];
}

const MIN_HOME_SHARE = 0.2;

async function selectDeviceCountries(
  database: Queryable,
  timezone: string | undefined,
): Promise<string[]> {
  if (timezone === undefined) return [];
  const {rows} = await database.query<{country: string}>(
    'select country from timezone_countries where timezone = $1',
    [toCanonicalTimezone(timezone)],
  );
  return rows.map(row => row.country);
}

/** An automatic pin without `canonical_city` is an unchecked guess, so it is no evidence. */
export async function selectDiaryEvidence(
  database: Queryable,
  userId: string,
  timezone: string | undefined,
): Promise<DiaryEvidence> {
  const {rows} = await database.query<DiaryCity & {isLocated: boolean}>(
    `select coalesce(canonical_city, city) as city, region, country, avg(lat) as lat, avg(lng) as lng,
       lat is not null and (
         canonical_city is not null
         or coalesce((venues.field_timestamps ->> 'lat')::bigint > $2, true)
       ) as "isLocated",
       sum(concert_count)::integer as "concertCount"
     from (
       select venue_id, count(*) as concert_count from concerts
       where user_id = $1 and deleted_at is null group by venue_id
     ) visits
     join venues on venues.user_id = $1 and venues.id = venue_id
     group by 1, region, country, "isLocated"`,
    [userId, MAX_AUTOMATIC_TIMESTAMP],
  );
  return {
    deviceCountries: await selectDeviceCountries(database, timezone),
    diaryCities: rows.filter(row => row.isLocated),
    unlocatedConcertCount: sumConcertCounts(rows.filter(row => !row.isLocated)),
    visitedPlaces: await selectVisitedPlaces(database, userId),
  };
}

/** Returns the evidence of a diary that the device sent. */
export async function buildDiaryEvidence(
  database: Queryable,
  {cities, unlocatedConcertCount}: LocateDiary,
  timezone: string | undefined,
): Promise<DiaryEvidence> {
  return {
    deviceCountries: await selectDeviceCountries(database, timezone),
    diaryCities: cities,
    unlocatedConcertCount,
    visitedPlaces: listVisitedPlaces(cities),
  };
}

/** Home is the device's country and any that holds a fifth of the diary. */
export function buildLocateContext({
  deviceCountries,
  diaryCities,
  unlocatedConcertCount,
  visitedPlaces,
}: DiaryEvidence): LocateContext {
  const totalCount = sumConcertCounts(diaryCities) + unlocatedConcertCount;
  const diaryCountries = rankCountries(diaryCities)
    .filter(({concertCount}) => concertCount / totalCount >= MIN_HOME_SHARE)
    .map(country => country.name);
  return {
    homeCountries: union(deviceCountries, diaryCountries),
    diaryCities,
    visitedPlaces,
  };
}

/** Nothing is abroad while home is unknown. */
export function isAbroad(
  {country}: Place,
  {homeCountries}: LocateContext,
): boolean {
  return homeCountries.length > 0 && !homeCountries.includes(country);
}

export function isInDiary(place: Place, {diaryCities}: LocateContext): boolean {
  return diaryCities.some(
    ({city, region, country}) =>
      city === place.city &&
      country === place.country &&
      (region === place.region || region === ''),
  );
}
