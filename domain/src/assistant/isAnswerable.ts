import {hasSubjectCondition, type HistoryQuery} from './historyQuery';

type Intent = HistoryQuery['intent'];

const SUBJECT_INTENTS: Intent[] = ['list', 'count', 'mostSeen'];
const SELECTION_INTENTS: Intent[] = ['list', 'exists', 'spending', 'daysAway'];
const DATE_SELECTIONS: HistoryQuery['selection'][] = ['first', 'last', 'next'];

function fitsIntent(query: HistoryQuery): boolean {
  const {intent, subject} = query;
  switch (intent) {
    case 'list':
    case 'count':
    case 'exists':
      return true;
    case 'mostSeen':
      return subject !== 'concerts';
    case 'daysAway':
      return query.selection !== null && query.limit === null;
    case 'averagePerYear':
    case 'averagePerMonth':
      return (
        subject === 'concerts' &&
        (query.month ?? query.monthDay) === null &&
        query.otherPeriods.length === 0
      );
    default:
      return subject === 'concerts' || subject === 'festivals';
  }
}

function fitsSelection(query: HistoryQuery): boolean {
  const {intent, subject, selection, position, limit} = query;
  if (selection === null)
    return position === null && (limit === null || intent === 'mostSeen');
  const countsItems = intent === 'count' && subject !== 'concerts';
  if (!SELECTION_INTENTS.includes(intent) && !countsItems) return false;
  if (hasSubjectCondition({...query, subjectRole: null})) return false;
  if (DATE_SELECTIONS.includes(selection))
    return position === null || limit === null;
  // Only a concert has a rating or a price, so "best venue" has no answer.
  return position === null && ['concerts', 'festivals'].includes(subject);
}

function fitsSubjectConditions(query: HistoryQuery): boolean {
  const {intent, subject, subjectRole, periodRule, fromDate} = query;
  if (!hasSubjectCondition(query)) return true;
  if (subject === 'concerts' || !SUBJECT_INTENTS.includes(intent)) return false;
  if (subjectRole !== null && (subject !== 'artists' || periodRule !== null))
    return false;
  if (periodRule === null) return true;
  return (
    (periodRule === 'firstSeen' && subject === 'artists') ||
    (fromDate !== null && query.otherPeriods.length === 0)
  );
}

/** False for a combination of fields whose answer would ignore one of them. */
export function isAnswerable(query: HistoryQuery): boolean {
  return (
    fitsIntent(query) && fitsSelection(query) && fitsSubjectConditions(query)
  );
}
