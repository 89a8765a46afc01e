import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {buildEntityFilter} from '../../../database/queries/buildEntityFilter';
import {countConcerts} from '../../../database/queries/concertQueries';
import {
  buildMergedIdsSql,
  type MergeableTable,
} from '../../../database/queries/mergeSql';
import {buildHeardSongCondition} from '../../../database/queries/setlistSql';
import {selectWishlistEntry} from '../../../database/queries/wishlistQueries';
import {selectCount} from '../../../database/selectRows';

interface MergeSummary {
  concertCount: number;
  songCount: number;
  isOnWishlist: boolean;
}

/** Returns what a merge of the canonical `sourceId` would move to its target. */
export async function selectMergeSummary(
  database: Database,
  table: MergeableTable,
  sourceId: string,
  nowMs: number,
): Promise<MergeSummary> {
  const filter = buildEntityFilter(table, sourceId);
  const concertCount = await countConcerts(database, filter, nowMs);
  if (table === 'venues')
    return {concertCount, songCount: 0, isOnWishlist: false};

  const songCount = await selectCount(
    database,
    sql`select count(*) as count from setlist_items item join concerts on concerts.id = item.concertId
        where ${buildHeardSongCondition('item')} and item.artistId in ${buildMergedIdsSql('artists', [sourceId])}
          and ${buildConcertCondition(filter, nowMs)}`,
  );
  const wishlistEntry = await selectWishlistEntry(database, sourceId);
  return {concertCount, songCount, isOnWishlist: wishlistEntry !== null};
}
