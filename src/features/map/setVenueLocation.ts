import type {Database} from '@nozbe/watermelondb';
import type {VenueLocation} from '@stublight/domain/places/placeConversions';
import {planUserEdit} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';

export function setVenueLocation(
  database: Database,
  venueId: string,
  location: VenueLocation,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planUserEdit('venues', venueId, location),
  ]);
}
