import {
  hasSubjectCondition,
  type HistoryQuery,
} from '@stublight/domain/assistant/historyQuery';

const FIRST_VERSION_INTENTS = [
  'list',
  'count',
  'exists',
  'mostSeen',
  'spending',
];
const ADDED_SUBJECTS = ['festivals', 'months', 'weekdays'];

function toFirstVersionQuery(query: HistoryQuery): HistoryQuery | null {
  const usesAddedField =
    !FIRST_VERSION_INTENTS.includes(query.intent) ||
    ADDED_SUBJECTS.includes(query.subject) ||
    hasSubjectCondition(query) ||
    query.position !== null ||
    query.otherPeriods.length > 0 ||
    query.isFestivalOnly ||
    query.names.some(
      name => name.isExcluded || name.isAlternative || name.role,
    );
  if (usesAddedField) return null;
  return query.status === 'attendedOrUpcoming'
    ? {...query, status: 'attended'}
    : query;
}

/** Returns null for a query that `queryVersion` cannot express, since its reader would ignore a condition and answer wrongly. */
export function downgradeQuery(
  query: HistoryQuery,
  queryVersion: number,
): HistoryQuery | null {
  if (queryVersion < 3 && query.monthDay !== null) return null;
  return queryVersion < 2 ? toFirstVersionQuery(query) : query;
}
