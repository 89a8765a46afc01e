import type {Database} from '@nozbe/watermelondb';
import {sumBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {
  ConcertFilter,
  ConcertOrder,
} from '@stublight/domain/concerts/concertFilter';
import type {ConcertDate} from '@stublight/domain/concerts/concertSchedule';
import type {
  ArtistSummary,
  ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import type {Counted} from '@stublight/domain/stats/rankings';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {
  countConcerts,
  selectConcerts,
} from '../../../database/queries/concertQueries';
import {LINEUP_SQL} from '../../../database/queries/lineupSql';
import {
  selectPeriodCounts,
  type PeriodCount,
} from '../../../database/queries/periodQueries';
import {SEEN_ARTIST_CONDITION} from '../../../database/queries/rankingQueries';
import {ARTIST_SUMMARY_COLUMNS} from '../../../database/queries/summaryColumns';
import {selectRows} from '../../../database/selectRows';

const TOP_ARTIST_COUNT = 5;

/** The date is that of the last concert together. */
export type SharedArtist = Counted<ArtistSummary & ConcertDate>;

export interface CompanionDetails {
  /** Of any status. */
  concertCount: number;
  attendedCount: number;
  yearCounts: PeriodCount[];
  firstConcert?: ResolvedConcert;
  latestConcert?: ResolvedConcert;
  nextConcert?: ResolvedConcert;
  topArtists: SharedArtist[];
}

function selectSharedArtists(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<SharedArtist[]> {
  // `cross join` filters the concerts first, in place of a scan of every lineup.
  // SQLite takes `datePrecision` from the row that has the maximum.
  return selectRows(
    database,
    sql`select ${ARTIST_SUMMARY_COLUMNS}, concertCount, localDate, datePrecision
        from (
          select lineup.artistId as artistId, count(distinct concerts.rowid) as concertCount,
            max(localDate) as localDate, datePrecision
          from concerts cross join ${LINEUP_SQL} lineup on lineup.concertId = concerts.id
          where ${SEEN_ARTIST_CONDITION} and ${buildConcertCondition(filter, nowMs)}
          group by lineup.artistId order by 2 desc, 3 desc limit ${TOP_ARTIST_COUNT}
        ) join artists on artists.id = artistId
        order by concertCount desc, localDate desc`,
  );
}

/** Returns null if no concert has the companion. */
export async function selectCompanionDetails(
  database: Database,
  companion: string,
  nowMs: number,
): Promise<CompanionDetails | null> {
  const attendedFilter: ConcertFilter = {companion, statuses: ['attended']};
  const selectOne = (
    filter: ConcertFilter,
    order: ConcertOrder,
  ): Promise<ResolvedConcert[]> =>
    selectConcerts(database, {filter, order, limit: 1}, nowMs);
  const [
    concertCount,
    yearCounts,
    [firstConcert],
    [latestConcert],
    [nextConcert],
    topArtists,
  ] = await Promise.all([
    countConcerts(database, {companion}, nowMs),
    selectPeriodCounts(database, 'year', attendedFilter, nowMs),
    selectOne(attendedFilter, 'oldest'),
    selectOne(attendedFilter, 'newest'),
    selectOne({companion, statuses: ['upcoming']}, 'oldest'),
    selectSharedArtists(database, attendedFilter, nowMs),
  ]);
  if (concertCount === 0) return null;
  return {
    concertCount,
    attendedCount: sumBy(yearCounts, year => year.concertCount),
    yearCounts,
    firstConcert,
    latestConcert,
    nextConcert,
    topArtists,
  };
}
