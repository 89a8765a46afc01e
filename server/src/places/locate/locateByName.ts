import {uniqBy} from 'es-toolkit';
import {getPlaceKey} from '@stublight/domain/places/placeConversions';
import type {Queryable} from '../../database/createPool';
import {isAreaKey} from '../areas';
import {OTHER_NAME_WEIGHT} from '../cityQueries';
import {splitLocation} from '../matchCities';
import type {VenueMatch} from '../searchVenues';
import {isNearVisitedPlace} from '../visitedPlaces';
import {chooseCity, listPlausibleCities} from './chooseCity';
import {
  listCityCandidates,
  MIN_CITY_POPULATION,
  MIN_TOWN_POPULATION,
  type CityCandidate,
} from './cityCandidates';
import {
  findUniqueVenue,
  isCommonName,
  matchVenuesInCities,
  suggestVenues,
} from './knownVenues';
import {
  listNameReadings,
  splitAtSeparators,
  type NameReading,
} from './listNameReadings';
import {isAbroad, isInDiary, type LocateContext} from './locateContext';
import {
  applyOrSuggestVenue,
  applyPlace,
  sortCities,
  suggestPlaces,
  type LocateOutcome,
} from './locateOutcome';

interface ReadingMatches extends NameReading {
  candidates: CityCandidate[];
  plausibleCities: CityCandidate[];
  venues: VenueMatch[];
}

/** From the strongest evidence to the weakest. */
const POSITION_TIERS: NameReading['position'][][] = [
  ['whole'],
  ['separated'],
  ['prefix', 'suffix'],
];

async function matchReadings(
  database: Queryable,
  text: string,
  areaKeys: string[],
  context: LocateContext,
): Promise<ReadingMatches[]> {
  const matches: ReadingMatches[] = [];
  for (const reading of listNameReadings(text)) {
    const places = await listCityCandidates(
      database,
      [...reading.parts, ...areaKeys],
      context,
    );
    const isSeparated = reading.position === 'separated';
    // Many ordinary words are some city's name in another language.
    const candidates = places.filter(
      place => isSeparated || place.nameWeight > OTHER_NAME_WEIGHT,
    );
    const plausibleCities = listPlausibleCities(candidates, context);
    const venues = await matchVenuesInCities(
      database,
      reading.name,
      candidates.filter(city => isSeparated || city.isHome || city.hasVenues),
      plausibleCities,
    );
    matches.push({...reading, candidates, plausibleCities, venues});
  }
  return matches;
}

/** Tells whether the text means `city`, or may only share a word with it, as "Lincoln Center" does. */
function isEvidenceOfCity(
  {parts, position}: NameReading,
  city: CityCandidate,
  context: LocateContext,
): boolean {
  const isHome = city.isHome || !isAbroad(city, context);
  if (isHome && isInDiary(city, context)) return true;
  const isLargeHomeCity =
    isHome && !city.isCounty && city.population >= MIN_CITY_POPULATION;
  switch (position) {
    case 'whole':
      return parts.length > 1 || isLargeHomeCity;
    case 'separated':
      return isHome || city.hasVenues || city.nameWeight > OTHER_NAME_WEIGHT;
    case 'suffix':
      return isLargeHomeCity;
    case 'prefix':
      return false;
  }
}

/** Returns the cities that the text gives evidence of. */
function listEvidentCities(
  readings: ReadingMatches[],
  context: LocateContext,
): CityCandidate[] {
  const listCities = (positions: NameReading['position'][]): CityCandidate[] =>
    uniqBy(
      readings
        .filter(reading => positions.includes(reading.position))
        .flatMap(reading =>
          reading.plausibleCities.filter(city =>
            isEvidenceOfCity(reading, city, context),
          ),
        ),
      getPlaceKey,
    );
  return POSITION_TIERS.map(listCities).find(cities => cities.length > 0) ?? [];
}

/** Locates a venue whose row states no city. Its name can hold one. */
export async function locateByName(
  database: Queryable,
  text: string,
  areaKeys: string[],
  context: LocateContext,
): Promise<LocateOutcome> {
  const namedVenue = await findUniqueVenue(database, text, areaKeys, context);
  if (namedVenue) return applyPlace(namedVenue);

  const readings = await matchReadings(database, text, areaKeys, context);
  const venues = uniqBy(
    readings.flatMap(reading => reading.venues),
    getPlaceKey,
  );
  if (venues[0] && venues.length === 1)
    return applyOrSuggestVenue(
      venues[0],
      readings.flatMap(reading =>
        reading.venues.length > 0 ? reading.plausibleCities : [],
      ),
    );

  // What follows the first separator can be a remark or a state: "Verizon Center (NH)".
  const [name = '', ...remarks] = splitAtSeparators(text);
  const nameAreaKeys = [
    ...areaKeys,
    ...splitLocation(remarks.join()).filter(isAreaKey),
  ];
  const leadingVenue =
    remarks.length > 0 &&
    (await findUniqueVenue(database, name, nameAreaKeys, context));
  const namesTown = readings.some(
    ({position, candidates}) =>
      position === 'separated' &&
      candidates.some(
        city => city.isHome || city.population >= MIN_TOWN_POPULATION,
      ),
  );
  if (leadingVenue && !namesTown) return applyPlace(leadingVenue);

  const evidentCities = listEvidentCities(readings, context);
  const city = chooseCity(evidentCities, context);
  // In "MSG - Paramount", a known venue speaks against the town.
  if (city && (!leadingVenue || city.hasVenues)) return applyPlace(city);

  const nearbyCities = readings
    .flatMap(reading => reading.plausibleCities)
    .filter(place => isNearVisitedPlace(place, context.visitedPlaces));
  const similarVenues = await suggestVenues(
    database,
    name,
    nameAreaKeys,
    context,
  );
  const cities = [
    ...sortCities(evidentCities, context),
    ...sortCities(nearbyCities, context),
  ];
  // Many ordinary words name a small town: "Hill Country BBQ" is not in Hill.
  const likelyPlaces = [
    ...similarVenues.filter(venue => !venue.isCorrected && !isCommonName(name)),
    ...cities.filter(
      town => !town.isCounty && town.population >= MIN_TOWN_POPULATION,
    ),
  ].filter(place => !isAbroad(place, context));
  return suggestPlaces([...venues, ...similarVenues, ...cities], likelyPlaces);
}
