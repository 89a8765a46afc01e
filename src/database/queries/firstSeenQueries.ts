import type {Database} from '@nozbe/watermelondb';
import sql, {type Sql} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import type {Counted} from '@stublight/domain/stats/rankings';
import {selectRows} from '../selectRows';
import {ARTIST_RANK_COLUMNS, ARTIST_RANK_ORDER} from './artistRankSql';
import {buildSeenLineupSql} from './rankingQueries';
import {ARTIST_SUMMARY_COLUMNS} from './summaryColumns';

export interface NewArtistCount {
  year: number;
  artistCount: number;
}

/** Returns a subquery of each artist who was seen, with the `localDate` of the first time. */
function buildFirstDatesSql(nowMs: number): Sql {
  return sql`(
    select lineup.artistId as artistId, min(localDate) as firstDate
    ${buildSeenLineupSql({statuses: ['attended']}, nowMs)}
    group by lineup.artistId
  )`;
}

/**
 * Returns the artists who were seen at a matching concert and on no earlier
 * date, in the order of the artist ranking. `concertCount` counts matching concerts.
 */
export function selectFirstSeenArtists(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<Counted<ArtistSummary>[]> {
  return selectRows(
    database,
    sql`select ${ARTIST_SUMMARY_COLUMNS}, concertCount
        from (
          select ${ARTIST_RANK_COLUMNS}, min(localDate) as firstDate
          ${buildSeenLineupSql(filter, nowMs)}
          group by lineup.artistId
        )
        join ${buildFirstDatesSql(nowMs)} using (artistId, firstDate)
        join artists on artists.id = artistId
        order by ${ARTIST_RANK_ORDER}`,
  );
}

/** Counts the artists who were first seen in each year, oldest first. */
export function selectNewArtistCounts(
  database: Database,
  nowMs: number,
): Promise<NewArtistCount[]> {
  return selectRows(
    database,
    sql`select cast(substr(firstDate, 1, 4) as integer) as year, count(*) as artistCount
        from ${buildFirstDatesSql(nowMs)} group by year order by year`,
  );
}
