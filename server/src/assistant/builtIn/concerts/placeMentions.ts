import {parseFestivalName} from '@stublight/domain/concerts/festivalNames';
import {dropArticle, findPrefixLength, findSuffixIndex} from '../text/phrases';
import type {Token} from '../text/sentence';
import {createWordSet} from '../text/words';
import {
  formatName,
  markUncertain,
  type Mention,
  type ParseContext,
} from './mentions';

/** Without "in" before it, a smaller city's name is more likely an ordinary word. */
const MIN_UNCUED_POPULATION = 50_000;

export const VENUE_NOUNS = createWordSet(`
  academy amphitheater amphitheatre apollo arena arms auditorium ballroom bar bowl cafe castle cathedral
  center centre chapel church club coliseum colosseum dome empire exchange field forum garden gardens
  ground guildhall hall halle halls hippodrome house inn institute lounge palace palladium park pavilion
  playhouse pub racecourse room rooms saloon social stadion stadium studios tavern theater theatre
  union uni university warehouse
`);
const LEADING_VENUE_NOUNS = createWordSet(
  `arena auditorio bar cafe cinema club estadio house pabellon palacio palais palau plaza polideportivo
  sala salle stade teatro theatre velodromo zenith`,
);
const FESTIVAL_NOUNS = createWordSet('festival fest weekender');
const LINKING_WORDS = createWordSet('of de di the and');

export function isLargeCity(
  tokens: Token[],
  {knownNames}: ParseContext,
): boolean {
  return (
    (knownNames.findCity(tokens)?.population ?? 0) >= MIN_UNCUED_POPULATION
  );
}

function isCityWithVenues(
  tokens: Token[],
  {knownNames}: ParseContext,
): boolean {
  return knownNames.findCity(tokens)?.hasVenues ?? false;
}

function endsWithVenueNoun(tokens: Token[]): boolean {
  return VENUE_NOUNS.has(tokens.at(-1)?.key ?? '');
}

export function isFestival(
  tokens: Token[],
  {knownNames}: ParseContext,
): boolean {
  // "Royal Festival Hall" is a venue.
  const hasNoun = tokens.some(
    ({key}, index) =>
      FESTIVAL_NOUNS.has(key) &&
      !endsWithVenueNoun(tokens.slice(index, index + 2)),
  );
  return (
    (hasNoun && dropArticle(tokens).length > 1) ||
    (tokens.length === 1 &&
      tokens.some(({text}) => parseFestivalName(text) !== null) &&
      !hasNoun) ||
    knownNames.findFestival(tokens) !== undefined
  );
}

/** Splits "Paradiso Amsterdam" into the tokens before the city and those of the city. */
export function splitTrailingCity(
  tokens: Token[],
  context: ParseContext,
): [Token[], Token[]] {
  const index = findSuffixIndex(
    tokens,
    suffix => isLargeCity(suffix, context) && !endsWithVenueNoun(suffix),
  );
  const isInsideName = LINKING_WORDS.has(tokens[index - 1]?.key ?? '');
  return isInsideName
    ? [tokens, []]
    : [tokens.slice(0, index), tokens.slice(index)];
}

/** True for a known venue or festival, or a name in the form of one, with or without its city. */
export function isVenueLike(tokens: Token[], context: ParseContext): boolean {
  const [nameTokens] = splitTrailingCity(tokens, context);
  return [tokens, nameTokens].some(
    candidate =>
      context.knownNames.isVenue(candidate) ||
      isFestival(candidate, context) ||
      (candidate.length > 1 &&
        (endsWithVenueNoun(candidate) ||
          LEADING_VENUE_NOUNS.has(candidate[0]?.key ?? ''))),
  );
}

function readCity(tokens: Token[], {sentence}: ParseContext): Mention[] {
  return tokens.length === 0
    ? []
    : [{role: 'city', name: formatName(sentence, tokens)}];
}

/** "Victoria Hall" need not be in Victoria, so a city at the start of a name is uncertain. */
function guessLeadingCity(tokens: Token[], context: ParseContext): Mention[] {
  const cityLength = findPrefixLength(tokens.slice(0, -1), prefix =>
    isCityWithVenues(prefix, context),
  );
  return markUncertain(readCity(tokens.slice(0, cityLength), context));
}

function isFollowedByCity(
  tokens: Token[],
  {sentence, knownNames}: ParseContext,
): boolean {
  const [next, ...rest] = sentence.tokens.slice(
    (tokens.at(-1)?.index ?? 0) + 1,
  );
  return (
    next?.key === 'in' &&
    findPrefixLength(
      rest,
      prefix => knownNames.findCity(prefix)?.hasVenues ?? false,
    ) > 0
  );
}

/** Reads the words after "at": a venue or a festival, and any city in its name. */
export function readVenue(tokens: Token[], context: ParseContext): Mention[] {
  const {sentence, knownNames} = context;
  const festivalName = knownNames.findFestival(tokens);
  if (festivalName) return [{role: 'festival', name: festivalName}];
  const isKnown = knownNames.isVenue(tokens);
  if (!isKnown && isCityWithVenues(tokens, context))
    return readCity(tokens, context);

  const isWholeName = isKnown || isFollowedByCity(tokens, context);
  const [nameTokens, cityTokens] = isWholeName
    ? [tokens, []]
    : splitTrailingCity(tokens, context);
  const bareTokens = dropArticle(nameTokens);
  // The article is part of "the Leadmill", but not of "the Royal Albert Hall".
  const keepsArticle = bareTokens.length === 1 || tokens[0]?.text !== 'the';
  const isRecognized =
    isVenueLike(tokens, context) ||
    bareTokens.every(token => token.isProperNoun);
  return [
    {
      role: isFestival(nameTokens, context) ? 'festival' : 'venue',
      name: formatName(sentence, keepsArticle ? nameTokens : bareTokens),
      isUncertain: !isRecognized,
    },
    ...readCity(cityTokens, context),
    ...(isWholeName ? [] : guessLeadingCity(bareTokens, context)),
  ];
}

/** Reads the words after "in": a city with any state or country, or a venue such as "Hyde Park". */
export function readLocation(
  tokens: Token[],
  context: ParseContext,
): Mention[] {
  const {sentence, knownNames} = context;
  // "New York" is a city, but "MA" is a state although a town has it as an alias.
  const isCity = isLargeCity(tokens, context);
  const isAreaCode =
    tokens.every(({key}) => key.length <= 2) &&
    !isCityWithVenues(tokens, context);
  if (knownNames.isArea(tokens) && (!isCity || isAreaCode))
    return [{role: 'area', name: formatName(sentence, dropArticle(tokens))}];
  if (isCity) return readCity(tokens, context);
  if (
    isVenueLike(tokens, context) &&
    (dropArticle(tokens).length > 1 || knownNames.isVenue(tokens))
  )
    return readVenue(tokens, context);
  if (tokens[0]?.text === 'the') return [];

  const cityLength = findPrefixLength(
    tokens,
    prefix => knownNames.findCity(prefix) !== undefined,
  );
  if (cityLength === 0) {
    const isName = tokens.every(token => token.isProperNoun);
    return isName
      ? [{role: 'city', name: formatName(sentence, tokens), isUncertain: true}]
      : [];
  }
  const areaTokens = tokens.slice(cityLength);
  const area: Mention[] =
    areaTokens.length === 0
      ? []
      : [{role: 'area', name: formatName(sentence, areaTokens)}];
  return [...readCity(tokens.slice(0, cityLength), context), ...area];
}
