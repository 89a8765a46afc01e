import type {Database} from '@nozbe/watermelondb';
import {subDays} from 'date-fns/subDays';
import {chunk, zip} from 'es-toolkit';
import {buildLocateDiary} from '@stublight/domain/places/buildLocateDiary';
import {
  buildLocatedFields,
  getLocateTask,
  isLocationSettled,
  toTypedVenue,
} from '@stublight/domain/places/locateTasks';
import {
  MAX_LOCATE_BATCH_SIZE,
  type LocateDiary,
  type LocateRequest,
  type LocateResponse,
  type LocateResult,
} from '@stublight/domain/places/placeSchemas';
import type {Venue} from '@stublight/domain/records/recordTypes';
import {planAutomaticEdit} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectRecordsByIds} from '../../database/selectRows';
import {
  getCacheEntry,
  getRequestKey,
  loadLocateCache,
  storeCacheEntries,
  type LocateCache,
} from './locateCache';
import {
  selectCountedVenues,
  selectPendingVenues,
} from './queries/locationQueries';

type SendLocateRequest = (
  venues: LocateRequest['venues'],
  diary: LocateDiary,
) => Promise<LocateResponse>;

/** The server's dataset and the user's diary change slowly. */
const RETRY_AFTER_DAYS = 30;

async function selectDueVenues(
  database: Database,
  nowMs: number,
): Promise<Venue[]> {
  const cache = await loadLocateCache(database);
  const minAnsweredAt = subDays(nowMs, RETRY_AFTER_DAYS).getTime();
  return (await selectPendingVenues(database)).filter(
    venue => (getCacheEntry(cache, venue)?.answeredAt ?? 0) <= minAnsweredAt,
  );
}

/** Reads the venues again, so that one edited during the request gets no stale result. */
function applyResults(
  database: Database,
  answers: [Venue, LocateResult][],
  nowMs: number,
): Promise<void> {
  const resultsByKey = new Map(
    answers.map(([venue, result]) => [getRequestKey(venue), result]),
  );
  return writeChanges(database, nowMs, async () => {
    const currentVenues = await selectRecordsByIds(
      database,
      'venues',
      answers.map(([venue]) => venue.id),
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

/** Keys each answer by the venue as the answer leaves it, so that the write causes no further request. */
function toCacheEntries(
  answers: [Venue, LocateResult][],
  nowMs: number,
): LocateCache {
  return Object.fromEntries(
    answers.map(([venue, result]) => {
      const locatedVenue = {...venue, ...buildLocatedFields(venue, result)};
      const isSettled = getLocateTask(locatedVenue) === 'refine';
      const places = result.place ? [result.place] : result.suggestions;
      return [
        venue.id,
        {
          requestKey: getRequestKey(locatedVenue),
          answeredAt: nowMs,
          suggestions: isSettled ? [] : places,
          isConfident: result.isConfident,
        },
      ];
    }),
  );
}

/** Sends the diary as the device has it, so that no answer depends on what has synced. */
async function requestAnswers(
  database: Database,
  sendRequest: SendLocateRequest,
  venueIds: string[],
): Promise<[Venue, LocateResult][]> {
  const venues = await selectCountedVenues(database);
  // The user can have pinned a venue during an earlier request.
  const batch = venues.filter(
    venue => venueIds.includes(venue.id) && getLocateTask(venue) !== null,
  );
  const {results} = await sendRequest(
    batch.map(venue => ({
      ...toTypedVenue(venue),
      // The diary already counts the concerts of a venue whose pin is only refined.
      concertCount: isLocationSettled(venue) ? 0 : venue.concertCount,
    })),
    buildLocateDiary(venues),
  );
  return zip(batch, results);
}

/** The server reads each venue beside the rest of its batch, so no batch should be small. */
function splitIntoBatches(venueIds: string[]): string[][] {
  const batchCount = Math.ceil(venueIds.length / MAX_LOCATE_BATCH_SIZE);
  return chunk(venueIds, Math.ceil(venueIds.length / batchCount));
}

/**
 * Asks the server about each venue that has a `LocateTask`, unless it recently answered the same
 * question. A located venue is evidence for the rest, so it asks about those until a round locates none.
 */
export async function locatePendingVenues(
  database: Database,
  sendRequest: SendLocateRequest,
  nowMs: number,
  signal: AbortSignal,
): Promise<void> {
  let venueIds = (await selectDueVenues(database, nowMs)).map(({id}) => id);
  while (venueIds.length > 0) {
    const unlocatedIds: string[] = [];
    for (const batchIds of splitIntoBatches(venueIds)) {
      const answers = await requestAnswers(database, sendRequest, batchIds);
      if (signal.aborted) return;
      await applyResults(database, answers, nowMs);
      await storeCacheEntries(database, toCacheEntries(answers, nowMs));
      unlocatedIds.push(
        ...answers.flatMap(([{id}, {place}]) => (place ? [] : id)),
      );
    }
    if (unlocatedIds.length === venueIds.length) return;
    venueIds = unlocatedIds;
  }
}
