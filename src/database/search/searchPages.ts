import type {Database} from '@nozbe/watermelondb';
import {groupBy, intersection, isUndefined, pick} from 'es-toolkit';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {
  findMatchReasons,
  matchesTerm,
  type MatchReason,
} from '@stublight/domain/search/findMatchReasons';
import {
  parseSearchTerms,
  type SearchTerm,
} from '@stublight/domain/search/parseSearchTerms';
import {
  correctSearchText,
  findMatchingIds,
} from '@stublight/domain/search/searchIndex';
import {selectConcerts, type ConcertQuery} from '../queries/concertQueries';
import {
  selectEntityPage,
  type CountedEntity,
  type EntityQuery,
} from '../queries/entityQueries';
import {buildAliasesSql, type MergeableTable} from '../queries/mergeSql';
import {
  selectConcertPage,
  type Page,
  type PageRange,
} from '../queries/pageQueries';
import {buildHeardSongCondition} from '../queries/setlistSql';
import {selectRows, toSqlList} from '../selectRows';
import {loadSearchIndexes, type SearchSegment} from './loadSearchIndexes';

type ConcertSearch = Pick<ConcertQuery, 'filter' | 'order'> & {text: string};
export type EntitySearch = Omit<EntityQuery, 'ids'> & {text: string};

export interface ConcertMatch {
  concert: ResolvedConcert;
  reasons: MatchReason[];
}

export interface EntityMatch {
  entity: CountedEntity;
  /** The former or merged name that matched, if the entity's own does not. */
  otherName: string | undefined;
}

function buildAnyTermCondition(terms: SearchTerm[]): Sql {
  const conditions = terms.map(
    term => sql`instr(searchText, ${term.fragment}) > 0`,
  );
  return sql`(${join(conditions, ' or ')})`;
}

/** Returns a function that lists the former and merged names of canonical ids, as far as they can match a term. */
async function loadOtherNames(
  database: Database,
  tables: MergeableTable[],
  terms: SearchTerm[],
): Promise<(ids: string[]) => string[]> {
  const selects = tables.map(
    table => sql`select coalesce(alias.canonicalId, record.id) as id, name, formerNames
      from ${raw(table)} record left join ${buildAliasesSql(table)} alias on alias.id = record.id
      where (mergedIntoId is not null or formerNames <> '[]') and ${buildAnyTermCondition(terms)}`,
  );
  const rows = await selectRows<Record<'id' | 'name' | 'formerNames', string>>(
    database,
    join(selects, ' union all '),
  );
  return ids =>
    rows
      .filter(row => ids.includes(row.id))
      .flatMap(row => [row.name, ...(JSON.parse(row.formerNames) as string[])]);
}

/** Returns `text` with its typos corrected if nothing in `segment` matches it. */
export async function selectSearchedText(
  database: Database,
  segment: SearchSegment,
  text: string,
): Promise<string> {
  if (text === '') return text;
  return correctSearchText((await loadSearchIndexes(database))[segment], text);
}

/** Returns undefined for a blank `text`, which matches everything. */
async function selectMatchingIds(
  database: Database,
  segment: SearchSegment,
  text: string,
): Promise<string[] | undefined> {
  if (text.trim() === '') return undefined;
  return findMatchingIds((await loadSearchIndexes(database))[segment], text);
}

/** Returns `filter` narrowed to the concerts that match `text`. */
export async function selectSearchFilter(
  database: Database,
  filter: ConcertFilter,
  text: string,
): Promise<ConcertFilter> {
  const ids = await selectMatchingIds(database, 'concerts', text);
  if (ids === undefined) return filter;
  return {...filter, ids: filter.ids ? intersection(ids, filter.ids) : ids};
}

async function selectTextPage(
  database: Database,
  {text, filter, order = 'newest'}: ConcertSearch,
  range: PageRange,
  nowMs: number,
): Promise<Page<ResolvedConcert>> {
  const searchFilter = await selectSearchFilter(database, filter, text);
  const {ids, ...conditions} = searchFilter;
  if (
    text.trim() === '' ||
    !ids ||
    order !== 'newest' ||
    !Object.values(conditions).every(isUndefined)
  )
    return selectConcertPage(
      database,
      {filter: searchFilter, order},
      range,
      nowMs,
    );
  // The index is in this order, so SQLite need not sort the thousands that one letter matches.
  const pageIds = ids.slice(range.offset, range.offset + range.limit);
  const items = await selectConcerts(database, {filter: {ids: pageIds}}, nowMs);
  return {items, offset: range.offset, totalCount: ids.length};
}

export async function selectConcertMatchPage(
  database: Database,
  search: ConcertSearch,
  range: PageRange,
  nowMs: number,
): Promise<Page<ConcertMatch>> {
  const page = await selectTextPage(database, search, range, nowMs);
  const terms = parseSearchTerms(search.text);
  if (terms.length === 0 || page.items.length === 0)
    return {
      ...page,
      items: page.items.map(concert => ({concert, reasons: []})),
    };

  const listOtherNames = await loadOtherNames(
    database,
    ['artists', 'venues'],
    terms,
  );
  const songs = await selectRows<{concertId: string; title: string}>(
    database,
    sql`select concertId, title from setlist_items
        where concertId in ${toSqlList(page.items.map(({id}) => id))}
          and ${buildAnyTermCondition(terms)} and ${buildHeardSongCondition('setlist_items')}
        order by position`,
  );
  const songsByConcertId = groupBy(songs, song => song.concertId);
  const items = page.items.map(concert => ({
    concert,
    reasons: findMatchReasons(concert, terms, {
      songTitles: songsByConcertId[concert.id]?.map(song => song.title) ?? [],
      otherNames: listOtherNames([
        concert.venue.id,
        ...concert.lineup.map(entry => entry.artist.id),
      ]),
    }),
  }));
  return {...page, items};
}

export async function selectEntityMatchPage(
  database: Database,
  {text, ...query}: EntitySearch,
  range: PageRange,
  nowMs: number,
): Promise<Page<EntityMatch>> {
  const ids = await selectMatchingIds(database, query.table, text);
  const page = await selectEntityPage(database, {...query, ids}, range, nowMs);
  const terms = parseSearchTerms(text);
  const listOtherNames =
    terms.length > 0
      ? await loadOtherNames(database, [query.table], terms)
      : undefined;
  const items = page.items.map(entity => ({
    entity: pick(entity, ['id', 'name', 'imageUrl', 'city', 'attendedCount']),
    otherName: listOtherNames?.([entity.id]).find(name =>
      terms.some(
        term => matchesTerm(name, term) && !matchesTerm(entity.name, term),
      ),
    ),
  }));
  return {...page, items};
}
