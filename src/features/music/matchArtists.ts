import type {Database} from '@nozbe/watermelondb';
import {zip} from 'es-toolkit';
import sql, {empty} from 'sql-template-tag';
import type {CatalogArtist} from '@stublight/domain/music/catalogSchemas';
import type {Artist} from '@stublight/domain/records/recordTypes';
import {
  planAutomaticEdit,
  planUserEdit,
} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectRows, toSqlList} from '../../database/selectRows';
import type {AppThunk} from '../../store/storeTypes';
import {musicApi} from './musicApi';

type UnmatchedArtist = Pick<Artist, 'id' | 'name'>;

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
          ${artistIds ? sql`and id in ${toSqlList(artistIds)}` : empty}
        order by (
          select max(startAt) from concert_artists join concerts on concerts.id = concertId
          where artistId = artists.id
        ) desc`,
  );
}

function toCatalogFields(
  match: CatalogArtist | null,
): Pick<Artist, 'catalogId' | 'imageUrl'> {
  return {
    catalogId: match?.catalogId ?? null,
    imageUrl: match?.imageUrl ?? null,
  };
}

/** Stores the exact-name match of each artist, and resolves with the names that have none. */
export function matchArtistBatch(
  artists: UnmatchedArtist[],
): AppThunk<Promise<string[]>> {
  return async (dispatch, _getState, {database}) => {
    const names = artists.map(artist => artist.name);
    const matches = await dispatch(
      musicApi.endpoints.matchCatalogArtists.initiate(names, {track: false}),
    ).unwrap();
    const matchesByName = new Map(zip(names, matches));

    await writeChanges(database, Date.now(), async () => {
      // The user or sync can have renamed or matched an artist during the request.
      const currentArtists = await selectUnmatchedArtists(
        database,
        artists.map(artist => artist.id),
      );
      return currentArtists.flatMap(({id, name}) => {
        const match = matchesByName.get(name);
        return match
          ? planAutomaticEdit('artists', id, toCatalogFields(match))
          : [];
      });
    });
    return names.filter(name => !matchesByName.get(name));
  };
}

/** Stores the user's choice. A null `match` removes the current one. */
export function setArtistMatch(
  database: Database,
  artistId: string,
  match: CatalogArtist | null,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planUserEdit('artists', artistId, toCatalogFields(match)),
  ]);
}
