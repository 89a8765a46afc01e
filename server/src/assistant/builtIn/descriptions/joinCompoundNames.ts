import type {KnownNames} from '../concerts/KnownNames';
import type {NamePhrase} from '../text/phrases';
import {readCue} from './phraseCues';

function isJoinedByAnd(
  first: NamePhrase,
  {prefix, suffix, firstToken}: NamePhrase,
): boolean {
  // "Saw Blur and the sound was great" starts a new clause.
  const startsClause = /^(was|were)/.test(suffix) && readCue(first) !== 'none';
  return (
    prefix === 'and' &&
    firstToken.separator === '' &&
    firstToken.index - 1 === first.tokens.at(-1)?.index &&
    !startsClause
  );
}

/** "Nina and the Night Owls" is one band and "at the Hare and Hounds" one venue, but "Blur and the Cure" is two bands. */
function isOneName(
  first: NamePhrase,
  second: NamePhrase,
  knownNames: KnownNames,
): boolean {
  if (!isJoinedByAnd(first, second) || knownNames.findArtist(second.tokens))
    return false;
  const cue = readCue(first);
  const hasArticle = second.tokens[0]?.key === 'the';
  if (cue === 'venue') return !hasArticle && !knownNames.isVenue(first.tokens);
  const canLeadBand =
    knownNames.findPerson(first.tokens.slice(0, 1)) !== undefined ||
    (first.tokens[0]?.key !== 'the' && !knownNames.findArtist(first.tokens));
  return hasArticle && canLeadBand && cue !== 'location';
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
