import {groupBy, sortBy} from 'es-toolkit';
import sql, {type Sql} from 'sql-template-tag';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {MAX_CITED_CONCERT_COUNT} from '@stublight/domain/limits';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {selectRows} from '../../../database/selectRows';
import type {AnswerScope, Selection} from '../answers/AnswerScope';

/** The highest `score` of each `unit` wins, since prices in two currencies do not compare. */
const SCORED_SELECTIONS: Partial<Record<Selection, {score: Sql; unit: Sql}>> = {
  bestRated: {score: sql`nullif(rating, 0)`, unit: sql`'stars'`},
  worstRated: {score: sql`-nullif(rating, 0)`, unit: sql`'stars'`},
  mostExpensive: {score: sql`priceMinorUnits`, unit: sql`currency`},
  cheapest: {score: sql`-priceMinorUnits`, unit: sql`currency`},
};

/** Without a limit, a scored selection keeps every concert that ties. */
export async function applySelection(
  {database, filter, nowMs, query: {limit, position}}: AnswerScope,
  selection: Selection,
): Promise<ResolvedConcert[]> {
  const scoring = SCORED_SELECTIONS[selection];
  if (scoring === undefined) {
    const order = selection === 'last' ? 'newest' : 'oldest';
    const offset = (position ?? 1) - 1;
    return selectConcerts(
      database,
      {filter, order, offset, limit: limit ?? 1},
      nowMs,
    );
  }
  const rows = await selectRows<{id: string; score: number; unit: string}>(
    database,
    sql`select id, ${scoring.score} as score, ${scoring.unit} as unit from concerts
        where ${scoring.score} is not null and ${buildConcertCondition(filter, nowMs)}
        order by score desc, startAt desc`,
  );
  const ids = Object.values(groupBy(rows, row => row.unit))
    .flatMap(unitRows =>
      limit === null
        ? unitRows.filter(({score}) => score === unitRows[0]?.score)
        : unitRows.slice(0, limit),
    )
    .slice(0, MAX_CITED_CONCERT_COUNT)
    .map(({id}) => id);
  const concerts = await selectConcerts(database, {filter: {ids}}, nowMs);
  return sortBy(concerts, [({id}) => ids.indexOf(id)]);
}
