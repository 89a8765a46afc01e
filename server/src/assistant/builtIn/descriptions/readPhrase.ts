import {
  ARTIST_ROLES,
  formatName,
  markUncertain,
  type Mention,
  type MentionRole,
} from '../concerts/mentions';
import {
  isLargeCity,
  isVenueLike,
  readLocation,
  readVenue,
} from '../concerts/placeMentions';
import {findPrefixLength, type NamePhrase} from '../text/phrases';
import {isSentenceStart} from '../text/sentence';
import {readArtist, readTour, type DescriptionContext} from './artistMentions';
import {hasPerformerSuffix, readCue} from './phraseCues';

interface PhraseContext extends DescriptionContext {
  /** The mentions of the phrases before this one. */
  earlierMentions: Mention[];
  /** The role of the phrase that ends where this one, with its prefix, begins. */
  adjacentRole: MentionRole | undefined;
}

function isArtistRole(role: MentionRole | undefined): role is MentionRole {
  return role !== undefined && ARTIST_ROLES.includes(role);
}

function hasEarlierRole(
  {earlierMentions}: PhraseContext,
  roles: MentionRole[],
): boolean {
  return earlierMentions.some(({role}) => roles.includes(role));
}

/** Reads a name that only its position suggests is an artist. */
function guessArtist(
  {tokens}: NamePhrase,
  role: MentionRole,
  context: PhraseContext,
): Mention[] {
  const mentions = readArtist(tokens, role, context);
  return context.knownNames.findArtist(tokens)
    ? mentions
    : markUncertain(mentions);
}

function readCompanion(
  {tokens}: NamePhrase,
  {sentence, knownNames}: PhraseContext,
): Mention[] {
  const name = knownNames.findPerson(tokens);
  if (name) return [{role: 'companion', name}];
  const isName = tokens.every(token => token.isProperNoun);
  return isName
    ? [{role: 'companion', name: formatName(sentence, tokens)}]
    : [];
}

/** "With" introduces either a support artist or a companion. */
function readAfterWith(phrase: NamePhrase, context: PhraseContext): Mention[] {
  const {tokens} = phrase;
  const {knownNames, adjacentRole} = context;
  const isSupport =
    knownNames.findArtist(tokens) !== undefined ||
    (isArtistRole(adjacentRole) && !knownNames.findPerson(tokens.slice(0, 1)));
  return isSupport && !knownNames.findPerson(tokens)
    ? guessArtist(phrase, 'support', context)
    : readCompanion(phrase, context);
}

/** "Went to" and "played" introduce a place, or the artist if the name is no place. */
function readDestination(
  phrase: NamePhrase,
  context: PhraseContext,
): Mention[] {
  const {tokens, prefix} = phrase;
  const {knownNames, adjacentRole, cues} = context;
  const isPlace = isVenueLike(tokens, context) || isLargeCity(tokens, context);
  if (isPlace && !knownNames.findArtist(tokens))
    return readVenue(tokens, context);
  const isStage =
    isArtistRole(adjacentRole) &&
    !prefix.endsWith('to') &&
    !cues.includes('venue');
  return isStage
    ? markUncertain(readVenue(tokens, context))
    : readUncuedPhrase(phrase, context);
}

function readFirstArtist(
  phrase: NamePhrase,
  context: PhraseContext,
): Mention[] {
  // The article of "the Blur gig" belongs to "gig".
  const hasNounArticle =
    phrase.tokens[0]?.text === 'the' &&
    /^(gig|show|concert)/.test(phrase.suffix);
  const tokens = phrase.tokens.slice(hasNounArticle ? 1 : 0);
  const startsWithArtist =
    findPrefixLength(
      tokens,
      prefix => context.knownNames.findArtist(prefix) !== undefined,
    ) > 0;
  return hasPerformerSuffix(phrase) || startsWithArtist
    ? readArtist(tokens, 'artist', context)
    : guessArtist(phrase, 'artist', context);
}

/** Reads a phrase by what it is and by its position, as in "Blur, Paradiso, Amsterdam". */
function readUncuedPhrase(
  phrase: NamePhrase,
  context: PhraseContext,
): Mention[] {
  const {tokens, prefix, firstToken} = phrase;
  const {knownNames, cues, adjacentRole} = context;
  const hasArtist = hasEarlierRole(context, ['artist', 'headliner']);
  const isListItem =
    prefix === '' &&
    (firstToken.separator === '\n' || !isSentenceStart(firstToken));
  const followsVenue =
    isListItem && (adjacentRole === 'venue' || adjacentRole === 'festival');
  const isKnownVenue =
    knownNames.isVenue(tokens) || knownNames.findFestival(tokens) !== undefined;

  if (followsVenue && knownNames.findCity(tokens))
    return readLocation(tokens, context);
  if (knownNames.findArtist(tokens)) {
    const mentions = readArtist(
      tokens,
      isArtistRole(adjacentRole) ? adjacentRole : 'artist',
      context,
    );
    return hasArtist && !isListItem ? markUncertain(mentions) : mentions;
  }
  if (isKnownVenue) return readVenue(tokens, context);

  const needsArtist = !hasArtist && !cues.includes('artist');
  const isCityNamedArtist =
    needsArtist && hasPerformerSuffix(phrase) && cues.includes('location');
  if (
    isLargeCity(tokens, context) &&
    adjacentRole !== 'city' &&
    !isCityNamedArtist
  )
    return readLocation(tokens, context);
  if (
    needsArtist &&
    (hasPerformerSuffix(phrase) ||
      !isVenueLike(tokens, context) ||
      tokens.length > 3)
  )
    return readFirstArtist(phrase, context);
  if (isVenueLike(tokens, context) && !cues.includes('venue'))
    return readVenue(tokens, context);
  if (!isListItem) return [];
  if (adjacentRole === 'city')
    return [{role: 'area', name: formatName(context.sentence, tokens)}];
  if (followsVenue) return markUncertain(readLocation(tokens, context));
  if (!isArtistRole(adjacentRole)) return [];
  return cues.includes('venue') ||
    phrase.suffix === 'and' ||
    hasEarlierRole(context, ['venue', 'festival'])
    ? guessArtist(phrase, adjacentRole, context)
    : markUncertain(readVenue(tokens, context));
}

export function readPhrase(
  phrase: NamePhrase,
  context: PhraseContext,
): Mention[] {
  const {tokens} = phrase;
  const {adjacentRole, knownNames} = context;
  const cue = readCue(phrase);
  switch (cue) {
    case 'artist':
    case 'headliner':
    case 'support':
      return readArtist(tokens, cue, context);
    case 'venue':
      return readVenue(tokens, context);
    case 'location':
      return readLocation(tokens, context);
    case 'destination':
      return readDestination(phrase, context);
    case 'tour':
      return readTour(tokens, hasEarlierRole(context, ARTIST_ROLES), context);
    case 'companion':
      return readCompanion(phrase, context);
    case 'with':
      return readAfterWith(phrase, context);
    case 'conjunction':
      if (isArtistRole(adjacentRole))
        return guessArtist(phrase, adjacentRole, context);
      return adjacentRole === 'companion'
        ? readCompanion(phrase, context)
        : readUncuedPhrase(phrase, context);
    case 'commonNoun': {
      const isName =
        knownNames.findArtist(tokens) !== undefined ||
        tokens.every(token => token.isProperNoun);
      return isName && hasPerformerSuffix(phrase)
        ? readUncuedPhrase(phrase, context)
        : [];
    }
    case 'none':
      return readUncuedPhrase(phrase, context);
  }
}
