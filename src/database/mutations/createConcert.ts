import type {Database} from '@nozbe/watermelondb';
import {pick} from 'es-toolkit';
import {
  CONCERT_DETAIL_FIELDS,
  type ConcertInput,
} from '@stublight/domain/concerts/concertInput';
import {buildConcertSchedule} from '@stublight/domain/concerts/concertSchedule';
import {
  DEFAULT_DURATION_MINUTES,
  getConcertStatus,
} from '@stublight/domain/concerts/concertStatus';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {getDeviceTimezone} from '@stublight/domain/time/timezones';
import {loadArtistResolver} from './artistResolver';
import {resolveLineup} from './lineupChanges';
import {planInsertion, type RecordChange} from './recordChanges';
import {loadVenueResolver} from './venueResolver';
import {writeChanges} from './writeChanges';

export interface ConcertPlan {
  concertId: string;
  /** The canonical ids of the lineup, in order. */
  artistIds: [string, ...string[]];
  changes: RecordChange[];
}

type ConcertPlanner = (
  input: ConcertInput,
  importJobId?: string,
) => ConcertPlan;

function isNonEmpty(ids: string[]): ids is [string, ...string[]] {
  return ids.length > 0;
}

/** Loads what `inputs` refer to, and returns a synchronous planner for each of them. Call it inside `writeChanges`. */
export async function loadConcertPlanner(
  database: Database,
  inputs: ConcertInput[],
  nowMs: number,
): Promise<ConcertPlanner> {
  const resolveArtist = await loadArtistResolver(
    database,
    inputs.flatMap(input => input.lineup.map(entry => entry.artist)),
  );
  const resolveVenue = await loadVenueResolver(
    database,
    inputs.map(input => input.venue),
  );
  const deviceTimezone = getDeviceTimezone();

  return (input, importJobId) => {
    const concertId = createRandomId();
    const {entries, artistChanges} = resolveLineup(
      concertId,
      input.lineup,
      resolveArtist,
    );
    const artistIds = entries.map(entry => entry.artistId);
    if (!isNonEmpty(artistIds)) throw new RangeError('input.lineup is empty');

    const {venue, changes: venueChanges} = resolveVenue(input.venue);
    const schedule = buildConcertSchedule(
      input,
      venue.timezone ?? deviceTimezone,
    );
    const status = getConcertStatus(
      {status: input.status, startAt: schedule.startAt},
      nowMs,
    );
    const concertCreation = planInsertion('concerts', concertId, {
      venueId: venue.id,
      durationMinutes: DEFAULT_DURATION_MINUTES,
      coverAttachmentId: null,
      playlistId: null,
      importJobId: importJobId ?? null,
      shareToken: null,
      ...pick(input, CONCERT_DETAIL_FIELDS),
      ...schedule,
      status,
      rating: status === 'attended' ? input.rating : 0,
    });
    return {
      concertId,
      artistIds,
      changes: artistChanges.concat(
        venueChanges,
        concertCreation,
        entries.map(entry =>
          planInsertion('concert_artists', createRandomId(), entry),
        ),
      ),
    };
  };
}

/** Returns the new concert's id. The changes of `planRelatedChanges` commit with it. */
export async function createConcert(
  database: Database,
  input: ConcertInput,
  nowMs: number,
  planRelatedChanges: (
    plan: ConcertPlan,
  ) => RecordChange[] | Promise<RecordChange[]> = () => [],
): Promise<string> {
  let concertId = '';
  await writeChanges(database, nowMs, async () => {
    const planConcert = await loadConcertPlanner(database, [input], nowMs);
    const plan = planConcert(input);
    concertId = plan.concertId;
    return [...plan.changes, ...(await planRelatedChanges(plan))];
  });
  return concertId;
}
