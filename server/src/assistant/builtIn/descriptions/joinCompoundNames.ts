import type {KnownNames} from '../concerts/loadKnownNames';
import type {NamePhrase} from '../text/phrases';
import {createWordSet} from '../text/words';
import {hasPerformerSuffix, readCue, type Cue} from './phraseCues';
import {areAdjacent} from './readCandidates';

const INNER_PREPOSITIONS = createWordSet('by for from to on');
const NAME_CUES: Cue[] = [
  'artist',
  'headliner',
  'support',
  'conjunction',
  'venue',
  'none',
];
const LIST_CUES: Cue[] = ['with', 'companion', 'support', 'location'];

/** "Nina and the Night Owls" is one band and "at the Hare and Hounds" one venue, but "Blur and the Cure" is two bands. */
function isJoinedByAnd(
  first: NamePhrase,
  second: NamePhrase,
  knownNames: KnownNames,
): boolean {
  const cue = readCue(first);
  // "Saw Blur and the sound was great" starts a new clause.
  const startsClause = /^(was|were)/.test(second.suffix) && cue !== 'none';
  if (startsClause) return false;
  const hasArticle = second.tokens[0]?.key === 'the';
  if (cue === 'venue') return !hasArticle && !knownNames.isVenue(first.tokens);
  const isFirstKnown = knownNames.isArtist(first.tokens);
  if (second.firstToken.text === '&') {
    const endsList =
      LIST_CUES.includes(cue) ||
      (first.prefix === '' && first.firstToken.separator === ',');
    return hasArticle || !(isFirstKnown || endsList);
  }
  const canLeadBand =
    knownNames.findPerson(first.tokens.slice(0, 1)) !== undefined ||
    (first.tokens[0]?.key !== 'the' && !isFirstKnown);
  return hasArticle && canLeadBand && cue !== 'location';
}

/** "Trampled by Turtles" is one name, since neither half means anything alone. */
function isJoinedByPreposition(
  first: NamePhrase,
  second: NamePhrase,
  knownNames: KnownNames,
): boolean {
  const cue = readCue(first);
  const isKnownAlone = [first, second].some(
    ({tokens}) =>
      knownNames.isArtist(tokens) || knownNames.isVenueOrFestival(tokens),
  );
  const [isFirstLowerCase, isSecondLowerCase] = [first, second].map(
    ({tokens}) =>
      tokens.slice(-1).every(({text}) => text === text.toLowerCase()),
  );
  return (
    NAME_CUES.includes(cue) &&
    !isKnownAlone &&
    isFirstLowerCase === isSecondLowerCase &&
    (second.prefix === 'by' || (cue !== 'venue' && hasPerformerSuffix(second)))
  );
}

function isOneName(
  first: NamePhrase,
  second: NamePhrase,
  knownNames: KnownNames,
): boolean {
  if (
    !areAdjacent(first, second) ||
    second.firstToken.separator !== '' ||
    knownNames.isArtist(second.tokens)
  )
    return false;
  if (second.prefix === 'and') return isJoinedByAnd(first, second, knownNames);
  return (
    INNER_PREPOSITIONS.has(second.prefix) &&
    isJoinedByPreposition(first, second, knownNames)
  );
}

export function joinCompoundNames(
  phrases: NamePhrase[],
  knownNames: KnownNames,
): NamePhrase[] {
  const joinedPhrases: NamePhrase[] = [];
  for (const phrase of phrases) {
    const previous = joinedPhrases.at(-1);
    if (previous && isOneName(previous, phrase, knownNames)) {
      previous.tokens = [
        ...previous.tokens,
        phrase.firstToken,
        ...phrase.tokens,
      ];
      previous.suffix = phrase.suffix;
    } else joinedPhrases.push({...phrase});
  }
  return joinedPhrases;
}
