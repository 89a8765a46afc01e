import {maxBy} from 'es-toolkit';
import type {VenueSummary} from '../concerts/resolvedConcert';
import {getDistanceKm, METRO_RADIUS_KM} from '../places/coordinates';
import {getCoordinates} from '../places/venueLocation';

/** `distanceKm` is from the most visited venue that has a location. */
export type FurthestVenue = VenueSummary & {distanceKm: number};

/** `venues` has the most visited first. Returns undefined if all of them are in one metro area. */
export function findFurthestVenue(
  venues: VenueSummary[],
): FurthestVenue | undefined {
  const locatedVenues = venues.flatMap(venue => {
    const coordinates = getCoordinates(venue);
    return coordinates ? {venue, coordinates} : [];
  });
  const [origin] = locatedVenues;
  if (origin === undefined) return undefined;
  const candidates = locatedVenues
    .map(({venue, coordinates}) => ({
      venue,
      distanceKm: getDistanceKm(origin.coordinates, coordinates),
    }))
    .filter(({distanceKm}) => distanceKm > METRO_RADIUS_KM);
  const furthest = maxBy(candidates, ({distanceKm}) => distanceKm);
  return furthest && {...furthest.venue, distanceKm: furthest.distanceKm};
}
