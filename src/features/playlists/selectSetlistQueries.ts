import type {Database} from '@nozbe/watermelondb';
import {groupBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import {buildAliasesSql} from '../../database/queries/mergeSql';
import {selectRows} from '../../database/selectRows';
import type {LineupArtist} from '../music/fetchLineupSongs';
import type {SongQuery} from '@stublight/domain/music/playlistSchemas';

/** Lists each artist's setlist in order, in the order of `artists`. */
export async function selectSetlistQueries(
  database: Database,
  concertId: string,
  artists: LineupArtist[],
): Promise<SongQuery[]> {
  const items = await selectRows<{artistId: string; title: string}>(
    database,
    sql`select coalesce(alias.canonicalId, item.artistId) as artistId, title
        from setlist_items item
        left join ${buildAliasesSql('artists')} alias on alias.id = item.artistId
        where concertId = ${concertId} and deletedAt is null
        order by position, item.id`,
  );
  const itemsByArtistId = groupBy(items, item => item.artistId);
  return artists.flatMap(({id, name}) =>
    (itemsByArtistId[id] ?? []).map(({title}) => ({artistName: name, title})),
  );
}
