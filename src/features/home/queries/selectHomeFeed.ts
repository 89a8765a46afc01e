import type {Database} from '@nozbe/watermelondb';
import {
  isConcertDay,
  needsRatingPrompt,
} from '@stublight/domain/concerts/concertDay';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {addLocalDays} from '@stublight/domain/time/localDates';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {selectConcerts} from '../../../database/queries/concertQueries';

const MAX_UPCOMING_COUNT = 12;
const RECENT_COUNT = 5;
const MAX_ON_THIS_DAY_COUNT = 10;

export interface HomeFeed {
  today: string;
  /** The concert that is under way, or else the next one. */
  featured: ResolvedConcert | undefined;
  isFeaturedToday: boolean;
  upcoming: ResolvedConcert[];
  hasMoreUpcoming: boolean;
  onThisDay: ResolvedConcert[];
  recent: ResolvedConcert[];
  awaitingRating: ResolvedConcert | undefined;
}

export async function selectHomeFeed(
  database: Database,
  nowMs: number,
): Promise<HomeFeed> {
  const today = getDeviceLocalDate(nowMs);
  const [upcoming, past, onThisDay] = await Promise.all([
    selectConcerts(
      database,
      {
        filter: {statuses: ['upcoming']},
        order: 'oldest',
        limit: MAX_UPCOMING_COUNT + 1,
      },
      nowMs,
    ),
    selectConcerts(
      database,
      {filter: {maxStartAt: nowMs}, limit: RECENT_COUNT},
      nowMs,
    ),
    selectConcerts(
      database,
      {
        filter: {
          monthDay: today.slice(5),
          toDate: addLocalDays(today, -1),
          statuses: ['attended'],
        },
        limit: MAX_ON_THIS_DAY_COUNT,
      },
      nowMs,
    ),
  ]);
  const featured =
    past.find(concert => isConcertDay(concert, nowMs)) ?? upcoming[0];
  // A diary that holds only cancelled future concerts is not empty.
  const recent =
    featured || past.length > 0
      ? past.filter(concert => concert !== featured)
      : await selectConcerts(
          database,
          {filter: {}, limit: RECENT_COUNT},
          nowMs,
        );

  return {
    today,
    featured,
    isFeaturedToday: featured !== undefined && isConcertDay(featured, nowMs),
    upcoming: upcoming
      .slice(0, MAX_UPCOMING_COUNT)
      .filter(concert => concert !== featured),
    hasMoreUpcoming: upcoming.length > MAX_UPCOMING_COUNT,
    onThisDay,
    recent,
    awaitingRating: recent.find(concert => needsRatingPrompt(concert, nowMs)),
  };
}
