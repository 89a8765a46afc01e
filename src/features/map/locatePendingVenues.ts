import type {Database} from '@nozbe/watermelondb';
import {subDays} from 'date-fns/subDays';
import {chunk, zip} from 'es-toolkit';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
import {
  MAX_LOCATE_BATCH_SIZE,
  type LocateResponse,
  type LocateResult,
  type TypedVenue,
} from '@stublight/domain/places/placeSchemas';
import {
  buildLocatedFields,
  toTypedVenue,
} from '@stublight/domain/places/venueLocation';
import {planAutomaticEdit} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectPendingVenues} from './queries/locationQueries';

type SendLocateRequest = (venues: TypedVenue[]) => Promise<LocateResponse>;

/** When the server last failed to locate each venue, by `getRequestKey`. */
type FailureTimes = Record<string, number>;

const FAILURE_TIMES_KEY = 'locateFailureTimes';

/** The server's dataset and the user's visited places change slowly. */
const RETRY_AFTER_DAYS = 30;

function getRequestKey(venue: VenueSummary): string {
  return JSON.stringify(toTypedVenue(venue));
}

async function loadRecentFailures(
  database: Database,
  nowMs: number,
): Promise<FailureTimes> {
  const failureTimes =
    (await database.localStorage.get<FailureTimes>(FAILURE_TIMES_KEY)) ?? {};
  const minFailedAt = subDays(nowMs, RETRY_AFTER_DAYS).getTime();
  return Object.fromEntries(
    Object.entries(failureTimes).filter(
      ([, failedAt]) => failedAt > minFailedAt,
    ),
  );
}

/** Reads the venues again, so that one edited during the request gets no stale result. */
function applyResults(
  database: Database,
  venues: VenueSummary[],
  results: LocateResult[],
  nowMs: number,
): Promise<void> {
  const resultsByKey = new Map(
    venues.map((venue, index) => [getRequestKey(venue), results[index]]),
  );
  return writeChanges(database, nowMs, async () => {
    const currentVenues = await selectPendingVenues(
      database,
      venues.map(venue => venue.id),
    );
    return currentVenues.flatMap(venue => {
      const result = resultsByKey.get(getRequestKey(venue));
      return result
        ? planAutomaticEdit(
            'venues',
            venue.id,
            buildLocatedFields(venue, result),
          )
        : [];
    });
  });
}

/** Asks the server about each venue without coordinates or a timezone, unless it failed recently with the same text. */
export async function locatePendingVenues(
  database: Database,
  sendRequest: SendLocateRequest,
  nowMs: number,
  signal: AbortSignal,
): Promise<void> {
  const failureTimes = await loadRecentFailures(database, nowMs);
  const pendingVenues = await selectPendingVenues(database);
  const venues = pendingVenues.filter(
    venue => !(getRequestKey(venue) in failureTimes),
  );
  if (venues.length === 0) return;

  // The server reads each venue beside the rest of its batch, so no batch should be small.
  const batchCount = Math.ceil(venues.length / MAX_LOCATE_BATCH_SIZE);
  for (const batch of chunk(venues, Math.ceil(venues.length / batchCount))) {
    const {results} = await sendRequest(batch.map(toTypedVenue));
    if (signal.aborted) return;
    await applyResults(database, batch, results, nowMs);

    for (const [venue, result] of zip(batch, results)) {
      if (result.place === null)
        failureTimes[
          getRequestKey({...venue, ...buildLocatedFields(venue, result)})
        ] = nowMs;
    }
    await database.localStorage.set(FAILURE_TIMES_KEY, failureTimes);
  }
}
