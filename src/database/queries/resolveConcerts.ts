import type {Database} from '@nozbe/watermelondb';
import {groupBy, keyBy, uniq} from 'es-toolkit';
import sql from 'sql-template-tag';
import {getConcertStatus} from '@stublight/domain/concerts/concertStatus';
import type {
  ArtistSummary,
  LineupEntry,
  ResolvedConcert,
  VenueSummary,
} from '@stublight/domain/concerts/resolvedConcert';
import type {Concert, LineupRole} from '@stublight/domain/records/recordTypes';
import {selectRows, toSqlList} from '../selectRows';
import {selectCovers} from './attachmentQueries';
import {LINEUP_SQL} from './lineupSql';
import {buildAliasesSql} from './mergeSql';
import {ARTIST_SUMMARY_COLUMNS, VENUE_SUMMARY_COLUMNS} from './summaryColumns';

type LineupRow = ArtistSummary & {
  concertId: string;
  role: LineupRole;
  wasSeen: number;
};

/** Keys each canonical venue by the id that concerts store. */
async function selectVenuesByStoredId(
  database: Database,
  storedIds: string[],
): Promise<Map<string, VenueSummary>> {
  const rows = await selectRows<VenueSummary & {storedId: string}>(
    database,
    sql`select stored.id as storedId, ${VENUE_SUMMARY_COLUMNS}
        from venues stored
        left join ${buildAliasesSql('venues')} alias on alias.id = stored.id
        join venues on venues.id = coalesce(alias.canonicalId, stored.id)
        where stored.id in ${toSqlList(storedIds)}`,
  );
  return new Map(rows.map(({storedId, ...venue}) => [storedId, venue]));
}

function selectLineupRows(
  database: Database,
  concertIds: string[],
): Promise<LineupRow[]> {
  return selectRows(
    database,
    sql`select lineup.concertId as concertId, lineup.role as role, lineup.wasSeen as wasSeen, ${ARTIST_SUMMARY_COLUMNS}
        from ${LINEUP_SQL} lineup join artists on artists.id = lineup.artistId
        where lineup.concertId in ${toSqlList(concertIds)}
        order by lineup.role <> 'headliner', lineup.position, lineup.id`,
  );
}

/** Combines the entries that a merge has given the same artist. */
function toLineup(rows: LineupRow[]): LineupEntry[] {
  const entriesByArtistId = new Map<string, LineupEntry>();
  for (const {id, name, catalogId, imageUrl, role, wasSeen} of rows) {
    const entry = entriesByArtistId.get(id) ?? {
      artist: {id, name, catalogId, imageUrl},
      role,
      wasSeen: false,
    };
    entriesByArtistId.set(id, {
      ...entry,
      wasSeen: entry.wasSeen || wasSeen === 1,
    });
  }
  return [...entriesByArtistId.values()];
}

export async function resolveConcerts(
  database: Database,
  concerts: Concert[],
  nowMs: number,
): Promise<ResolvedConcert[]> {
  if (concerts.length === 0) return [];
  const concertIds = concerts.map(concert => concert.id);
  const [venuesByStoredId, lineupRows, covers] = await Promise.all([
    selectVenuesByStoredId(
      database,
      uniq(concerts.map(concert => concert.venueId)),
    ),
    selectLineupRows(database, concertIds),
    selectCovers(database, concertIds),
  ]);
  const coversByConcertId = keyBy(covers, cover => cover.concertId);
  const lineupRowsByConcertId = groupBy(lineupRows, row => row.concertId);

  return concerts.flatMap(concert => {
    const venue = venuesByStoredId.get(concert.venueId);
    const lineup = toLineup(lineupRowsByConcertId[concert.id] ?? []);
    // A purge or a sign-out can commit between the two selects.
    if (venue === undefined || lineup[0] === undefined) return [];
    const status = getConcertStatus(concert, nowMs);
    return {
      ...concert,
      status,
      rating: status === 'attended' ? concert.rating : 0,
      storedRating: concert.rating,
      venue,
      lineup,
      headliner: lineup[0].artist,
      cover: coversByConcertId[concert.id] ?? null,
    };
  });
}
