import {
  ARTIST_ROLES,
  markUncertain,
  readName,
  type Mention,
  type MentionRole,
  type ParseContext,
} from '../concerts/mentions';
import {
  isLargeCity,
  isVenueLike,
  readLocation,
  readVenue,
} from '../concerts/placeMentions';
import {dropArticle, type NamePhrase} from '../text/phrases';
import {isProperName, isSentenceStart, type Token} from '../text/sentence';
import {
  readArtist,
  readTour,
  startsWithArtist,
  type DescriptionContext,
} from './artistMentions';
import {hasPerformerSuffix, readCue} from './phraseCues';

interface PhraseContext extends DescriptionContext {
  /** Grammar such as "saw" marks an artist somewhere in the description. */
  hasCuedArtist: boolean;
  /** The mentions of the phrases before this one. */
  earlierMentions: Mention[];
  /** The role of the phrase that ends where this one, with its prefix, begins. */
  adjacentRole: MentionRole | undefined;
}

/** The city of "Leeds band Tin Foil" is not the concert's. */
const ORIGIN_SUFFIX_PATTERN = /^(?:band|singer|group|act|artist)s?\b/;

function isArtistRole(role: MentionRole | undefined): role is MentionRole {
  return role !== undefined && ARTIST_ROLES.includes(role);
}

function hasEarlierRole(
  {earlierMentions}: PhraseContext,
  roles: MentionRole[],
): boolean {
  return earlierMentions.some(({role}) => roles.includes(role));
}

function hasCertainArtist({earlierMentions}: PhraseContext): boolean {
  return earlierMentions.some(
    ({role, isUncertain}) =>
      (role === 'artist' || role === 'headliner') && !isUncertain,
  );
}

/** Reads a name that only its position suggests is an artist. */
function guessArtist(
  {tokens}: NamePhrase,
  role: MentionRole,
  context: PhraseContext,
): Mention[] {
  const mentions = readArtist(tokens, role, context);
  return context.knownNames.isArtist(tokens)
    ? mentions
    : markUncertain(mentions);
}

function readCompanion({tokens}: NamePhrase, context: ParseContext): Mention[] {
  const name = context.knownNames.findPerson(tokens);
  if (name) return [{role: 'companion', name}];
  return isProperName(tokens) ? readName('companion', tokens, context) : [];
}

/** "With" introduces either a support artist or a companion. */
function readAfterWith(phrase: NamePhrase, context: PhraseContext): Mention[] {
  const {tokens} = phrase;
  const {knownNames, adjacentRole} = context;
  if (knownNames.findPerson(tokens)) return readCompanion(phrase, context);
  if (knownNames.isArtist(tokens))
    return readArtist(tokens, 'support', context);
  if (knownNames.findPerson(tokens.slice(0, 1)))
    return readCompanion(phrase, context);
  const isBandLike =
    (tokens.length > 1 && isProperName(dropArticle(tokens))) ||
    tokens.every(({text}) => /^\p{Lu}{3,}$/u.test(text));
  return isArtistRole(adjacentRole) || isBandLike
    ? guessArtist(phrase, 'support', context)
    : markUncertain(readCompanion(phrase, context));
}

/** "Went to" and "played" introduce a place, or the artist if the name is no place. */
function readDestination(
  phrase: NamePhrase,
  context: PhraseContext,
): Mention[] {
  const {tokens, prefix} = phrase;
  const {knownNames, adjacentRole, cues} = context;
  const isPlace = isVenueLike(tokens, context) || isLargeCity(tokens, context);
  if (isPlace && !knownNames.isArtist(tokens))
    return readVenue(tokens, context);
  const isStage =
    isArtistRole(adjacentRole) &&
    !prefix.endsWith('to') &&
    !cues.includes('venue');
  return isStage
    ? markUncertain(readVenue(tokens, context))
    : readUncuedPhrase(phrase, context);
}

function hasConcertNoun({suffix}: NamePhrase): boolean {
  return /^(gig|show|concert)/.test(suffix);
}

function readFirstArtist(
  phrase: NamePhrase,
  context: PhraseContext,
): Mention[] {
  // The article of "the Blur gig" belongs to "gig".
  const hasNounArticle =
    phrase.tokens[0]?.text === 'the' && hasConcertNoun(phrase);
  const tokens = phrase.tokens.slice(hasNounArticle ? 1 : 0);
  return hasPerformerSuffix(phrase) || startsWithArtist(tokens, context)
    ? readArtist(tokens, 'artist', context)
    : guessArtist(phrase, 'artist', context);
}

