import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {PlaylistTrack} from '@stublight/domain/records/recordTypes';
import {
  selectCount,
  selectRecords,
  excludeDeleted,
  selectRows,
} from '../../../database/selectRows';

export function selectPlaylistTracks(
  database: Database,
  concertId: string,
): Promise<PlaylistTrack[]> {
  return selectRecords(
    database,
    'playlist_tracks',
    sql`concertId = ${concertId} and ${excludeDeleted('playlist_tracks')} order by position, id`,
  );
}

export function countPlaylistTracks(
  database: Database,
  concertId: string,
): Promise<number> {
  return selectCount(
    database,
    sql`select count(*) as count from playlist_tracks where concertId = ${concertId} and ${excludeDeleted('playlist_tracks')}`,
  );
}

export function selectConcertsInLibrary(
  database: Database,
): Promise<{id: string}[]> {
  return selectRows(
    database,
    sql`select id from concerts where playlistId is not null`,
  );
}
