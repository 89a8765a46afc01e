import sql from 'sql-template-tag';
import {excludeDeleted} from '../selectRows';
import {buildAliasesSql} from './mergeSql';

/**
 * A subquery of the lineup entries that count, with `artistId` canonical and
 * `storedArtistId` indexed. If two devices each removed one of two artists,
 * the entry removed last counts, so a lineup is never empty. After a merge an
 * artist can have two entries in one concert: count distinct concerts.
 */
export const LINEUP_SQL = sql`(
  select entry.id as id, entry.rowid as entryRowid, entry.concertId as concertId,
    entry.role as role, entry.position as position, entry.wasSeen as wasSeen,
    entry.artistId as storedArtistId,
    coalesce(alias.canonicalId, entry.artistId) as artistId
  from concert_artists entry
  left join ${buildAliasesSql('artists')} alias on alias.id = entry.artistId
  where ${excludeDeleted('entry')} or entry.id = (
    select id from concert_artists where concertId = entry.concertId
    order by deletedAt is not null, deletedAt desc, id limit 1
  )
)`;
