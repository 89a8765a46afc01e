import sql, {join} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import type {AnswerContext} from '../answers/AnswerScope';
import type {ResolvedName} from './resolveName';
import {selectIds} from './selectIds';

/** Several names can need the same filter field, so they combine through concert ids. */
export async function combineNameFilters(
  names: ResolvedName[],
  {database, nowMs}: AnswerContext,
): Promise<ConcertFilter> {
  if (names.length < 2) return names[0]?.filter ?? {};
  const conditions = names.map(({filter}) =>
    buildConcertCondition(filter, nowMs),
  );
  return {
    ids: await selectIds(
      database,
      sql`select id from concerts where ${join(conditions, ' and ')}`,
    ),
  };
}
