import sql, {join, type Sql} from 'sql-template-tag';
import {MAX_CITED_CONCERT_COUNT} from '@stublight/domain/limits';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import type {AnswerScope} from '../answers/AnswerScope';
import {selectIds} from './selectIds';

export const HAS_PRICE_SQL = sql`priceMinorUnits is not null`;

/** Returns the scope's concerts that meet any of `conditions`, the nearest to now first. */
export function selectCitedIds(
  {database, filter, nowMs}: AnswerScope,
  conditions: Sql[] = [sql`1`],
): Promise<string[]> {
  return selectIds(
    database,
    sql`select id from concerts where ${buildConcertCondition(filter, nowMs)} and (${join(conditions, ' or ')})
        order by abs(startAt - ${nowMs}), id limit ${MAX_CITED_CONCERT_COUNT}`,
  );
}
