import {zip} from 'es-toolkit';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {
  MAX_CATALOG_BATCH_SIZE,
  type Song,
} from '@stublight/domain/music/catalogSchemas';
import {mapInBatches} from '@stublight/domain/music/mapInBatches';
import {
  buildPlaylistDraft,
  getTopSongCount,
  type PlaylistDraft,
} from '@stublight/domain/music/playlistDraft';
import type {LineupRole} from '@stublight/domain/records/recordTypes';
import type {AppThunk} from '../../store/storeTypes';
import {matchArtistBatch} from './matchArtists';
import {musicApi} from './musicApi';
import {
  selectMatchedArtists,
  selectUnmatchedArtists,
} from './queries/catalogMatchQueries';

export interface LineupArtist {
  id: string;
  name: string;
  role: LineupRole;
}

export function getLineupArtists({lineup}: ResolvedConcert): LineupArtist[] {
  return lineup.map(({artist: {id, name}, role}) => ({id, name, role}));
}

/** Matches new artists first, so that a concert can play as soon as it is saved. */
function fetchTopSongsByArtistId(
  artistIds: string[],
): AppThunk<Promise<Map<string, Song[]>>> {
  return async (dispatch, _getState, {database}) => {
    await mapInBatches(
      await selectUnmatchedArtists(database, artistIds),
      MAX_CATALOG_BATCH_SIZE,
      batch => dispatch(matchArtistBatch(batch)),
    );
    const artists = await selectMatchedArtists(database, artistIds);
    const songLists = await mapInBatches(
      artists.map(artist => artist.catalogId),
      MAX_CATALOG_BATCH_SIZE,
      batch =>
        dispatch(
          musicApi.endpoints.listTopSongs.initiate(batch, {track: false}),
        ).unwrap(),
    );
    return new Map(
      zip(
        artists.map(artist => artist.id),
        songLists,
      ),
    );
  };
}

/** Fetches each artist's top songs, in the order of `artists`. */
export function fetchLineupSongs(
  artists: LineupArtist[],
): AppThunk<Promise<PlaylistDraft>> {
  return async dispatch => {
    const songsByArtistId = await dispatch(
      fetchTopSongsByArtistId(artists.map(artist => artist.id)),
    );
    return buildPlaylistDraft(
      artists.map(({id, name, role}) => {
        const topSongs = songsByArtistId.get(id) ?? [];
        return {
          name,
          songs: topSongs.slice(0, getTopSongCount(role, artists.length)),
        };
      }),
    );
  };
}
