import type {Database} from '@nozbe/watermelondb';
import {uniqBy} from 'es-toolkit';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import type {
  ArtistSummary,
  VenueSummary,
} from '@stublight/domain/concerts/resolvedConcert';
import {parseSearchTerms} from '@stublight/domain/search/parseSearchTerms';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {selectRows, excludeDeleted} from '../selectRows';
import {buildAliasesSql, type MergeableTable} from './mergeSql';
import {ARTIST_SUMMARY_COLUMNS, VENUE_SUMMARY_COLUMNS} from './summaryColumns';

const SUGGESTION_COUNT = 4;
const RECENT_CONCERT_COUNT = 200;

/** Ranks the canonical records that contain every word of `text`: prefix matches first, then the most used. */
function buildSuggestionsSql(
  table: MergeableTable,
  text: string,
  useCountSql: Sql,
): Sql {
  const termConditions = parseSearchTerms(text).map(
    term => sql`instr(searchText || nameKey, ${term.fragment}) > 0`,
  );
  return sql`from ${raw(table)}
    where ${join([sql`1`, ...termConditions], ' and ')}
      and id not in (select id from ${buildAliasesSql(table)} where id <> canonicalId)
      and (${useCountSql} > 0 or id in (select canonicalId from ${buildAliasesSql(table)}))
    order by instr(nameKey, ${toNameKey(text)}) = 1 desc, ${useCountSql} desc, name
    limit ${SUGGESTION_COUNT}`;
}

export function selectArtistSuggestions(
  database: Database,
  text: string,
): Promise<ArtistSummary[]> {
  const useCountSql = sql`(
    (select count(*) from concert_artists where artistId = artists.id and ${excludeDeleted('concert_artists')}) +
    (select count(*) from wishlist_items where artistId = artists.id and ${excludeDeleted('wishlist_items')})
  )`;
  return selectRows(
    database,
    sql`select ${ARTIST_SUMMARY_COLUMNS} ${buildSuggestionsSql('artists', text, useCountSql)}`,
  );
}

export function selectVenueSuggestions(
  database: Database,
  text: string,
): Promise<VenueSummary[]> {
  const useCountSql = sql`(select count(*) from concerts where venueId = venues.id)`;
  return selectRows(
    database,
    sql`select ${VENUE_SUMMARY_COLUMNS} ${buildSuggestionsSql('venues', text, useCountSql)}`,
  );
}

/** Returns companions' names, the most recent first. */
export async function selectRecentCompanions(
  database: Database,
): Promise<string[]> {
  const rows = await selectRows<{companions: string}>(
    database,
    sql`select companions from concerts where ${excludeDeleted('concerts')} and companions <> '[]' order by startAt desc limit ${RECENT_CONCERT_COUNT}`,
  );
  return uniqBy(
    rows.flatMap(row => JSON.parse(row.companions) as string[]),
    normalizeText,
  );
}
