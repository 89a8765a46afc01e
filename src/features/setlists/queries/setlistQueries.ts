import type {Database} from '@nozbe/watermelondb';
import {uniqBy} from 'es-toolkit';
import sql, {type Sql} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {
  ArtistSummary,
  LineupEntry,
  ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import type {SetlistItem} from '@stublight/domain/records/recordTypes';
import {omitDoubledSongs} from '@stublight/domain/setlists/omitDoubledSongs';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {countConcerts} from '../../../database/queries/concertQueries';
import {
  buildAliasesSql,
  buildMergedIdsSql,
} from '../../../database/queries/mergeSql';
import {
  selectRecords,
  selectRows,
  excludeDeleted,
} from '../../../database/selectRows';

const MAX_SUGGESTION_COUNT = 12;

/** Names one artist's setlist. `artistId` is canonical. */
export type SetlistKey = Pick<SetlistItem, 'concertId' | 'artistId'>;

export interface ArtistSetlist {
  artist: ArtistSummary;
  items: SetlistItem[];
  firstHeardItemIds: string[];
}

function buildArtistCondition(artistId: string): Sql {
  return sql`${excludeDeleted('setlist_items')} and artistId in ${buildMergedIdsSql('artists', [artistId])}`;
}

/** Includes the songs that a merge of two artists has doubled. */
export function selectStoredSetlistItems(
  database: Database,
  {concertId, artistId}: SetlistKey,
): Promise<SetlistItem[]> {
  return selectRecords(
    database,
    'setlist_items',
    sql`concertId = ${concertId} and ${buildArtistCondition(artistId)} order by position, id`,
  );
}

export async function selectSetlistItems(
  database: Database,
  setlistKey: SetlistKey,
): Promise<SetlistItem[]> {
  return omitDoubledSongs(await selectStoredSetlistItems(database, setlistKey));
}

export async function selectSetlistItemIds(
  database: Database,
  concertId: string,
): Promise<string[]> {
  const rows = await selectRows<{id: string}>(
    database,
    sql`select id from setlist_items where concertId = ${concertId} and ${excludeDeleted('setlist_items')}`,
  );
  return rows.map(row => row.id);
}

/** Returns the artist's logged titles that contain `text` and are not in this setlist, most logged first. */
export async function selectSongSuggestions(
  database: Database,
  {concertId, artistId}: SetlistKey,
  text: string,
): Promise<string[]> {
  const rows = await selectRows<{title: string}>(
    database,
    sql`select min(title) as title from setlist_items
        where ${buildArtistCondition(artistId)} and instr(normalizedTitle, ${normalizeText(text)}) > 0
        group by normalizedTitle having sum(concertId = ${concertId}) = 0
        order by count(*) desc, normalizedTitle limit ${MAX_SUGGESTION_COUNT}`,
  );
  return rows.map(row => row.title);
}

/** Returns no ids if the artist's earlier concerts all lack a setlist, since nothing is known then. */
async function selectFirstHeardItemIds(
  database: Database,
  concert: ResolvedConcert,
  {artist, wasSeen}: LineupEntry,
  items: SetlistItem[],
): Promise<string[]> {
  if (concert.status !== 'attended' || !wasSeen) return [];
  const earlierFilter: ConcertFilter = {
    seenArtistIds: [artist.id],
    statuses: ['attended'],
    maxStartAt: concert.startAt - 1,
  };
  const rows = await selectRows<{normalizedTitle: string}>(
    database,
    sql`select distinct normalizedTitle from setlist_items
        where ${buildArtistCondition(artist.id)} and concertId in (
          select id from concerts where ${buildConcertCondition(earlierFilter, concert.startAt)}
        )`,
  );
  if (
    rows.length === 0 &&
    (await countConcerts(database, earlierFilter, concert.startAt)) > 0
  )
    return [];

  const heardTitles = new Set(rows.map(row => row.normalizedTitle));
  return uniqBy(items, item => normalizeText(item.title))
    .filter(item => !heardTitles.has(normalizeText(item.title)))
    .map(item => item.id);
}

/** Returns the setlists that have songs, in lineup order. */
export async function selectConcertSetlists(
  database: Database,
  concert: ResolvedConcert,
): Promise<ArtistSetlist[]> {
  const rows = await selectRows<{artistId: string}>(
    database,
    sql`select distinct coalesce(alias.canonicalId, item.artistId) as artistId
        from setlist_items item
        left join ${buildAliasesSql('artists')} alias on alias.id = item.artistId
        where item.concertId = ${concert.id} and ${excludeDeleted('item')}`,
  );
  const artistIds = new Set(rows.map(row => row.artistId));
  return Promise.all(
    concert.lineup
      .filter(entry => artistIds.has(entry.artist.id))
      .map(async entry => {
        const items = await selectSetlistItems(database, {
          concertId: concert.id,
          artistId: entry.artist.id,
        });
        return {
          artist: entry.artist,
          items,
          firstHeardItemIds: await selectFirstHeardItemIds(
            database,
            concert,
            entry,
            items,
          ),
        };
      }),
  );
}
