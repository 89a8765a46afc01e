import {
  formatName,
  markUncertain,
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
import {dropArticle, findPrefix, findSuffixIndex} from '../text/phrases';
import type {Token} from '../text/sentence';
import type {Cue} from './phraseCues';

export interface DescriptionContext extends ParseContext {
  /** The cues of all phrases of the clause. */
  cues: Cue[];
}

const POSSESSIVE_PATTERN = /'s$/i;
const BILLING_SUFFIX_PATTERN = / (?:live|dj(?: set)?|tickets)$/i;

export function startsWithArtist(
  tokens: Token[],
  {knownNames}: ParseContext,
): boolean {
  return findPrefix(tokens, knownNames.isArtist).length > 0;
}

/** True for "Jarvis Cocker of Pulp". */
function endsWithBand(tokens: Token[], {knownNames}: ParseContext): boolean {
  return tokens.some(
    ({key}, index) =>
      key === 'of' && knownNames.isArtist(tokens.slice(index + 1)),
  );
}

function toArtistMention(
  tokens: Token[],
  role: MentionRole,
  {sentence, knownNames}: ParseContext,
): Mention {
  const knownName = knownNames.findArtist(tokens);
  if (knownName) return {role, name: knownName, isKnown: true};
  const name = formatName(sentence, tokens).replace(POSSESSIVE_PATTERN, '');
  return {
    role,
    name: name.replace(BILLING_SUFFIX_PATTERN, ''),
    isUncertain:
      BILLING_SUFFIX_PATTERN.test(name) ||
      tokens.some(({key}) => key === 'and'),
  };
}

/** Returns where the venue starts in "radiohead roundhouse", or the length of `tokens`. */
function findVenueIndex(
  tokens: Token[],
  hasCity: boolean,
  context: ParseContext,
): number {
  const {knownNames} = context;
  const artistLength = findPrefix(tokens, knownNames.isArtist).length;
  if (
    artistLength > 0 &&
    (hasCity || isVenueLike(tokens.slice(artistLength), context))
  )
    return artistLength;
  return findSuffixIndex(tokens, knownNames.isVenueOrFestival);
}

/** Reads an artist, and a venue and a city that follow it without "at" or "in". */
export function readArtist(
  tokens: Token[],
  role: MentionRole,
  context: DescriptionContext,
): Mention[] {
  const {knownNames, cues} = context;
  const wholeName = [toArtistMention(tokens, role, context)];
  if (knownNames.isArtist(tokens)) return wholeName;
  // In "Blur Reunion", the words after the known name may be no part of it.
  const unsplit =
    startsWithArtist(tokens, context) || endsWithBand(tokens, context)
      ? markUncertain(wholeName)
      : wholeName;
  if (cues.includes('venue')) return unsplit;

  const [nameTokens, cityTokens] = cues.includes('location')
    ? [tokens, []]
    : splitTrailingCity(tokens, context);
  const venueIndex = Math.min(
    findVenueIndex(tokens, false, context),
    findVenueIndex(nameTokens, cityTokens.length > 0, context),
  );
  if (venueIndex === tokens.length) return unsplit;
  const artist = toArtistMention(tokens.slice(0, venueIndex), role, context);
  const readPlace = venueIndex < nameTokens.length ? readVenue : readLocation;
  return [
    {...artist, isUncertain: !artist.isKnown},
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
    : findPrefix(tokens, context.knownNames.isArtist).length ||
      possessiveLength;
  const tourName = formatName(
    context.sentence,
    dropArticle(tokens.slice(artistLength)),
  );
  const tours: Mention[] =
    tourName === '' ? [] : [{role: 'tour', name: `${tourName} Tour`}];
  if (artistLength > 0)
    return [
      toArtistMention(tokens.slice(0, artistLength), 'artist', context),
      ...tours,
    ];
  // Nothing shows where an unknown artist ends and the tour begins.
  return hasArtist
    ? tours
    : markUncertain([toArtistMention(tokens, 'artist', context), ...tours]);
}
