import type {Database} from '@nozbe/watermelondb';
import sql, {empty} from 'sql-template-tag';
import type {ConcertSchedule} from '@stublight/domain/concerts/concertSchedule';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
import {buildAliasesSql} from '../../../database/queries/mergeSql';
import {VENUE_SUMMARY_COLUMNS} from '../../../database/queries/summaryColumns';
import {
  selectRows,
  toSqlList,
  excludeDeleted,
} from '../../../database/selectRows';

export function selectPendingVenues(
  database: Database,
  venueIds?: string[],
): Promise<VenueSummary[]> {
  return selectRows(
    database,
    sql`select ${VENUE_SUMMARY_COLUMNS} from venues where (lat is null or timezone is null)
          ${venueIds ? sql`and id in ${toSqlList(venueIds)}` : empty}`,
  );
}

type MisalignedConcert = ConcertSchedule & {id: string; venueTimezone: string};

export function selectMisalignedConcerts(
  database: Database,
  concertIds?: string[],
): Promise<MisalignedConcert[]> {
  return selectRows(
    database,
    sql`select concerts.id as id, startAt, endAt, concerts.timezone as timezone, localDate, datePrecision,
          venues.timezone as venueTimezone
        from concerts
        left join ${buildAliasesSql('venues')} alias on alias.id = concerts.venueId
        join venues on venues.id = coalesce(alias.canonicalId, concerts.venueId)
        where ${excludeDeleted('concerts')} and concerts.timezone <> venues.timezone
          ${concertIds ? sql`and concerts.id in ${toSqlList(concertIds)}` : empty}`,
  );
}
