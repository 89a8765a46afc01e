import type {Database} from '@nozbe/watermelondb';
import {subDays} from 'date-fns/subDays';
import {chunk, zip} from 'es-toolkit';
import {
  buildLocatedFields,
  getLocateTask,
  toTypedVenue,
} from '@stublight/domain/places/locateTasks';
import {
  MAX_LOCATE_BATCH_SIZE,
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
  selectConcertCounts,
  selectPendingVenues,
} from './queries/locationQueries';

type SendLocateRequest = (
  venues: LocateRequest['venues'],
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

/** Asks the server about each venue that has a `LocateTask`, unless it recently answered the same question. */
export async function locatePendingVenues(
  database: Database,
  sendRequest: SendLocateRequest,
  nowMs: number,
  signal: AbortSignal,
): Promise<void> {
  const venues = await selectDueVenues(database, nowMs);
  if (venues.length === 0) return;

  const concertCounts = await selectConcertCounts(database);
  // The server already counts the concerts of a venue whose pin is only refined.
  const getConcertCount = (venue: Venue): number =>
    getLocateTask(venue) === 'refine' ? 0 : (concertCounts.get(venue.id) ?? 0);

  // The server reads each venue beside the rest of its batch, so no batch should be small.
  const batchCount = Math.ceil(venues.length / MAX_LOCATE_BATCH_SIZE);
  for (const batch of chunk(venues, Math.ceil(venues.length / batchCount))) {
    const {results} = await sendRequest(
      batch.map(venue => ({
        ...toTypedVenue(venue),
        concertCount: getConcertCount(venue),
      })),
    );
    if (signal.aborted) return;
    const answers = zip(batch, results);
    await applyResults(database, answers, nowMs);
    await storeCacheEntries(database, toCacheEntries(answers, nowMs));
  }
}
