import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {selectArtist} from '../../../database/queries/artistQueries';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {buildAttendanceFilter} from '../../../database/queries/buildEntityFilter';
import {buildMergedIdsSql} from '../../../database/queries/mergeSql';
import {buildHeardSongCondition} from '../../../database/queries/setlistSql';
import {selectRows} from '../../../database/selectRows';
import {selectPerformances, type Performances} from './selectPerformances';

export interface SongDetails extends Performances {
  artist: ArtistSummary;
  /** Opens the concerts in Search. */
  filter: ConcertFilter;
  encoreCount: number;
}

/** Follows merges. Returns null for an unknown `artistId`. */
export async function selectSongDetails(
  database: Database,
  songTitle: string,
  artistId: string,
  nowMs: number,
): Promise<SongDetails | null> {
  const artist = await selectArtist(database, artistId);
  if (artist === null) return null;
  const rows = await selectRows<{concertId: string; isEncore: number}>(
    database,
    sql`select item.concertId as concertId, max(item.isEncore) as isEncore
        from setlist_items item join concerts on concerts.id = item.concertId
        where item.artistId in ${buildMergedIdsSql('artists', [artist.id])}
          and item.normalizedTitle = ${normalizeText(songTitle)} and ${buildHeardSongCondition('item')}
          and ${buildConcertCondition({statuses: ['attended']}, nowMs)}
        group by item.concertId`,
  );
  const ids = rows.map(row => row.concertId);
  return {
    ...(await selectPerformances(database, {ids}, nowMs)),
    artist,
    filter: {...buildAttendanceFilter('artists', artist.id), songTitle},
    encoreCount: rows.filter(row => row.isEncore).length,
  };
}
