import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {
  groupIntoEditions,
  type FestivalDay,
  type FestivalEdition,
} from '@stublight/domain/concerts/festivalEditions';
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
