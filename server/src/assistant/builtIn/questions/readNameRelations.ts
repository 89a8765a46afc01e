import type {
  HistoryQuery,
  NameCondition,
} from '@stublight/domain/assistant/historyQuery';
import type {PhraseMatch} from '../text/phraseTable';
import type {Meaning} from './questionPhrases';
import {listValues} from './readQuestionForm';

/** Applies phrases such as "outside NAME". `keywords` has one NAME for each of `names`. */
export function applyNamePhrases(
  names: NameCondition[],
  matches: PhraseMatch<Meaning>[],
  keywords: string[],
): NameCondition[] {
  const getNameIndex = ({end}: PhraseMatch<Meaning>): number =>
    keywords.slice(0, end).filter(keyword => keyword === 'NAME').length - 1;
  return names.map((name, index) =>
    matches
      .filter(match => getNameIndex(match) === index)
      .reduce(
        (condition, {meaning}) => ({...condition, ...meaning.name}),
        name,
      ),
  );
}

/** A support artist implies a headliner: "Who opened for Blur?", "Who did Blur support?". Returns null for both roles at once. */
export function readLineupRoles(
  meanings: Meaning[],
  {names, subject}: Pick<HistoryQuery, 'names' | 'subject'>,
): Pick<HistoryQuery, 'names' | 'subjectRole'> | null {
  const [statedRole = null, otherRole] = listValues(meanings, 'subjectRole');
  if (otherRole !== undefined) return null;
  const namesSupport = names.some(({role}) => role === 'support');
  if (!namesSupport && statedRole !== 'support')
    return {names, subjectRole: statedRole};
  return {
    names: names.map(name =>
      name.isExcluded ? name : {...name, role: name.role ?? 'headliner'},
    ),
    subjectRole:
      namesSupport && subject === 'artists' ? 'headliner' : statedRole,
  };
}
