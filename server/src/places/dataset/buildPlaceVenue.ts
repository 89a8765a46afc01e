import {compact, uniq} from 'es-toolkit';
import type {Place} from '@stublight/domain/places/placeSchemas';
import {deriveId} from '@stublight/domain/records/recordIds';
import {toSearchKey, toVenueKey} from '../searchKeys';
import type {PlaceVenue} from '../venueQueries';

interface VenueFields extends Omit<Place, 'placeId'> {
  /** Separated by "|". */
  alternateNames: string;
  isBundled: boolean;
}

/** Derives `placeId` from the name and the city, so it is the same after every load. */
export function buildPlaceVenue({
  alternateNames,
  ...venue
}: VenueFields): PlaceVenue {
  const {name, city, region, countryCode} = venue;
  return {
    ...venue,
    placeId: deriveId(toVenueKey(name), toSearchKey(city), region, countryCode),
    nameKeys: compact(
      uniq([name, ...alternateNames.split('|')].map(toVenueKey)),
    ),
  };
}
