import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
import {buildPlaceFields} from '@stublight/domain/places/locateTasks';
import type {Place} from '@stublight/domain/places/placeSchemas';
import {
  planUserEdit,
  type RecordChange,
} from '../../database/mutations/recordChanges';

/** Plans the move of `venue` to a suggested `place`. */
export function planLocationConfirmation(
  venue: VenueSummary,
  place: Place,
): RecordChange {
  // The city of a wrong pin is part of the wrong guess.
  const typedCity = venue.locationPrecision === 'none' ? venue.city : '';
  return planUserEdit('venues', venue.id, buildPlaceFields(typedCity, place));
}

/** Plans the note that a doubtful pin is right, after which no device asks again. */
export function planPinConfirmation(venue: VenueSummary): RecordChange {
  return planUserEdit('venues', venue.id, {canonicalCity: venue.city});
}
