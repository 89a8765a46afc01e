import {groupBy, meanBy, orderBy, partition, pick} from 'es-toolkit';
import type {Venue} from '../records/recordTypes';
import {sumConcertCounts, type Counted} from '../stats/rankings';
import {isLocationSettled} from './locateTasks';
import {MAX_DIARY_CITY_COUNT, type LocateDiary} from './placeSchemas';
import {getCoordinates} from './venueLocation';

/** Sums the venues' concerts by city, the most visited city first. */
export function buildLocateDiary(venues: Counted<Venue>[]): LocateDiary {
  const [settledVenues, pendingVenues] = partition(venues, isLocationSettled);
  const pins = settledVenues.flatMap(venue => {
    const coordinates = getCoordinates(venue);
    if (coordinates === null || venue.concertCount === 0) return [];
    return {
      ...pick(venue, ['region', 'country', 'concertCount']),
      ...coordinates,
      city: venue.canonicalCity ?? venue.city,
    };
  });
  const cities = Object.values(
    groupBy(pins, ({city, region, country}) => [city, region, country].join()),
  ).flatMap(cityPins => {
    const [firstPin] = cityPins;
    if (firstPin === undefined) return [];
    return {
      ...firstPin,
      lat: meanBy(cityPins, pin => pin.lat),
      lng: meanBy(cityPins, pin => pin.lng),
      concertCount: sumConcertCounts(cityPins),
    };
  });
  return {
    cities: orderBy(cities, ['concertCount'], ['desc']).slice(
      0,
      MAX_DIARY_CITY_COUNT,
    ),
    unlocatedConcertCount: sumConcertCounts(pendingVenues),
  };
}