/** Once the artist is certain, another one counts only in a list or as a performer, and not in "my sister prefers Blur". */
function readUncuedArtist(
  phrase: NamePhrase,
  context: PhraseContext,
): Mention[] {
  const {tokens, prefix, suffix, firstToken} = phrase;
  const {adjacentRole} = context;
  if (isArtistRole(adjacentRole) && prefix === '') {
    const listedArtists = readArtist(tokens, adjacentRole, context);
    // Pulp did not play in "Jarvis Cocker (Pulp)" or "Blur, Pulp were in the crowd".
    const isRemark =
      firstToken.separator === '(' || /^(was|were)\b/.test(suffix);
    return isRemark ? markUncertain(listedArtists) : listedArtists;
  }
  const mentions = readArtist(tokens, 'artist', context);
  if (!hasCertainArtist(context)) return mentions;
  return prefix + suffix === '' || hasPerformerSuffix(phrase)
    ? markUncertain(mentions)
    : [];
}

/** Reads the next part of an address such as "Camden, London, England". */
function readEnclosingPlace(tokens: Token[], context: ParseContext): Mention[] {
  const {knownNames} = context;
  if (knownNames.isArea(tokens)) return readName('area', tokens, context);
  if (isLargeCity(tokens, context) && knownNames.findCity(tokens)?.hasVenues)
    return readName('city', tokens, context);
  return isProperName(tokens) ? readName('area', tokens, context) : [];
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
  const isKnownVenue = knownNames.isVenueOrFestival(tokens);

  if (followsVenue && knownNames.findCity(tokens))
    return readLocation(tokens, context);
  if (
    isListItem &&
    (adjacentRole === 'city' || adjacentRole === 'area') &&
    (hasArtist || knownNames.isArea(tokens)) &&
    !isKnownVenue
  )
    return readEnclosingPlace(tokens, context);
  if (knownNames.isArtist(tokens)) return readUncuedArtist(phrase, context);
  if (isKnownVenue) return readVenue(tokens, context);

  // "Tin Foil at" opens an alternative to an artist that another clause names.
  const opensBilling =
    prefix === '' &&
    isSentenceStart(firstToken) &&
    hasPerformerSuffix(phrase) &&
    !cues.includes('artist');
  const needsArtist = opensBilling
    ? !hasCertainArtist(context)
    : !hasArtist && !context.hasCuedArtist;
  const isCityNamedArtist =
    needsArtist && hasPerformerSuffix(phrase) && cues.includes('location');
  if (isLargeCity(tokens, context) && !isCityNamedArtist)
    return ORIGIN_SUFFIX_PATTERN.test(phrase.suffix)
      ? []
      : readLocation(tokens, context);
  if (
    needsArtist &&
    (hasPerformerSuffix(phrase) ||
      !isVenueLike(tokens, context) ||
      tokens.length > 3)
  )
    return readFirstArtist(phrase, context);
  if (needsArtist && startsWithArtist(tokens, context))
    return markUncertain(readFirstArtist(phrase, context));
  if (isVenueLike(tokens, context) && !cues.includes('venue'))
    return readVenue(tokens, context);
  if (!isListItem) return [];
  if (followsVenue && firstToken.separator !== '(')
    return markUncertain(readLocation(tokens, context));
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
  const hasArtist = hasEarlierRole(context, ARTIST_ROLES);
  // A capitalised "Tour" is part of the phrase.
  if (
    tokens.length > 1 &&
    tokens.at(-1)?.key === 'tour' &&
    !knownNames.isArtist(tokens) &&
    !knownNames.findFestival(tokens)
  )
    return readTour(tokens.slice(0, -1), hasArtist, context);
  switch (cue) {
    case 'artist':
    case 'headliner':
    case 'support':
      return readArtist(tokens, cue, context);
    case 'venue':
      // "At the Blur gig" and "at Blur at Paradiso" name the artist.
      return hasPerformerSuffix(phrase) &&
        knownNames.isArtist(tokens) &&
        !knownNames.isVenue(tokens)
        ? readFirstArtist(phrase, context)
        : readVenue(tokens, context);
    case 'location':
      return readLocation(tokens, context);
    case 'origin':
      return isLargeCity(tokens, context) ? readLocation(tokens, context) : [];
    case 'destination':
      return readDestination(phrase, context);
    case 'tour':
      return readTour(tokens, hasArtist, context);
    case 'companion':
      // "A present from Mum: Blur" names no companion.
      return knownNames.isArtist(tokens) && !knownNames.findPerson(tokens)
        ? readUncuedPhrase(phrase, context)
        : readCompanion(phrase, context);
    case 'with':
      return readAfterWith(phrase, context);
    case 'conjunction':
      if (isArtistRole(adjacentRole))
        return guessArtist(phrase, adjacentRole, context);
      return adjacentRole === 'companion'
        ? readAfterWith(phrase, context)
        : readUncuedPhrase(phrase, context);
    case 'commonNoun': {
      const isName = knownNames.isArtist(tokens) || isProperName(tokens);
      return isName && hasPerformerSuffix(phrase)
        ? readUncuedPhrase(phrase, context)
        : [];
    }
    case 'none':
      return readUncuedPhrase(phrase, context);
  }
}
