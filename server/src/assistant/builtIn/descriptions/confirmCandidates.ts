import {ARTIST_ROLES, type ParseContext} from '../concerts/mentions';
import {isVenueLike} from '../concerts/placeMentions';
import {dropArticle, type NamePhrase} from '../text/phrases';
import {isSentenceStart, listTokensAfter, type Token} from '../text/sentence';
import {createWordSet} from '../text/words';
import {isAside, type Outline} from './outline';
import {hasPerformerSuffix, readCue, type Cue} from './phraseCues';
import {areAdjacent, type Candidate} from './readCandidates';

interface ConfirmationContext extends ParseContext {
  /** The phrases that no rule could read. */
  unreadPhrases: NamePhrase[];
  outline: Outline;
  /** The description names a city, a known venue or festival, or one with a noun such as "Hall". */
  hasPlace: boolean;
}

const INNER_WORDS = createWordSet('of the de la');
const FESTIVAL_CUES: Cue[] = ['venue', 'location', 'destination', 'artist'];

function isCapitalized(tokens: Token[]): boolean {
  return dropArticle(tokens).every(
    ({text, key}) => /^\P{Ll}/u.test(text) || INNER_WORDS.has(key),
  );
}

/** False for "Death in Vegas" and "Hurray for the Riff Raff", where the name may go on. */
function hasClearEnd(phrase: NamePhrase, {sentence}: ParseContext): boolean {
  const [next, afterNext] = listTokensAfter(sentence, phrase.tokens);
  return (
    next === undefined ||
    next.separator !== '' ||
    [next, afterNext].some(token => token?.label === 'date') ||
    hasPerformerSuffix(phrase)
  );
}

/** False for "Dentist at 3pm" and "Football at Wembley Stadium", since any sentence starts with a capital. */
function opensBilling(
  {tokens, prefix, suffix}: NamePhrase,
  {hasPlace}: ConfirmationContext,
): boolean {
  return (
    hasPlace &&
    prefix === '' &&
    (tokens.some(token => token.isProperNoun) || !/^at\b/.test(suffix))
  );
}

/** An unread name beside a phrase can be the rest of it, or one more artist. */
function touchesUnreadName(
  phrase: NamePhrase,
  {unreadPhrases}: ConfirmationContext,
): boolean {
  return unreadPhrases.some(
    other =>
      (areAdjacent(phrase, other) || areAdjacent(other, phrase)) &&
      (other.tokens.some(token => token.isProperNoun) ||
        (areAdjacent(phrase, other) &&
          !isSentenceStart(other.firstToken) &&
          other.prefix === 'and')),
  );
}

/** Tells whether a dictionary, or capitals and grammar together, support the reading. */
function hasEvidence(
  {role, cue, phrase, isKnown}: Candidate,
  context: ConfirmationContext,
): boolean {
  const hasClearStart =
    cue === 'none' ? opensBilling(phrase, context) : cue !== 'commonNoun';
  const looksLikeArtist =
    isCapitalized(phrase.tokens) &&
    !context.knownNames.findPerson(phrase.tokens) &&
    hasClearStart &&
    hasClearEnd(phrase, context);
  if (ARTIST_ROLES.includes(role))
    return (isKnown || looksLikeArtist) && !touchesUnreadName(phrase, context);
  if (isAside(phrase.firstToken, context.outline)) return false;
  switch (role) {
    case 'venue':
      return (
        !touchesUnreadName(phrase, context) &&
        (isVenueLike(phrase.tokens, context) ||
          (cue === 'venue' && isCapitalized(phrase.tokens)))
      );
    case 'festival':
      // "During Glastonbury" and "Glastonbury weekend" may only give the time.
      return (
        (phrase.prefix === '' || FESTIVAL_CUES.includes(cue)) &&
        !phrase.suffix.startsWith('week')
      );
    case 'tour':
      // The year of "1989 World Tour" is read as a date.
      return (
        isCapitalized(phrase.tokens) &&
        !/\d $/.test(context.sentence.text.slice(0, phrase.tokens[0]?.start))
      );
    default:
      // The rules give the other roles only to names that a dictionary has.
      return true;
  }
}

/** Marks every candidate as uncertain unless something confirms it. */
export function confirmCandidates(
  candidates: Candidate[],
  context: Omit<ConfirmationContext, 'hasPlace'>,
): Candidate[] {
  const hasPlace = candidates.some(
    ({role, phrase}) => role === 'city' || isVenueLike(phrase.tokens, context),
  );
  // An unknown name after "with" can be a support artist too.
  const hasDoubtfulCompanion =
    candidates.some(
      ({role, isUncertain}) => role === 'companion' && isUncertain,
    ) || context.unreadPhrases.some(phrase => readCue(phrase) === 'with');
  return candidates.map(candidate => ({
    ...candidate,
    isUncertain:
      candidate.isUncertain ||
      !hasEvidence(candidate, {...context, hasPlace}) ||
      (hasDoubtfulCompanion && ARTIST_ROLES.includes(candidate.role)),
  }));
}
