import findTimezone from '@photostructure/tz-lookup';
import {
  isInSameMetro,
  type Coordinates,
} from '@stublight/domain/places/coordinates';
import type {Place, TypedVenue} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../../database/createPool';
import {findCountryName, isAreaKey} from '../areas';
import {selectNearestCity} from '../cityQueries';
import {splitLocation} from '../matchCities';
import {listPlausibleCities} from './chooseCity';
import {listCityCandidates} from './cityCandidates';
import {locateByName} from './locateByName';
import type {LocateContext} from './locateContext';
import {locateInCity} from './locateInCity';
import {applyPlace, type LocateOutcome} from './locateOutcome';

async function locateByCoordinates(
  database: Queryable,
  venue: TypedVenue,
  coordinates: Coordinates,
): Promise<Place> {
  const nearestCity = await selectNearestCity(database, coordinates);
  const country = findCountryName(venue.country) ?? nearestCity?.country ?? '';
  // At a border, the nearest city can be abroad.
  const city = nearestCity?.country === country ? nearestCity : null;
  return {
    ...coordinates,
    placeId: null,
    name: venue.name,
    city: city?.name ?? venue.city,
    region: city?.region ?? venue.region,
    country,
    countryCode: city?.countryCode ?? '',
    timezone:
      city && isInSameMetro(city, coordinates)
        ? city.timezone
        : findTimezone(coordinates.lat, coordinates.lng),
    locationPrecision: 'exact',
  };
}

/** Applies the rule of docs/places.md: a place on evidence, and otherwise suggestions. */
export async function locateVenue(
  database: Queryable,
  venue: TypedVenue,
  context: LocateContext,
): Promise<LocateOutcome> {
  const {city, region, country, coordinates} = venue;
  if (coordinates)
    return applyPlace(await locateByCoordinates(database, venue, coordinates));

  const parts = splitLocation([city, region, country].join());
  const [cityKey] = splitLocation(city);
  const candidates = cityKey
    ? await listCityCandidates(database, parts, context)
    : [];
  // The city field can hold only an area, such as "UK".
  if (
    !cityKey ||
    (isAreaKey(cityKey) &&
      listPlausibleCities(candidates, context).length === 0)
  )
    return locateByName(database, venue.name, parts.filter(isAreaKey), context);

  // Beside a city, a bracket holds a room or a remark: "YES (Pink Room)".
  const name = venue.name.replace(/ \(.*/, '');
  return locateInCity(database, {name, parts, candidates}, context);
}
