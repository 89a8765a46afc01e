import sql, {raw, type Sql} from 'sql-template-tag';
import {excludeDeleted} from '../selectRows';
import {LINEUP_SQL} from './lineupSql';
import {buildCanonicalIdSql} from './mergeSql';

/**
 * Returns the condition for the `setlist_items` rows that count as heard: not
 * deleted, and by an artist who is in the lineup and was seen.
 */
export function buildHeardSongCondition(tableOrAlias: string): Sql {
  const item = raw(tableOrAlias);
  // The first test decides nearly every row without following merges. Its `+` selects the `concertId` index.
  return sql`${excludeDeleted(tableOrAlias)} and (
    exists (
      select 1 from concert_artists seen_entry
      where seen_entry.concertId = ${item}.concertId and +seen_entry.artistId = ${item}.artistId
        and seen_entry.wasSeen and ${excludeDeleted('seen_entry')}
    ) or exists (
      select 1 from ${LINEUP_SQL} seen_entry
      where seen_entry.concertId = ${item}.concertId and seen_entry.wasSeen
        and seen_entry.artistId = ${buildCanonicalIdSql('artists', sql`${item}.artistId`)}
    )
  )`;
}
