import type {Database} from '@nozbe/watermelondb';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import type {NameKind} from '@stublight/domain/assistant/historyQuery';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {Venue} from '@stublight/domain/records/recordTypes';
import {
  buildAliasesSql,
  type MergeableTable,
} from '../../../database/queries/mergeSql';
import {selectTopCompanions} from '../../../database/queries/rankingQueries';
import {
  selectRows,
  toSqlList,
  excludeDeleted,
} from '../../../database/selectRows';
import {selectIds} from './selectIds';

export interface NameCandidate {
  name: string;
  /** What a filter needs: the canonical id of an artist or a venue, otherwise the name. */
  value: string;
  /** Set for a venue. */
  city?: string;
}

/** Takes the SQL form of a name's key. */
type KeyConditionBuilder = (keySql: Sql) => Sql;

interface NameSource {
  /** Only the large sources apply `buildKeyCondition`, so the caller checks each candidate. */
  selectCandidates(
    database: Database,
    buildKeyCondition: KeyConditionBuilder,
  ): Promise<NameCandidate[]>;
  buildFilter(
    values: string[],
    database: Database,
  ): ConcertFilter | Promise<ConcertFilter>;
}

function buildCanonicalRecordsSql(table: MergeableTable): Sql {
  return sql`coalesce(alias.canonicalId, record.id) as value from ${raw(table)} record
    left join ${buildAliasesSql(table)} alias on alias.id = record.id`;
}

/** A venue matches a name in any of `columns`. */
function createLocationSource(...columns: (keyof Venue)[]): NameSource {
  const joinColumns = (
    buildSql: (column: Sql) => Sql,
    separator: string,
  ): Sql =>
    join(
      columns.map(column => buildSql(raw(column))),
      separator,
    );
  return {
    selectCandidates: database =>
      selectRows(
        database,
        joinColumns(
          column =>
            sql`select distinct ${column} as name, ${column} as value from venues where ${column} <> ''`,
          ' union ',
        ),
      ),
    buildFilter: async (names, database) => ({
      venueIds: await selectIds(
        database,
        sql`select id from venues where (${joinColumns(column => sql`${column} in ${toSqlList(names)}`, ' or ')})
            and id not in (select id from ${buildAliasesSql('venues')} where id <> canonicalId)`,
      ),
    }),
  };
}

export const NAME_SOURCES: Record<NameKind, NameSource> = {
  artist: {
    selectCandidates: (database, buildKeyCondition) =>
      selectRows(
        database,
        sql`select name, ${buildCanonicalRecordsSql('artists')} where ${buildKeyCondition(sql`nameKey`)}`,
      ),
    buildFilter: seenArtistIds => ({seenArtistIds}),
  },
  venue: {
    selectCandidates: (database, buildKeyCondition) =>
      selectRows(
        database,
        sql`select name, city, ${buildCanonicalRecordsSql('venues')} where ${buildKeyCondition(sql`nameKey`)}`,
      ),
    buildFilter: venueIds => ({venueIds}),
  },
  city: createLocationSource('city', 'canonicalCity'),
  region: createLocationSource('region'),
  country: createLocationSource('country'),
  festival: {
    selectCandidates: database =>
      selectRows(
        database,
        sql`select distinct festivalName as name, festivalName as value from concerts where festivalName is not null and ${excludeDeleted('concerts')}`,
      ),
    buildFilter: async (names, database) => ({
      ids: await selectIds(
        database,
        sql`select id from concerts where festivalName in ${toSqlList(names)}`,
      ),
    }),
  },
  companion: {
    selectCandidates: async database => {
      const companions = await selectTopCompanions(database, {}, Date.now());
      return companions.map(({name}) => ({name, value: name}));
    },
    buildFilter: ([companion]) => ({companion}),
  },
  song: {
    selectCandidates: (database, buildKeyCondition) =>
      selectRows(
        database,
        sql`select title as name, title as value from setlist_items where ${excludeDeleted('setlist_items')}
            group by normalizedTitle having ${buildKeyCondition(sql`replace(min(searchText), ' ', '')`)}`,
      ),
    buildFilter: ([songTitle]) => ({songTitle}),
  },
};
