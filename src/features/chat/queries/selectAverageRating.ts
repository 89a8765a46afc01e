import sql from 'sql-template-tag';
import type {Counted} from '@stublight/domain/stats/rankings';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectRows} from '../../../database/selectRows';
import type {AnswerScope} from '../answers/AnswerScope';

type AverageRating = Counted<{rating: number}>;

export const HAS_RATING_SQL = sql`rating > 0`;

/** `concertCount` counts the rated concerts. Returns undefined if there is none. */
export async function selectAverageRating({
  database,
  filter,
  nowMs,
}: AnswerScope): Promise<AverageRating | undefined> {
  const ratedFilter = {...filter, minRating: filter.minRating ?? 1};
  const rows = await selectRows<AverageRating>(
    database,
    sql`select avg(rating) as rating, count(*) as concertCount from concerts
        where ${buildConcertCondition(ratedFilter, nowMs)}`,
  );
  return rows.find(({concertCount}) => concertCount > 0);
}
