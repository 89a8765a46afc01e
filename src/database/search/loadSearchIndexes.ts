import type {Database} from '@nozbe/watermelondb';
import {delay} from 'es-toolkit';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {Concert} from '@stublight/domain/records/recordTypes';
import {
  buildSearchIndex,
  type SearchEntry,
  type SearchIndex,
} from '@stublight/domain/search/searchIndex';
import {toSearchDate} from '@stublight/domain/search/searchText';
import {LINEUP_SQL} from '../queries/lineupSql';
import {buildAliasesSql, type MergeableTable} from '../queries/mergeSql';
import {buildHeardSongCondition} from '../queries/setlistSql';
import {runCachedQuery} from '../queryCache';
import {excludeDeleted, selectRows} from '../selectRows';

export type SearchSegment = 'concerts' | MergeableTable;

type ConcertRow = Pick<
  Concert,
  'id' | 'venueId' | 'localDate' | 'datePrecision'
> & {searchText: string};

/** `query` selects `id` and `text`. The screen can draw a frame after each. */
async function selectTextsById(
  database: Database,
  query: Sql,
): Promise<Map<string, string>> {
  const rows = await selectRows<{id: string; text: string}>(database, query);
  await delay(0);
  return new Map(rows.map(row => [row.id, row.text]));
}

/** Each canonical record's text includes the names that are merged into it. */
async function selectNameEntries(
  database: Database,
  table: MergeableTable,
): Promise<Map<string, SearchEntry>> {
  const textsById = await selectTextsById(
    database,
    sql`select coalesce(alias.canonicalId, record.id) as id, group_concat(searchText, '') as text
        from ${raw(table)} record left join ${buildAliasesSql(table)} alias on alias.id = record.id group by 1`,
  );
  return new Map(
    [...textsById].map(([id, searchText]) => [
      id,
      {id, searchText, searchDates: ''},
    ]),
  );
}

function listUsedEntries(entries: Map<string, SearchEntry>): SearchEntry[] {
  return [...entries.values()].filter(entry => entry.searchDates !== '');
}

async function selectSearchIndexes(
  database: Database,
): Promise<Record<SearchSegment, SearchIndex>> {
  const artists = await selectNameEntries(database, 'artists');
  const venues = await selectNameEntries(database, 'venues');
  const lineups = await selectTextsById(
    database,
    sql`select concertId as id, group_concat(artistId) as text from ${LINEUP_SQL} group by concertId`,
  );
  const songs = await selectTextsById(
    database,
    sql`select concertId as id, group_concat(searchText, '') as text from setlist_items
        where ${buildHeardSongCondition('setlist_items')} group by concertId`,
  );
  const rows = await selectRows<ConcertRow>(
    database,
    sql`select concerts.id as id, coalesce(alias.canonicalId, venueId) as venueId, localDate, datePrecision, searchText
        from concerts left join ${buildAliasesSql('venues')} alias on alias.id = venueId
        where ${excludeDeleted('concerts')} order by startAt desc, concerts.id`,
  );

  const concerts = rows.map(row => {
    const {id} = row;
    const searchDates = toSearchDate(row);
    const texts = [row.searchText, songs.get(id)];
    const artistIds = lineups.get(id)?.split(',') ?? [];
    const nameEntries = artistIds.map(artistId => artists.get(artistId));
    for (const entry of [venues.get(row.venueId), ...nameEntries]) {
      if (entry === undefined) continue;
      entry.searchDates += searchDates;
      texts.push(entry.searchText);
    }
    return {id, searchDates, searchText: texts.join('')};
  });
  await delay(0);
  return {
    concerts: buildSearchIndex(concerts),
    artists: buildSearchIndex(listUsedEntries(artists)),
    venues: buildSearchIndex(listUsedEntries(venues)),
  };
}

/** Holds the diary's text in memory, since SQLite would scan five tables for each word of each keystroke. */
export function loadSearchIndexes(
  database: Database,
): Promise<Record<SearchSegment, SearchIndex>> {
  return runCachedQuery(database, selectSearchIndexes);
}
