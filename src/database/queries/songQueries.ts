import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {Counted} from '@stublight/domain/stats/rankings';
import {buildConcertCondition} from './buildConcertCondition';
import {buildMergedIdsSql} from './mergeSql';
import {selectPage, type Page, type PageRange} from './pageQueries';
import {buildHeardSongCondition} from './setlistSql';

export type HeardSong = Counted<{title: string}>;

export interface SongQuery {
  filter: ConcertFilter;
  /** A canonical id. */
  artistId: string;
}

/** Counts the matching concerts at which each of an artist's songs was heard, most frequent first. */
export function selectSongPage(
  database: Database,
  {filter, artistId}: SongQuery,
  range: PageRange,
  nowMs: number,
): Promise<Page<HeardSong>> {
  return selectPage(
    database,
    sql`select min(title) as title, normalizedTitle, count(distinct item.concertId) as concertCount
        from setlist_items item join concerts on concerts.id = item.concertId
        where item.artistId in ${buildMergedIdsSql('artists', [artistId])}
          and ${buildHeardSongCondition('item')} and ${buildConcertCondition(filter, nowMs)}
        group by normalizedTitle`,
    sql`concertCount desc, normalizedTitle`,
    range,
  );
}
