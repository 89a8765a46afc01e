import type {Database} from '@nozbe/watermelondb';
import type {VenueLocation} from '@stublight/domain/places/placeConversions';
import {planUserEdit} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectVenue} from '../../database/queries/venueQueries';

export function setVenueLocation(
  database: Database,
  venueId: string,
  location: VenueLocation,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () => {
    const venue = await selectVenue(database, venueId);
    const canonicalCity =
      venue?.city === location.city ? venue.canonicalCity : null;
    return [planUserEdit('venues', venueId, {...location, canonicalCity})];
  });
}
