import type {Database} from '@nozbe/watermelondb';
import sql, {type Sql} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {PLACEHOLDER_ARTIST_KEY} from '@stublight/domain/concerts/placeholderArtist';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {
  rankCities,
  rankCountries,
  rankNames,
  type CityCount,
  type Counted,
  type NameCount,
  type VenueCount,
} from '@stublight/domain/stats/rankings';
import {selectRows} from '../selectRows';
import {ARTIST_RANK_COLUMNS, ARTIST_RANK_ORDER} from './artistRankSql';
import {buildConcertCondition} from './buildConcertCondition';
import {LINEUP_SQL} from './lineupSql';
import {buildAliasesSql, buildMergedIdsSql} from './mergeSql';
import {buildHeardSongCondition} from './setlistSql';
import {ARTIST_SUMMARY_COLUMNS, VENUE_SUMMARY_COLUMNS} from './summaryColumns';

// Each query counts the concerts that match `filter`, most frequent first.

export type SongCount = Counted<{
  title: string;
  artistId: string;
  artistName: string;
}>;
export type Spending = Counted<{currency: string; totalMinorUnits: number}>;

export const PLACEHOLDER_ARTIST_IDS_SQL = sql`(select id from artists where nameKey = ${PLACEHOLDER_ARTIST_KEY})`;

/** Matches the `lineup` entries that count as an artist seen. */
export const SEEN_ARTIST_CONDITION = sql`lineup.wasSeen
  and lineup.artistId not in ${PLACEHOLDER_ARTIST_IDS_SQL}`;

/** Returns the `from` and `where` clauses of the lineup entries seen at the matching concerts. */
export function buildSeenLineupSql(filter: ConcertFilter, nowMs: number): Sql {
  return sql`from ${LINEUP_SQL} lineup join concerts on concerts.id = lineup.concertId
    where ${SEEN_ARTIST_CONDITION} and ${buildConcertCondition(filter, nowMs)}`;
}

/** With `candidateIds`, it ranks only those artists. */
export function selectTopArtists(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
  limit: number,
  candidateIds?: string[],
): Promise<Counted<ArtistSummary>[]> {
  const isCandidate = candidateIds
    ? sql`storedArtistId in ${buildMergedIdsSql('artists', candidateIds)}`
    : sql`1`;
  return selectRows(
    database,
    sql`select ${ARTIST_SUMMARY_COLUMNS}, concertCount
        from (
          select ${ARTIST_RANK_COLUMNS}
          ${buildSeenLineupSql(filter, nowMs)} and ${isCandidate}
          group by lineup.artistId
        ) join artists on artists.id = artistId
        order by ${ARTIST_RANK_ORDER} limit ${limit}`,
  );
}

/** Returns every venue of the matching concerts. A tie goes to the better ratings. */
export function selectTopVenues(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<VenueCount[]> {
  return selectRows(
    database,
    sql`select ${VENUE_SUMMARY_COLUMNS}, canonicalCity, concertCount
        from (
          select coalesce(alias.canonicalId, venueId) as canonicalId, count(*) as concertCount, total(rating) as totalRating
          from concerts left join ${buildAliasesSql('venues')} alias on alias.id = venueId
          where ${buildConcertCondition(filter, nowMs)} group by 1
        ) join venues on venues.id = canonicalId
        order by concertCount desc, totalRating desc, normalizedName`,
  );
}

export async function selectTopCities(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<CityCount[]> {
  return rankCities(await selectTopVenues(database, filter, nowMs));
}

export async function selectTopCountries(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<NameCount[]> {
  return rankCountries(await selectTopVenues(database, filter, nowMs));
}

export function selectTopSongs(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
  limit: number,
): Promise<SongCount[]> {
  return selectRows(
    database,
    sql`select title, artists.id as artistId, artists.name as artistName, concertCount
        from (
          select min(title) as title, coalesce(alias.canonicalId, item.artistId) as canonicalId,
            count(distinct concerts.rowid) as concertCount
          from setlist_items item join concerts on concerts.id = item.concertId
          left join ${buildAliasesSql('artists')} alias on alias.id = item.artistId
          where ${buildHeardSongCondition('item')} and ${buildConcertCondition(filter, nowMs)}
          group by normalizedTitle, 2 order by concertCount desc, normalizedTitle limit ${limit}
        ) join artists on artists.id = canonicalId
        order by concertCount desc, title`,
  );
}

export async function selectTopCompanions(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<NameCount[]> {
  const groups = await selectRows<Counted<{companions: string}>>(
    database,
    sql`select companions, count(*) as concertCount from concerts
        where companions <> '[]' and ${buildConcertCondition(filter, nowMs)} group by companions`,
  );
  return rankNames(
    groups.flatMap(({companions, concertCount}) =>
      (JSON.parse(companions) as string[]).map(name => ({name, concertCount})),
    ),
  );
}

/** Returns one total for each currency. */
export function selectSpending(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<Spending[]> {
  return selectRows(
    database,
    sql`select currency, total(priceMinorUnits) as totalMinorUnits, count(*) as concertCount from concerts
        where priceMinorUnits is not null and currency is not null and ${buildConcertCondition(filter, nowMs)}
        group by currency order by concertCount desc, currency`,
  );
}
