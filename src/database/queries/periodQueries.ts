import type {Database} from '@nozbe/watermelondb';
import sql, {raw} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {Counted} from '@stublight/domain/stats/rankings';
import {selectCount, selectRows} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';

/** Each is null for a concert whose date lacks that part. */
const PERIOD_EXPRESSIONS = {
  year: `cast(substr(localDate, 1, 4) as integer)`,
  month: `case when datePrecision <> 'year' then cast(substr(localDate, 6, 2) as integer) end`,
  weekday: `case when monthDay <> '' then cast(strftime('%w', localDate) as integer) end`,
};

export type PeriodCount = Counted<{period: number | null}>;

export function selectPeriodCounts(
  database: Database,
  unit: keyof typeof PERIOD_EXPRESSIONS,
  filter: ConcertFilter,
  nowMs: number,
): Promise<PeriodCount[]> {
  return selectRows(
    database,
    sql`select ${raw(PERIOD_EXPRESSIONS[unit])} as period, count(*) as concertCount
        from concerts where ${buildConcertCondition(filter, nowMs)}
        group by period order by period`,
  );
}

/** Returns the hours of live music, rounded to 0.1. */
export async function selectTotalHours(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<number> {
  const minuteCount = await selectCount(
    database,
    sql`select total(coalesce((endAt - startAt) / 60000.0, durationMinutes)) as count
        from concerts where ${buildConcertCondition(filter, nowMs)}`,
  );
  const minutesInTenthOfHour = 6;
  return Math.round(minuteCount / minutesInTenthOfHour) / 10;
}

/** Returns the date of each matching concert in ascending order: `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export async function selectConcertDates(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<string[]> {
  // One text crosses the native boundary faster than a row for each date.
  const [row] = await selectRows<{dates: string | null}>(
    database,
    sql`select group_concat(substr(localDate, 1, case datePrecision when 'year' then 4 when 'month' then 7 else 10 end)) as dates
        from concerts where ${buildConcertCondition(filter, nowMs)}`,
  );
  return row?.dates?.split(',').sort() ?? [];
}
