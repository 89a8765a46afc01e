import type {Database} from '@nozbe/watermelondb';
import {chunk} from 'es-toolkit';
import sql from 'sql-template-tag';
import {
  changeScheduleTimezone,
  type ConcertSchedule,
} from '@stublight/domain/concerts/concertSchedule';
import {planAutomaticEdit} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {buildAliasesSql} from '../../database/queries/mergeSql';
import {selectRows, toSqlList} from '../../database/selectRows';

type MisalignedConcert = ConcertSchedule & {id: string; venueTimezone: string};

/** Keeps each write short, so that the user's own edits get in between. */
const CONCERTS_PER_WRITE = 250;

function selectMisalignedConcerts(
  database: Database,
  condition = sql`1`,
): Promise<MisalignedConcert[]> {
  return selectRows(
    database,
    sql`select concerts.id as id, startAt, endAt, concerts.timezone as timezone, localDate, datePrecision,
          venues.timezone as venueTimezone
        from concerts
        left join ${buildAliasesSql('venues')} alias on alias.id = concerts.venueId
        join venues on venues.id = coalesce(alias.canonicalId, concerts.venueId)
        where concerts.deletedAt is null and concerts.timezone <> venues.timezone
          and ${condition}`,
  );
}

/** Moves each concert to the timezone of its canonical venue, keeping its date and wall-clock times. */
export async function alignConcertTimezones(
  database: Database,
  nowMs: number,
): Promise<void> {
  const concertIds = (await selectMisalignedConcerts(database)).map(
    concert => concert.id,
  );
  for (const ids of chunk(concertIds, CONCERTS_PER_WRITE)) {
    await writeChanges(database, nowMs, async () => {
      const concerts = await selectMisalignedConcerts(
        database,
        sql`concerts.id in ${toSqlList(ids)}`,
      );
      return concerts.map(concert =>
        planAutomaticEdit(
          'concerts',
          concert.id,
          changeScheduleTimezone(concert, concert.venueTimezone),
        ),
      );
    });
  }
}
