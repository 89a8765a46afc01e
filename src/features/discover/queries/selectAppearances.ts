import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {Appearance} from '@stublight/domain/recommendations/appearances';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {LINEUP_SQL} from '../../../database/queries/lineupSql';
import {selectRows} from '../../../database/selectRows';

interface AppearanceRow extends Pick<
  Appearance,
  'artistId' | 'startAt' | 'localDate' | 'rating' | 'festivalName'
> {
  concertRowId: number;
  artistName: string;
  isHeadliner: number;
  wasSeen: number;
  favourite: number;
}

/** Returns one appearance for each canonical artist of each attended concert. */
export async function selectAppearances(
  database: Database,
  nowMs: number,
): Promise<Appearance[]> {
  const rows = await selectRows<AppearanceRow>(
    database,
    sql`select concerts.rowid as concertRowId, artists.id as artistId, artists.name as artistName,
          max(lineup.role = 'headliner') as isHeadliner, max(lineup.wasSeen) as wasSeen,
          startAt, localDate, rating, favourite, festivalName
        from concerts
        join ${LINEUP_SQL} lineup on lineup.concertId = concerts.id
        join artists on artists.id = lineup.artistId
        where ${buildConcertCondition({statuses: ['attended']}, nowMs)}
        group by concerts.rowid, artists.rowid
        order by concerts.rowid, isHeadliner desc, min(lineup.position)`,
  );

  // As in `ResolvedConcert`, a lineup's first artist is a headliner whatever its role.
  let headlinerRow: AppearanceRow | undefined;
  return rows.map(row => {
    if (headlinerRow?.concertRowId !== row.concertRowId) headlinerRow = row;
    return {
      artistId: row.artistId,
      isHeadliner: row.isHeadliner === 1 || row === headlinerRow,
      wasSeen: row.wasSeen === 1,
      headlinerName: headlinerRow.artistName,
      startAt: row.startAt,
      localDate: row.localDate,
      rating: row.rating,
      favourite: row.favourite === 1,
      festivalName: row.festivalName,
    };
  });
}
