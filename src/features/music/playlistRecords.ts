import type {Database} from '@nozbe/watermelondb';
import {differenceBy, isEqual} from 'es-toolkit';
import type {Song} from '@stublight/domain/music/catalogSchemas';
import {deriveId} from '@stublight/domain/records/recordIds';
import {
  planCreation,
  planDeletion,
  planUserEdit,
} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {
  selectConcertsInLibrary,
  selectPlaylistTracks,
} from './queries/playlistQueries';

function getCatalogId(song: Song): string {
  return song.catalogId;
}

/** Replaces the concert's playlist. Different songs clear `playlistId`, since the library has the old ones. */
export function storePlaylist(
  database: Database,
  concertId: string,
  songs: Song[],
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () => {
    const tracks = await selectPlaylistTracks(database, concertId);
    if (isEqual(tracks.map(getCatalogId), songs.map(getCatalogId))) return [];
    const deletions = differenceBy(tracks, songs, getCatalogId).map(track =>
      planDeletion('playlist_tracks', track.id, nowMs),
    );
    // A derived id lets two devices store one song without duplicating it.
    const creations = songs.map((song, position) =>
      planCreation(
        'playlist_tracks',
        deriveId('playlist_tracks', concertId, song.catalogId),
        {
          ...song,
          concertId,
          position,
        },
      ),
    );
    return [
      ...deletions,
      ...creations,
      planUserEdit('concerts', concertId, {playlistId: null}),
    ];
  });
}

/** Clears every `playlistId`, since the next linked library may be another one. */
export function clearLibraryPlaylistIds(
  database: Database,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () =>
    (await selectConcertsInLibrary(database)).map(({id}) =>
      planUserEdit('concerts', id, {playlistId: null}),
    ),
  );
}
