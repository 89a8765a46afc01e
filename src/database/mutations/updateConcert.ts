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
import {getConcertStatus} from '@stublight/domain/concerts/concertStatus';
import type {
  ResolvedConcert,
  VenueSummary,
} from '@stublight/domain/concerts/resolvedConcert';
import type {RecordFields} from '@stublight/domain/records/recordTypes';
import {planLineupUpdate} from './lineupChanges';
import {pickChangedFields} from './pickChangedFields';
import {planDeletion, planUserEdit} from './recordChanges';
import {loadVenueResolver} from './venueResolver';
import {writeChanges} from './writeChanges';

type ConcertEdit = Partial<RecordFields<'concerts'>>;

function buildScheduleEdit(
  concert: ResolvedConcert,
  input: ConcertInput,
  venue: VenueSummary,
  nowMs: number,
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
  if (!hasNewWallClock && !hasNewTimezone) return {};

  const status = getConcertStatus(
    {status: input.status, startAt: schedule.startAt},
    nowMs,
  );
  const isRescheduled =
    hasNewWallClock &&
    schedule.startAt > nowMs &&
    input.status === concert.status;
  return isRescheduled || status === 'upcoming'
    ? {...schedule, status: 'upcoming', rating: 0}
    : schedule;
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
    const initialInput = toConcertInput(concert);
    const resolveVenue = await loadVenueResolver(database, [input.venue]);
    const {venue, changes: venueChanges} = resolveVenue(input.venue);
    const edit: ConcertEdit = {
      ...pickChangedFields(
        pick(initialInput, CONCERT_DETAIL_FIELDS),
        pick(input, CONCERT_DETAIL_FIELDS),
      ),
      ...buildScheduleEdit(concert, input, venue, nowMs),
      venueId: input.venue.id === concert.venue.id ? undefined : venue.id,
    };
    const lineupChanges = isEqual(initialInput.lineup, input.lineup)
      ? []
      : await planLineupUpdate(
          database,
          concert.id,
          initialInput.lineup,
          input.lineup,
          nowMs,
        );
    return [
      ...venueChanges,
      planUserEdit('concerts', concert.id, edit),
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
