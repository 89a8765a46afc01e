import sql, {type Sql} from 'sql-template-tag';
import {MAX_CITED_CONCERT_COUNT} from '@stublight/domain/limits';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import type {AnswerScope} from './AnswerScope';
import {selectIds} from './selectIds';

/** Returns the scope's concerts that meet `condition`, the nearest to now first. */
export function selectCitedIds(
  {database, filter, nowMs}: AnswerScope,
  condition: Sql = sql`1`,
): Promise<string[]> {
  return selectIds(
    database,
    sql`select id from concerts where ${buildConcertCondition(filter, nowMs)} and (${condition})
        order by abs(startAt - ${nowMs}), id limit ${MAX_CITED_CONCERT_COUNT}`,
  );
}
