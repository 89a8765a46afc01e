import {
  formatName,
  type Mention,
  type MentionRole,
  type ParseContext,
} from '../concerts/mentions';
import {
  isVenueLike,
  readLocation,
  readVenue,
  splitTrailingCity,
} from '../concerts/placeMentions';
import {dropArticle, findPrefixLength, findSuffixIndex} from '../text/phrases';
import type {Token} from '../text/sentence';
import type {Cue} from './phraseCues';

export interface DescriptionContext extends ParseContext {
  /** The cues of all phrases of the description. */
  cues: Cue[];
}

const POSSESSIVE_PATTERN = /'s$/i;

function findArtistLength(tokens: Token[], {knownNames}: ParseContext): number {
  return findPrefixLength(
    tokens,
    prefix => knownNames.findArtist(prefix) !== undefined,
  );
}

function toArtistMention(
  tokens: Token[],
  role: MentionRole,
  {sentence, knownNames}: ParseContext,
): Mention {
  const knownName = knownNames.findArtist(tokens);
  if (knownName) return {role, name: knownName};
  // Only capitals at both ends show where an unknown name starts and stops.
  const isDelimited = [dropArticle(tokens)[0], tokens.at(-1)].every(token =>
    /^\P{Ll}/u.test(token?.text ?? ''),
  );
  const name = formatName(sentence, tokens);
  return {
    role,
    name: name.replace(POSSESSIVE_PATTERN, ''),
    isUncertain: !isDelimited || tokens.some(({key}) => key === 'and'),
  };
}

/** An "&" separates two artists only if one side is known. Returns -1 otherwise. */
function findArtistSeparatorIndex(
  tokens: Token[],
  context: ParseContext,
): number {
  return tokens.findIndex(
    ({text}, index) =>
      text === '&' &&
      (findArtistLength(tokens.slice(index + 1), context) > 0 ||
        (findArtistLength(tokens, context) === index &&
          tokens[index + 1]?.key !== 'the')),
  );
}

/** Returns where the venue starts in "radiohead roundhouse", or the length of `tokens`. */
function findVenueIndex(
  tokens: Token[],
  hasCity: boolean,
  context: ParseContext,
): number {
  const {knownNames} = context;
  const artistLength = findArtistLength(tokens, context);
  if (
    artistLength > 0 &&
    (hasCity || isVenueLike(tokens.slice(artistLength), context))
  )
    return artistLength;
  return findSuffixIndex(
    tokens,
    suffix =>
      knownNames.isVenue(suffix) ||
      knownNames.findFestival(suffix) !== undefined,
  );
}

/** Reads an artist, and a venue and a city that follow it without "at" or "in". */
export function readArtist(
  tokens: Token[],
  role: MentionRole,
  context: DescriptionContext,
): Mention[] {
  const {knownNames, cues} = context;
  if (knownNames.findArtist(tokens))
    return [toArtistMention(tokens, role, context)];
  const separatorIndex = findArtistSeparatorIndex(tokens, context);
  if (separatorIndex > 0) {
    return [
      toArtistMention(tokens.slice(0, separatorIndex), role, context),
      ...readArtist(tokens.slice(separatorIndex + 1), role, context),
    ];
  }
  if (cues.includes('venue')) return [toArtistMention(tokens, role, context)];

  const [nameTokens, cityTokens] = cues.includes('location')
    ? [tokens, []]
    : splitTrailingCity(tokens, context);
  const venueIndex = Math.min(
    findVenueIndex(tokens, false, context),
    findVenueIndex(nameTokens, cityTokens.length > 0, context),
  );
  const artistTokens = tokens.slice(0, venueIndex);
  const artist = toArtistMention(artistTokens, role, context);
  if (venueIndex === tokens.length) return [artist];
  const readPlace = venueIndex < nameTokens.length ? readVenue : readLocation;
  return [
    {...artist, isUncertain: knownNames.findArtist(artistTokens) === undefined},
    ...readPlace(tokens.slice(venueIndex), context),
  ];
}

/** Reads the words before "tour", which can start with the artist: "Beyoncé's Renaissance". */
export function readTour(
  tokens: Token[],
  hasArtist: boolean,
  context: ParseContext,
): Mention[] {
  const possessiveLength =
    tokens.findIndex(({text}) => POSSESSIVE_PATTERN.test(text)) + 1;
  const artistLength = hasArtist
    ? 0
    : possessiveLength || findArtistLength(tokens, context);
  const tourName = formatName(
    context.sentence,
    dropArticle(tokens.slice(artistLength)),
  );
  const mentions: Mention[] =
    tourName === '' ? [] : [{role: 'tour', name: `${tourName} Tour`}];
  return artistLength === 0
    ? mentions
    : [
        toArtistMention(tokens.slice(0, artistLength), 'artist', context),
        ...mentions,
      ];
}
