import type {Database} from '@nozbe/watermelondb';
import {sumBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import {buildYearFilter} from '@stublight/domain/concerts/concertFilter';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import type {Counted} from '@stublight/domain/stats/rankings';
import {buildEntityCountsSql} from '../../../database/queries/entityCountsSql';
import {
  PLACEHOLDER_ARTIST_IDS_SQL,
  selectTopArtists,
} from '../../../database/queries/rankingQueries';
import {selectRows} from '../../../database/selectRows';
import {buildStatsFilter} from '../statsFilters';

const TOP_ARTIST_COUNT = 10;

export interface ArtistStats {
  artistCount: number;
  topArtists: Counted<ArtistSummary>[];
}

/** Counts every artist, but computes the costly tie-breakers only for those with the highest counts. */
export async function selectArtistStats(
  database: Database,
  year: number | null,
  nowMs: number,
): Promise<ArtistStats> {
  const filter = year === null ? {} : buildYearFilter(year);
  const tieGroups = await selectRows<{ids: string; artistCount: number}>(
    database,
    sql`select group_concat(id) as ids, count(*) as artistCount
        from (${buildEntityCountsSql({table: 'artists', filter}, nowMs)})
        where attendedCount > 0 and id not in ${PLACEHOLDER_ARTIST_IDS_SQL}
        group by attendedCount order by attendedCount desc`,
  );
  let candidateIds: string[] = [];
  for (const {ids} of tieGroups) {
    if (candidateIds.length >= TOP_ARTIST_COUNT) break;
    candidateIds = candidateIds.concat(ids.split(','));
  }
  return {
    artistCount: sumBy(tieGroups, group => group.artistCount),
    topArtists: await selectTopArtists(
      database,
      buildStatsFilter(year),
      nowMs,
      TOP_ARTIST_COUNT,
      candidateIds,
    ),
  };
}
