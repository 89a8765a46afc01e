import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {
  ArtistSummary,
  ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import type {NameCount} from '@stublight/domain/stats/rankings';
import {selectAttachments} from '../../../database/queries/attachmentQueries';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectConcert} from '../../../database/queries/concertQueries';
import {selectFirstSeenArtists} from '../../../database/queries/firstSeenQueries';
import {selectTopCompanions} from '../../../database/queries/rankingQueries';
import {selectRows} from '../../../database/selectRows';
import {buildStatsFilter} from '../statsFilters';
import {selectStatsOverview, type StatsOverview} from './selectStatsOverview';

const MIN_BEST_RATING = 3;

export interface YearReview extends StatsOverview {
  year: number;
  firstSeenArtists: ArtistSummary[];
  bestConcert: ResolvedConcert | null;
  /** A photo of `bestConcert`, and never a ticket. */
  bestPhoto: Attachment | undefined;
  companions: NameCount[];
}

async function selectBestConcert(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<ResolvedConcert | null> {
  const [row] = await selectRows<{id: string}>(
    database,
    sql`select id from concerts
        where (rating >= ${MIN_BEST_RATING} or favourite) and ${buildConcertCondition(filter, nowMs)}
        order by rating desc, favourite desc, length(notes) desc, startAt desc limit 1`,
  );
  return row ? selectConcert(database, row.id, nowMs) : null;
}

async function selectPhoto(
  database: Database,
  {id, coverAttachmentId}: ResolvedConcert,
): Promise<Attachment | undefined> {
  const attachments = await selectAttachments(database, id);
  const photos = attachments.filter(({kind}) => kind === 'photo');
  return photos.find(photo => photo.id === coverAttachmentId) ?? photos[0];
}

export async function selectYearReview(
  database: Database,
  year: number,
  nowMs: number,
): Promise<YearReview> {
  const filter = buildStatsFilter(year);
  const [overview, firstSeenArtists, bestConcert, companions] =
    await Promise.all([
      selectStatsOverview(database, year, nowMs),
      selectFirstSeenArtists(database, filter, nowMs),
      selectBestConcert(database, filter, nowMs),
      selectTopCompanions(database, filter, nowMs),
    ]);
  return {
    ...overview,
    year,
    firstSeenArtists,
    bestConcert,
    bestPhoto: bestConcert
      ? await selectPhoto(database, bestConcert)
      : undefined,
    companions,
  };
}
