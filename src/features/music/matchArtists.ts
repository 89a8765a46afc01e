import type {Database} from '@nozbe/watermelondb';
import {zip} from 'es-toolkit';
import type {CatalogArtist} from '@stublight/domain/music/catalogSchemas';
import type {Artist} from '@stublight/domain/records/recordTypes';
import {
  planAutomaticEdit,
  planUserEdit,
} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import type {AppThunk} from '../../store/storeTypes';
import {musicApi} from './musicApi';
import {
  selectUnmatchedArtists,
  type UnmatchedArtist,
} from './queries/catalogMatchQueries';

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
