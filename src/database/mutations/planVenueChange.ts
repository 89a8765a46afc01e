import {
  buildConcertSchedule,
  toScheduleInput,
} from '@stublight/domain/concerts/concertSchedule';
import type {Concert, Venue} from '@stublight/domain/records/recordTypes';
import {planUserEdit, type RecordChange} from './recordChanges';

/** Moves a concert to `venue`, keeping its wall-clock time. */
export function planVenueChange(
  concert: Concert,
  {id: venueId, timezone}: Pick<Venue, 'id' | 'timezone'>,
): RecordChange {
  const hasNewTimezone = timezone !== null && timezone !== concert.timezone;
  return planUserEdit('concerts', concert.id, {
    venueId,
    ...(hasNewTimezone &&
      buildConcertSchedule(toScheduleInput(concert), timezone)),
  });
}
