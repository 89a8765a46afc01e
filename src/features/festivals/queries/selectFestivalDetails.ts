import type {Database} from '@nozbe/watermelondb';
import {groupBy, uniq} from 'es-toolkit';
import sql from 'sql-template-tag';
import {
  getSeriesKey,
  type FestivalEdition,
} from '@stublight/domain/concerts/festivalEditions';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {selectFestivalEditions} from '../../../database/queries/festivalQueries';
import {buildSeenLineupSql} from '../../../database/queries/rankingQueries';
import {selectRows} from '../../../database/selectRows';

export interface CountedEdition extends FestivalEdition {
  seenArtistCount: number;
}

export interface FestivalDetails {
  edition: FestivalEdition;
  /** In date order. */
  days: ResolvedConcert[];
  /** Oldest first. */
  otherEditions: CountedEdition[];
}

async function countSeenArtists(
  database: Database,
  editions: FestivalEdition[],
  nowMs: number,
): Promise<CountedEdition[]> {
  const ids = editions.flatMap(edition => edition.concertIds);
  const rows = await selectRows<{concertId: string; artistId: string}>(
    database,
    sql`select concerts.id as concertId, lineup.artistId as artistId
        ${buildSeenLineupSql({ids, statuses: ['attended', 'upcoming']}, nowMs)}
          and concerts.festivalKey <> (select nameKey from artists where id = lineup.artistId)`,
  );
  const rowsByConcertId = groupBy(rows, row => row.concertId);
  return editions.map(edition => {
    const editionRows = edition.concertIds.flatMap(
      id => rowsByConcertId[id] ?? [],
    );
    return {
      ...edition,
      seenArtistCount: uniq(editionRows.map(row => row.artistId)).length,
    };
  });
}

/** Returns null unless `concertId` is a day of a festival. */
export async function selectFestivalDetails(
  database: Database,
  concertId: string,
  nowMs: number,
): Promise<FestivalDetails | null> {
  const editions = await selectFestivalEditions(database, {}, nowMs);
  const edition = editions.find(({concertIds}) =>
    concertIds.includes(concertId),
  );
  if (edition === undefined) return null;
  const seriesKey = getSeriesKey(edition);
  const [days, otherEditions] = await Promise.all([
    selectConcerts(
      database,
      {filter: {ids: edition.concertIds}, order: 'oldest'},
      nowMs,
    ),
    countSeenArtists(
      database,
      editions
        .filter(other => other !== edition && getSeriesKey(other) === seriesKey)
        .reverse(),
      nowMs,
    ),
  ]);
  return {edition, days, otherEditions};
}
