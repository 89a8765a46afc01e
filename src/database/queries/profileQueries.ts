import type {Database} from '@nozbe/watermelondb';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import {selectCount, selectRows} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';
import {LINEUP_SQL} from './lineupSql';
import {buildAliasesSql, type MergeableTable} from './mergeSql';
import {buildPage, type Page, type PageRange} from './pageQueries';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {
  normalizeName,
  normalizeText,
} from '@stublight/domain/text/normalizeText';

/** A canonical artist or venue, in the code that treats the two alike. */
export interface Profile {
  id: string;
  name: string;
  /** Artists only. */
  imageUrl?: string | null;
  /** Venues only. */
  city?: string;
}

export interface CountedProfile extends Profile {
  /** The times that an artist was seen, or that a venue was visited. */
  attendedCount: number;
}

export type ProfileOrder = 'attendedCount' | 'name';

export interface ProfileQuery {
  table: MergeableTable;
  /** Selects the concerts whose artists or venues are listed and counted. */
  filter?: ConcertFilter;
  /** Each word occurs in the name, or in a venue's city. */
  text?: string;
  order?: ProfileOrder;
  excludedId?: string;
}

const PROFILE_COLUMNS: Record<MergeableTable, Sql> = {
  artists: sql`profile.id as id, profile.name as name, profile.imageUrl as imageUrl`,
  venues: sql`profile.id as id, profile.name as name, profile.city as city`,
};

const ORDER_SQL: Record<ProfileOrder, Sql> = {
  attendedCount: sql`attendedCount desc, normalizedName, id`,
  name: sql`normalizedName, id`,
};

/** Returns a subquery of `(profileId, attendedCount)` over the concerts of `filter`. */
function buildAttendanceSql(
  table: MergeableTable,
  filter: ConcertFilter,
  nowMs: number,
): Sql {
  const condition = buildConcertCondition(filter, nowMs);
  const isAttended = buildConcertCondition({statuses: ['attended']}, nowMs);
  if (table === 'artists') {
    return sql`(
      select lineup.artistId as profileId,
        count(distinct case when lineup.wasSeen and ${isAttended} then concerts.rowid end) as attendedCount
      from concerts join ${LINEUP_SQL} lineup on lineup.concertId = concerts.id
      where ${condition} group by profileId
    )`;
  }
  return sql`(
    select coalesce(alias.canonicalId, concerts.venueId) as profileId, sum(${isAttended}) as attendedCount
    from concerts left join ${buildAliasesSql('venues')} alias on alias.id = concerts.venueId
    where ${condition} group by profileId
  )`;
}

/** Returns the `from` and `where` clauses of a query. */
function buildSourceSql(
  {table, filter = {}, text = '', excludedId = ''}: ProfileQuery,
  nowMs: number,
): Sql {
  const wordConditions = (normalizeText(text).match(/\S+/g) ?? []).map(
    word => sql`instr(profile.searchText, ${word}) > 0`,
  );
  return sql`from ${buildAttendanceSql(table, filter, nowMs)} attendance
    join ${raw(table)} profile on profile.id = attendance.profileId
    where ${join([sql`profile.id <> ${excludedId}`, ...wordConditions], ' and ')}`;
}

export function selectProfiles(
  database: Database,
  query: ProfileQuery,
  {offset, limit}: PageRange,
  nowMs: number,
): Promise<CountedProfile[]> {
  return selectRows(
    database,
    sql`select ${PROFILE_COLUMNS[query.table]}, attendedCount ${buildSourceSql(query, nowMs)}
        order by ${ORDER_SQL[query.order ?? 'attendedCount']} limit ${limit} offset ${offset}`,
  );
}

export async function selectProfilePage(
  database: Database,
  query: ProfileQuery,
  range: PageRange,
  nowMs: number,
): Promise<Page<CountedProfile>> {
  const profiles = await selectProfiles(database, query, range, nowMs);
  return buildPage(profiles, range, () =>
    selectCount(
      database,
      sql`select count(*) as count ${buildSourceSql(query, nowMs)}`,
    ),
  );
}

/**
 * Returns the other profile that `name` already leads to, or null. Venues in
 * two different cities are not namesakes.
 */
export async function selectNamesake(
  database: Database,
  table: MergeableTable,
  {id, city = ''}: Profile,
  name: string,
): Promise<Profile | null> {
  const cityCondition =
    city === ''
      ? sql`1`
      : sql`namesake.normalizedCity in ('', ${normalizeText(city)})`;
  const [profile] = await selectRows<Profile>(
    database,
    sql`select ${PROFILE_COLUMNS[table]} from ${raw(table)} namesake
        left join ${buildAliasesSql(table)} alias on alias.id = namesake.id
        join ${raw(table)} profile on profile.id = coalesce(alias.canonicalId, namesake.id)
        where namesake.normalizedName = ${normalizeName(name)} and profile.id <> ${id} and ${cityCondition}
        order by namesake.createdAt, namesake.id limit 1`,
  );
  return profile ?? null;
}
