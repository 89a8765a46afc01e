import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {
  ArtistSummary,
  ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {selectArtist} from '../../../database/queries/artistQueries';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {buildAttendanceFilter} from '../../../database/queries/buildEntityFilter';
import {buildMergedIdsSql} from '../../../database/queries/mergeSql';
import {
  selectConcertPage,
  type Page,
} from '../../../database/queries/pageQueries';
import {
  selectAttendance,
  type Attendance,
} from '../../../database/queries/selectAttendance';
import {buildHeardSongCondition} from '../../../database/queries/setlistSql';
import {selectRows} from '../../../database/selectRows';

const CONCERT_RANGE = {offset: 0, limit: 20};

export interface SongDetails {
  artist: ArtistSummary;
  /** Opens the concerts in Search. */
  filter: ConcertFilter;
  attendance: Attendance;
  encoreCount: number;
  concerts: Page<ResolvedConcert>;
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
  const performances = await selectRows<{concertId: string; isEncore: number}>(
    database,
    sql`select item.concertId as concertId, max(item.isEncore) as isEncore
        from setlist_items item join concerts on concerts.id = item.concertId
        where item.artistId in ${buildMergedIdsSql('artists', [artist.id])}
          and item.normalizedTitle = ${normalizeText(songTitle)} and ${buildHeardSongCondition('item')}
          and ${buildConcertCondition({statuses: ['attended']}, nowMs)}
        group by item.concertId`,
  );
  const idFilter = {ids: performances.map(row => row.concertId)};
  const [attendance, concerts] = await Promise.all([
    selectAttendance(database, idFilter, nowMs),
    selectConcertPage(database, {filter: idFilter}, CONCERT_RANGE, nowMs),
  ]);
  return {
    artist,
    filter: {...buildAttendanceFilter('artists', artist.id), songTitle},
    attendance,
    encoreCount: performances.filter(row => row.isEncore).length,
    concerts,
  };
}
