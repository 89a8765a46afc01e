import type {Database} from '@nozbe/watermelondb';
import {delay} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {
  DiaryArtist,
  DiaryConcert,
  DiarySummary,
  DiaryVenue,
} from '@stublight/domain/cleanup/cleanupTypes';
import {LINEUP_SQL} from '../../../database/queries/lineupSql';
import {buildAliasesSql} from '../../../database/queries/mergeSql';
import {
  ARTIST_SUMMARY_COLUMNS,
  VENUE_SUMMARY_COLUMNS,
} from '../../../database/queries/summaryColumns';
import {excludeDeleted, selectRows} from '../../../database/selectRows';

type ConcertRow = Omit<DiaryConcert, 'companions' | 'artistIds'> & {
  companions: string;
  artistIds: string | null;
};

const CONCERTS_SQL = sql`(
  select concerts.id as id, localDate, datePrecision, festivalName, companions,
    coalesce(alias.canonicalId, concerts.venueId) as venueId
  from concerts left join ${buildAliasesSql('venues')} alias on alias.id = concerts.venueId
  where ${excludeDeleted('concerts')}
)`;

/** The screen can draw a frame between the queries. */
export async function selectDiarySummary(
  database: Database,
): Promise<DiarySummary> {
  const artists = await selectRows<DiaryArtist>(
    database,
    sql`select ${ARTIST_SUMMARY_COLUMNS}, nameKey, concertCount from (
          select artistId, count(distinct concerts.rowid) as concertCount
          from ${LINEUP_SQL} lineup join concerts on concerts.id = lineup.concertId
          where ${excludeDeleted('concerts')} group by artistId
        ) join artists on artists.id = artistId`,
  );
  await delay(0);
  const venues = await selectRows<DiaryVenue>(
    database,
    sql`select ${VENUE_SUMMARY_COLUMNS}, nameKey, count(*) as concertCount
        from ${CONCERTS_SQL} visits join venues on venues.id = visits.venueId group by venues.id`,
  );
  await delay(0);
  const rows = await selectRows<ConcertRow>(
    database,
    sql`select visits.*, artistIds from ${CONCERTS_SQL} visits join (
          select concertId, group_concat(artistId) as artistIds from ${LINEUP_SQL} group by concertId
        ) on concertId = visits.id`,
  );
  await delay(0);
  const concerts = rows.map(row => ({
    ...row,
    companions: JSON.parse(row.companions) as string[],
    artistIds: row.artistIds?.split(',') ?? [],
  }));
  return {artists, venues, concerts};
}
