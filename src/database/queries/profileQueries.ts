import type {Database} from '@nozbe/watermelondb';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {
  normalizeName,
  normalizeText,
} from '@stublight/domain/text/normalizeText';
import {selectRows} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';
import {LINEUP_SQL} from './lineupSql';
import {buildAliasesSql, type MergeableTable} from './mergeSql';
import {selectPage, type Page, type PageRange} from './pageQueries';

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

/** Joins each of `concerts` to its canonical artists or venue as `profile`. */
const JOIN_SQL: Record<MergeableTable, Sql> = {
  artists: sql`join ${LINEUP_SQL} lineup on lineup.concertId = concerts.id
    join artists profile on profile.id = lineup.artistId`,
  venues: sql`left join ${buildAliasesSql('venues')} alias on alias.id = concerts.venueId
    join venues profile on profile.id = coalesce(alias.canonicalId, concerts.venueId)`,
};

export function selectProfilePage(
  database: Database,
  {
    table,
    filter = {},
    text = '',
    order = 'attendedCount',
    excludedId = '',
  }: ProfileQuery,
  range: PageRange,
  nowMs: number,
): Promise<Page<CountedProfile>> {
  const words = normalizeText(text).match(/\S+/g) ?? [];
  const conditions = [
    buildConcertCondition(filter, nowMs),
    sql`profile.id <> ${excludedId}`,
    ...words.map(word => sql`instr(profile.searchText, ${word}) > 0`),
  ];
  const isAttended = buildConcertCondition({statuses: ['attended']}, nowMs);
  const isCounted =
    table === 'artists' ? sql`${isAttended} and lineup.wasSeen` : isAttended;
  return selectPage(
    database,
    sql`select ${PROFILE_COLUMNS[table]}, profile.normalizedName as normalizedName,
          count(distinct case when ${isCounted} then concerts.rowid end) as attendedCount
        from concerts ${JOIN_SQL[table]}
        where ${join(conditions, ' and ')} group by profile.rowid`,
    ORDER_SQL[order],
    range,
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
