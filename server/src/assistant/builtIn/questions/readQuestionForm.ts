import {uniq, without} from 'es-toolkit';
import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import type {Meaning} from './questionPhrases';

type Intent = HistoryQuery['intent'];
type Subject = HistoryQuery['subject'];
type QuestionForm = Pick<
  HistoryQuery,
  | 'intent'
  | 'subject'
  | 'selection'
  | 'periodRule'
  | 'isFavouriteOnly'
  | 'isFestivalOnly'
>;
type Conditions = Pick<HistoryQuery, 'names' | 'fromDate' | 'position'>;

const SCORED_SELECTIONS: Meaning['selection'][] = [
  'bestRated',
  'worstRated',
  'mostExpensive',
  'cheapest',
];

/** Returns the distinct values that `meanings` give to `key`, in question order. */
export function listValues<Key extends keyof Meaning>(
  meanings: Meaning[],
  key: Key,
): NonNullable<Meaning[Key]>[] {
  return uniq(meanings.map(meaning => meaning[key])).filter(
    value => value !== undefined && value !== null,
  );
}

/** The subject is the first one mentioned. Returns null for two, as in "which venue had the most bands". */
function readSubject(meanings: Meaning[]): Subject | null {
  const [noun, otherNoun] = without(
    listValues(meanings, 'subject'),
    'concerts',
  );
  if (otherNoun !== undefined) return null;
  const first = meanings.find(
    ({subject, impliedSubject}) => subject ?? impliedSubject,
  );
  if (first?.subject === 'concerts')
    return noun === undefined || noun === 'festivals' ? 'concerts' : null;
  const asksWhoWith =
    first?.impliedSubject === 'artists' &&
    listValues(meanings, 'modifier').includes('with');
  return (
    noun ?? (asksWhoWith ? 'companions' : first?.impliedSubject) ?? 'concerts'
  );
}

/** "Top" and "favourite" rank any subject but concerts: "top 5 venues". */
function isRanking(meanings: Meaning[], subject: Subject): boolean {
  const index = meanings.findIndex(
    ({modifier}) => modifier === 'top' || modifier === 'favourite',
  );
  const [noun = subject] = listValues(meanings.slice(index), 'subject');
  return index !== -1 && noun !== 'concerts';
}

/** Returns null if the question asks for two things, or for an average of nothing measurable. */
function readIntent(meanings: Meaning[]): Intent | null {
  const intents = listValues(meanings, 'intent');
  const modifiers = listValues(meanings, 'modifier');
  // "How many" also opens any intent but spending, and hours are "spent" too.
  const [intent, otherIntent] = intents.includes('hours')
    ? without(intents, 'count', 'spending')
    : intents.filter(item => item !== 'count' || intents.includes('spending'));
  if (otherIntent !== undefined) return null;
  const isCount = intents.includes('count') || modifiers.includes('total');
  if (!modifiers.includes('average'))
    return intent ?? (isCount ? 'count' : 'list');
  if (intent === 'averagePerYear' || intent === 'averagePerMonth')
    return intent;
  if (intent === 'spending') return 'averagePrice';
  return intent === undefined && modifiers.includes('rating')
    ? 'averageRating'
    : null;
}

/** "Who did I first see in 2019?" asks for new artists, but "Where did I first see Blur?" for one concert. */
function asksForNewItems(
  subject: Subject,
  {names, fromDate}: Conditions,
): boolean {
  if (subject === 'concerts' || names.some(({kinds}) => kinds[0] === 'artist'))
    return false;
  return fromDate !== null || (subject === 'artists' && names.length > 0);
}

/** Settles the phrases that have two readings. */
function disambiguateMeanings(
  meanings: Meaning[],
  subject: Subject,
  conditions: Conditions,
): Meaning[] {
  const ranks = isRanking(meanings, subject);
  return meanings.map((meaning): Meaning => {
    const {modifier, selection, periodRule} = meaning;
    if (ranks && (modifier === 'top' || modifier === 'favourite'))
      return {intent: 'mostSeen'};
    if (modifier === 'top') return {selection: 'bestRated'};
    if (selection && periodRule)
      return asksForNewItems(subject, conditions) ? {periodRule} : {selection};
    return meaning;
  });
}

function getDefaultSelection(
  intent: Intent,
  meanings: Meaning[],
  {position}: Conditions,
): HistoryQuery['selection'] {
  if (position !== null) return 'first';
  if (intent !== 'daysAway') return null;
  return listValues(meanings, 'tense').includes('future') ? 'next' : 'last';
}

/** Reads what a question asks for. Returns null if its phrases contradict each other. */
export function readQuestionForm(
  phraseMeanings: Meaning[],
  conditions: Conditions,
): QuestionForm | null {
  const subject = readSubject(phraseMeanings);
  if (subject === null) return null;
  const meanings = disambiguateMeanings(phraseMeanings, subject, conditions);
  const intent = readIntent(meanings);
  const [selection, otherSelection] = listValues(meanings, 'selection');
  const [periodRule = null, otherRule] = listValues(meanings, 'periodRule');
  if (intent === null || otherSelection || otherRule) return null;
  // The answer to "Where was my best gig?" describes the concert.
  const asksForConcert =
    SCORED_SELECTIONS.includes(selection) &&
    subject !== 'companions' &&
    !listValues(meanings, 'subject').includes(subject);
  return {
    intent,
    subject: asksForConcert ? 'concerts' : subject,
    selection: selection ?? getDefaultSelection(intent, meanings, conditions),
    periodRule,
    isFavouriteOnly: listValues(meanings, 'modifier').includes('favourite'),
    isFestivalOnly: meanings.some(meaning => meaning.isFestivalOnly),
  };
}
