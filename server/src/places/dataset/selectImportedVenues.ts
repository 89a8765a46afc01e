import findTimezone from '@photostructure/tz-lookup';
import {groupBy, uniq} from 'es-toolkit';
import {isInSameMetro} from '@stublight/domain/places/coordinates';
import type {Queryable} from '../../database/createPool';
import {getCountryName} from '../areas';
import {
  selectCitiesByNames,
  selectNearestCity,
  type City,
} from '../cityQueries';
import {toSearchKey} from '../searchKeys';
import type {PlaceVenue} from '../venueQueries';
import {buildPlaceVenue} from './buildPlaceVenue';
import type {VenueFileRow} from './parseVenueFile';

function toPlaceVenue(row: VenueFileRow, nearbyCity: City | null): PlaceVenue {
  const city = nearbyCity?.countryCode === row.country_code ? nearbyCity : null;
  return buildPlaceVenue({
    name: row.name,
    alternateNames: row.alt_names,
    city: row.city || (city?.name ?? ''),
    region: city?.region ?? '',
    country: getCountryName(row.country_code),
    countryCode: row.country_code,
    lat: row.lat,
    lng: row.lng,
    timezone: city?.timezone ?? findTimezone(row.lat, row.lng),
    locationPrecision: 'exact',
    isBundled: false,
  });
}

/** Returns the operator's venues, the latest file first, with the region and timezone of their cities. */
export async function selectImportedVenues(
  database: Queryable,
): Promise<PlaceVenue[]> {
  const rows = await selectImportedRows(database);
  const namedCities = await selectCitiesByNames(
    database,
    uniq(rows.map(row => toSearchKey(row.city))),
  );
  const citiesByName = groupBy(
    namedCities,
    city => `${city.countryCode} ${city.matchedKey}`,
  );

  const venues = [];
  for (const row of rows) {
    const nameMatches =
      citiesByName[`${row.country_code} ${toSearchKey(row.city)}`];
    const city =
      nameMatches?.find(nameMatch => isInSameMetro(nameMatch, row)) ??
      (await selectNearestCity(database, row));
    venues.push(toPlaceVenue(row, city));
  }
  return venues;
}

export async function selectImportedRows(
  database: Queryable,
): Promise<VenueFileRow[]> {
  const {rows} = await database.query<VenueFileRow>(
    'select name, alt_names, city, country_code, lat, lng from imported_venues order by position',
  );
  return rows;
}
