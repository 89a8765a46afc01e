import type {Database} from '@nozbe/watermelondb';
import sql, {empty} from 'sql-template-tag';
import type {ConcertSchedule} from '@stublight/domain/concerts/concertSchedule';
import {getLocateTask} from '@stublight/domain/places/locateTasks';
import type {Venue} from '@stublight/domain/records/recordTypes';
import type {Counted} from '@stublight/domain/stats/rankings';
import {buildAliasesSql} from '../../../database/queries/mergeSql';
import {
  selectRecords,
  selectRows,
  toSqlList,
  excludeDeleted,
} from '../../../database/selectRows';

/** Ordered by id, which is the same on every device. */
function selectVenueRecords(database: Database): Promise<Venue[]> {
  return selectRecords(
    database,
    'venues',
    sql`${excludeDeleted('venues')} order by id`,
  );
}

/** Returns the venues that have a `LocateTask`. */
export async function selectPendingVenues(
  database: Database,
): Promise<Venue[]> {
  const venues = await selectVenueRecords(database);
  return venues.filter(venue => getLocateTask(venue) !== null);
}

/** Returns the number of concerts by canonical venue id. */
export async function selectConcertCounts(
  database: Database,
): Promise<Map<string, number>> {
  const rows = await selectRows<{
    canonicalVenueId: string;
    concertCount: number;
  }>(
    database,
    sql`select coalesce(alias.canonicalId, venueId) as canonicalVenueId, count(*) as concertCount
        from concerts left join ${buildAliasesSql('venues')} alias on alias.id = venueId
        where ${excludeDeleted('concerts')} group by canonicalVenueId`,
  );
  return new Map(rows.map(row => [row.canonicalVenueId, row.concertCount]));
}

/** A merged venue has no concerts. */
export async function selectCountedVenues(
  database: Database,
): Promise<Counted<Venue>[]> {
  const concertCounts = await selectConcertCounts(database);
  const venues = await selectVenueRecords(database);
  return venues.map(venue => ({
    ...venue,
    concertCount: concertCounts.get(venue.id) ?? 0,
  }));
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
