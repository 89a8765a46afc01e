import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {Counted} from '@stublight/domain/stats/rankings';
import {selectRows} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';
import {LINEUP_SQL} from './lineupSql';

export type TourCount = Counted<{
  name: string;
  artistId: string;
  artistName: string;
}>;

/** Two headliners' tours of one name are two tours. The most frequent is first, then the latest. */
export function selectTours(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<TourCount[]> {
  // SQLite takes `artistId` from the row that has the minimum: the first headliner.
  return selectRows(
    database,
    sql`select min(tourName) as name, artistId, artists.name as artistName, count(*) as concertCount
        from (
          select tourName, tourKey, localDate, lineup.artistId as artistId,
            min(printf('%d %05d', lineup.role <> 'headliner', lineup.position))
          from concerts join ${LINEUP_SQL} lineup on lineup.concertId = concerts.id
          where tourKey > '' and ${buildConcertCondition(filter, nowMs)}
          group by concerts.id
        ) join artists on artists.id = artistId
        group by tourKey, artistId order by concertCount desc, max(localDate) desc`,
  );
}
