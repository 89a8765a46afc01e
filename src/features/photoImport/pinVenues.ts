import type {Database} from '@nozbe/watermelondb';
import {omit} from 'es-toolkit';
import {movePin} from '@stublight/domain/places/venueLocation';
import {setVenueLocation} from '../map/setVenueLocation';
import type {PhotoMatch} from './planPhotoImport';

export async function pinVenues(
  database: Database,
  matches: PhotoMatch[],
  nowMs: number,
): Promise<void> {
  for (const {
    concert: {venue},
    pin,
  } of matches) {
    if (pin !== null)
      await setVenueLocation(
        database,
        venue.id,
        movePin(omit(venue, ['id', 'name']), pin),
        nowMs,
      );
  }
}
