import {groupBy, pick, union, uniqBy} from 'es-toolkit';
import {isInSameMetro} from '@stublight/domain/places/coordinates';
import type {PlaceVenue} from '../venueQueries';

/**
 * Gives each bundled venue the location of the first exact venue that shares
 * a name and a metro area with it, and appends the other exact venues.
 */
export function mergeVenues(
  bundledVenues: PlaceVenue[],
  exactVenues: PlaceVenue[],
): PlaceVenue[] {
  const exactVenuesByCountry = groupBy(exactVenues, venue => venue.countryCode);
  const mergedIds = new Set<string>();

  const refinedVenues = bundledVenues.map(venue => {
    const nameMatches = (exactVenuesByCountry[venue.countryCode] ?? []).filter(
      exactVenue =>
        exactVenue.nameKeys.some(key => venue.nameKeys.includes(key)) &&
        isInSameMetro(exactVenue, venue),
    );
    // Another venue may now have the former name, so the current name decides first.
    const match =
      nameMatches.find(({nameKeys}) => nameKeys[0] === venue.nameKeys[0]) ??
      nameMatches[0];
    if (match === undefined) return venue;
    mergedIds.add(match.placeId);
    return {
      ...venue,
      ...pick(match, ['lat', 'lng', 'timezone', 'locationPrecision']),
      nameKeys: union(venue.nameKeys, match.nameKeys),
    };
  });

  const otherVenues = exactVenues.filter(
    venue => !mergedIds.has(venue.placeId),
  );
  return uniqBy([...refinedVenues, ...otherVenues], venue => venue.placeId);
}
