import {maxBy, memoize, sumBy} from 'es-toolkit';
import {getDistanceKm} from '@stublight/domain/places/coordinates';
import {rankCities, rankCountries} from '@stublight/domain/stats/rankings';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import type {MapPin, MapVenue} from './queries/selectMapData';

/** A city or country that the camera can move to. */
export interface MapArea {
  key: string;
  kind: 'city' | 'country';
  name: string;
  pins: MapPin[];
}

const MAX_CITY_COUNT = 5;
const HOME_RADIUS_KM = 500;
const MAX_CENTER_CANDIDATE_COUNT = 20;

/** Returns the pins of the region that holds the most concerts. `pins` has the most visited first. */
export function getHomePins(pins: MapPin[]): MapPin[] {
  const centers: MapPin[] = [];
  for (const pin of pins) {
    if (centers.length === MAX_CENTER_CANDIDATE_COUNT) break;
    if (centers.every(center => getDistanceKm(center, pin) > HOME_RADIUS_KM))
      centers.push(pin);
  }
  const regions = centers.map(center =>
    pins.filter(pin => getDistanceKm(center, pin) <= HOME_RADIUS_KM),
  );
  return maxBy(regions, region => sumBy(region, pin => pin.concertCount)) ?? [];
}

/** Returns the top cities, then every country. */
export function listMapAreas(pins: MapPin[]): MapArea[] {
  const venues = pins.flatMap(pin => pin.venues);
  const filterPins = (isInArea: (venue: MapVenue) => boolean): MapPin[] =>
    pins.filter(pin => pin.venues.some(isInArea));

  const cities = rankCities(venues)
    .slice(0, MAX_CITY_COUNT)
    .map(({name, venueIds}): MapArea => {
      const ids = new Set(venueIds);
      return {
        key: `city ${venueIds[0]}`,
        kind: 'city',
        name,
        pins: filterPins(venue => ids.has(venue.id)),
      };
    });
  const normalizeCountry = memoize(normalizeText);
  const countries = rankCountries(venues).map(({name}): MapArea => ({
    key: `country ${name}`,
    kind: 'country',
    name,
    pins: filterPins(
      venue => normalizeCountry(venue.country) === normalizeCountry(name),
    ),
  }));
  return [...cities, ...countries];
}
