import type {Database} from '@nozbe/watermelondb';
import {orderBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {
  groupIntoEditions,
  type FestivalDay,
  type FestivalEdition,
} from '@stublight/domain/concerts/festivalEditions';
import type {Counted} from '@stublight/domain/stats/rankings';
import {selectRows} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';

/** Groups the festival days that match `filter`, and returns the newest edition first. */
export async function selectFestivalEditions(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<FestivalEdition[]> {
  // The `+` keeps SQLite from walking the whole `localDate` index for the order.
  const days = await selectRows<FestivalDay>(
    database,
    sql`select id, festivalName, festivalKey, localDate, datePrecision from concerts
        where festivalKey > '' and ${buildConcertCondition(filter, nowMs)}
        order by +localDate, startAt, id`,
  );
  return groupIntoEditions(days).reverse();
}

/** `concertCount` is the number of days, over all editions. */
export type FestivalCount = Counted<{
  latestEdition: FestivalEdition;
  editionCount: number;
}>;

/** Returns the festival with the most days first, then the latest. */
export async function selectTopFestivals(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<FestivalCount[]> {
  const festivalsByKey = new Map<string, FestivalCount>();
  for (const edition of await selectFestivalEditions(database, filter, nowMs)) {
    const festival = festivalsByKey.get(edition.key) ?? {
      latestEdition: edition,
      editionCount: 0,
      concertCount: 0,
    };
    festival.editionCount += 1;
    festival.concertCount += edition.concertIds.length;
    festivalsByKey.set(edition.key, festival);
  }
  return orderBy([...festivalsByKey.values()], ['concertCount'], ['desc']);
}
