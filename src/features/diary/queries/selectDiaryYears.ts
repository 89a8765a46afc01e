import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {FestivalEdition} from '@stublight/domain/concerts/festivalEditions';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectFestivalEditions} from '../../../database/queries/festivalQueries';
import {
  excludeDeleted,
  selectRows,
  toSqlList,
} from '../../../database/selectRows';

interface YearCounts {
  year: number;
  /** An entry is a concert, or a festival edition at the date of its first day. */
  entryCount: number;
  concertCount: number;
  attendedCount: number;
  upcomingCount: number;
  /** 0 unless the filter has `hasPhotos`. */
  photoCount: number;
  /** Of the attended concerts. Null if there is none, or if one has no day. */
  firstDate: string | null;
  lastDate: string | null;
}

export interface DiaryYear extends YearCounts {
  /** The filter that was counted. */
  filter: ConcertFilter;
  festivalCount: number;
  /** The days of each edition that reaches into the year. */
  festivalDayIds: FestivalEdition['concertIds'][];
}

const PHOTO_COUNT_SQL = sql`sum((
  select count(*) from attachments where concertId = concerts.id and kind = 'photo' and ${excludeDeleted('attachments')}
))`;

/** Counts each year that has an entry, newest first, without loading a concert. */
export async function selectDiaryYears(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<DiaryYear[]> {
  const editions = await selectFestivalEditions(database, filter, nowMs);
  const laterDayIds = editions.flatMap(({concertIds}) => concertIds.slice(1));
  const isAttended = buildConcertCondition({statuses: ['attended']}, nowMs);
  const attendedDate = sql`case when ${isAttended} then localDate end`;
  const years = await selectRows<YearCounts>(
    database,
    sql`select cast(substr(localDate, 1, 4) as integer) as year,
          sum(id not in ${toSqlList(laterDayIds)}) as entryCount,
          count(*) as concertCount,
          sum(${isAttended}) as attendedCount,
          sum(${buildConcertCondition({statuses: ['upcoming']}, nowMs)}) as upcomingCount,
          ${filter.hasPhotos ? PHOTO_COUNT_SQL : sql`0`} as photoCount,
          case when min(monthDay) <> '' then min(${attendedDate}) end as firstDate,
          case when min(monthDay) <> '' then max(${attendedDate}) end as lastDate
        from concerts where ${buildConcertCondition(filter, nowMs)}
        group by year having entryCount > 0 order by year desc`,
  );
  return years.map(counts => {
    const yearEditions = editions.filter(
      ({year, lastDate}) =>
        year === counts.year ||
        (year === counts.year - 1 && getLocalYear(lastDate.localDate) > year),
    );
    return {
      ...counts,
      filter,
      festivalCount: yearEditions.filter(({year}) => year === counts.year)
        .length,
      festivalDayIds: yearEditions.map(edition => edition.concertIds),
    };
  });
}
