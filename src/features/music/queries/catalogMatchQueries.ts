import type {Database} from '@nozbe/watermelondb';
import sql, {empty} from 'sql-template-tag';
import {PLACEHOLDER_ARTIST_KEY} from '@stublight/domain/concerts/placeholderArtist';
import type {Artist} from '@stublight/domain/records/recordTypes';
import {selectRows, toSqlList} from '../../../database/selectRows';

export type UnmatchedArtist = Pick<Artist, 'id' | 'name'>;

/**
 * Selects the artists that have never had a match, with the latest concert
 * first. A null `catalogId` with a timestamp is a match that the user removed.
 */
export function selectUnmatchedArtists(
  database: Database,
  artistIds?: string[],
): Promise<UnmatchedArtist[]> {
  return selectRows(
    database,
    sql`select id, name from artists
        where catalogId is null and fieldTimestamps not like '%"catalogId"%'
          and nameKey <> ${PLACEHOLDER_ARTIST_KEY}
          ${artistIds ? sql`and id in ${toSqlList(artistIds)}` : empty}
        order by (
          select max(startAt) from concert_artists join concerts on concerts.id = concertId
          where artistId = artists.id
        ) desc`,
  );
}

export function selectMatchedArtists(
  database: Database,
  artistIds: string[],
): Promise<{id: string; catalogId: string}[]> {
  return selectRows(
    database,
    sql`select id, catalogId from artists where catalogId is not null and id in ${toSqlList(artistIds)}`,
  );
}
