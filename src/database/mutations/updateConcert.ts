import type {Database} from '@nozbe/watermelondb';
import {isEqual, pick} from 'es-toolkit';
import {
  CONCERT_DETAIL_FIELDS,
  toConcertInput,
  type ConcertInput,
} from '@stublight/domain/concerts/concertInput';
import {
  buildConcertSchedule,
  toScheduleInput,
} from '@stublight/domain/concerts/concertSchedule';
import type {
  ResolvedConcert,
  VenueSummary,
} from '@stublight/domain/concerts/resolvedConcert';
import type {RecordFields} from '@stublight/domain/records/recordTypes';
import {planLineupUpdates} from './lineupChanges';
import {pickChangedFields} from './pickChangedFields';
import {planRespelling} from './planRespelling';
import {planDeletion, planUserEdit, type RecordChange} from './recordChanges';
import {loadVenueResolver} from './venueResolver';
import {writeChanges} from './writeChanges';

type ConcertEdit = Partial<RecordFields<'concerts'>>;

function buildScheduleEdit(
  concert: ResolvedConcert,
  input: ConcertInput,
  venue: VenueSummary,
): ConcertEdit {
  const schedule = buildConcertSchedule(
    input,
    venue.timezone ?? concert.timezone,
  );
  const hasNewWallClock = !isEqual(
    toScheduleInput(schedule),
    toScheduleInput(concert),
  );
  const hasNewTimezone =
    input.venue.id !== concert.venue.id &&
    schedule.timezone !== concert.timezone;
  return hasNewWallClock || hasNewTimezone ? schedule : {};
}

function planConcertEdit(
  concert: ResolvedConcert,
  input: ConcertInput,
  venue: VenueSummary,
  nowMs: number,
): RecordChange {
  const initialInput = toConcertInput(concert);
  const edit: ConcertEdit = {
    ...pickChangedFields(
      pick(initialInput, CONCERT_DETAIL_FIELDS),
      pick(input, CONCERT_DETAIL_FIELDS),
    ),
    ...buildScheduleEdit(concert, input, venue),
    venueId: input.venue.id === concert.venue.id ? undefined : venue.id,
  };
  const isMovedToFuture = edit.startAt !== undefined && edit.startAt > nowMs;
  // A new date states the status anew, which beats an older cancellation on another device.
  const hasNewStatus =
    isMovedToFuture &&
    (input.date !== initialInput.date || input.status === 'missed');
  if (hasNewStatus)
    edit.status = input.status === 'cancelled' ? 'cancelled' : 'upcoming';
  return planUserEdit('concerts', concert.id, edit, {
    confirmedFields: hasNewStatus ? ['status'] : [],
    seenFields: concert,
  });
}

/**
 * Writes what `input` changes in `concert`, the version that the form opened
 * with. A field that sync has changed since then stays unless the user edited it.
 */
export function updateConcert(
  database: Database,
  concert: ResolvedConcert,
  input: ConcertInput,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () => {
    const resolveVenue = await loadVenueResolver(database, [input.venue]);
    const {venue, changes: venueChanges} = resolveVenue(input.venue);
    const respellings =
      venue.id === concert.venue.id
        ? planRespelling(
            'venues',
            venue.id,
            concert.venue.name,
            input.venue.name,
          )
        : [];
    const lineupChanges = isEqual(concert.lineup, input.lineup)
      ? []
      : await planLineupUpdates(
          database,
          [
            {
              concertId: concert.id,
              initialLineup: concert.lineup,
              lineup: input.lineup,
            },
          ],
          nowMs,
        );
    return [
      ...venueChanges,
      ...respellings,
      planConcertEdit(concert, input, venue, nowMs),
      ...lineupChanges,
    ];
  });
}

export function editConcertFields(
  database: Database,
  concertId: string,
  edit: ConcertEdit,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planUserEdit('concerts', concertId, edit),
  ]);
}

/** Leaves the child records as they are, so that `restoreConcert` brings everything back. */
export function deleteConcert(
  database: Database,
  concertId: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planDeletion('concerts', concertId, nowMs),
  ]);
}

export function restoreConcert(
  database: Database,
  concertId: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planUserEdit('concerts', concertId, {deletedAt: null}),
  ]);
}
