import {parseFestivalName} from '@stublight/domain/concerts/festivalNames';
import {dropArticle, findPrefix, findSuffixIndex} from '../text/phrases';
import {
  getTokenText,
  isProperName,
  listTokensAfter,
  type Token,
} from '../text/sentence';
import {createWordSet} from '../text/words';
import {
  markUncertain,
  readName,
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
  {sentence, knownNames}: ParseContext,
): boolean {
  const name =
    knownNames.findFestival(tokens) ??
    parseFestivalName(getTokenText(sentence, tokens));
  return name !== null;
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
  const {key = '', text = ''} = tokens[index - 1] ?? {};
  // "Sam's Wedding" is not in Berlin's Wedding, but "King Tut's Glasgow" is in Glasgow.
  const isInsideName =
    LINKING_WORDS.has(key) ||
    (/'s$/i.test(text) && !isCityWithVenues(tokens.slice(index), context));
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

function findLeadingCity(tokens: Token[], context: ParseContext): Token[] {
  return findPrefix(tokens, prefix => isCityWithVenues(prefix, context));
}

function isFollowedByCity(tokens: Token[], context: ParseContext): boolean {
  const [next, ...rest] = listTokensAfter(context.sentence, tokens);
  return next?.key === 'in' && findLeadingCity(rest, context).length > 0;
}

/** Reads the words after "at": a venue or a festival, and any city in its name. */
export function readVenue(tokens: Token[], context: ParseContext): Mention[] {
  const {knownNames} = context;
  const festivalName = knownNames.findFestival(tokens);
  if (festivalName) return [{role: 'festival', name: festivalName}];
  const isKnown = knownNames.isVenue(tokens);
  if (!isKnown && isCityWithVenues(tokens, context))
    return readName('city', tokens, context);

  const isWholeName = isKnown || isFollowedByCity(tokens, context);
  const [nameTokens, cityTokens] = isWholeName
    ? [tokens, []]
    : splitTrailingCity(tokens, context);
  const bareTokens = dropArticle(nameTokens);
  // The article is part of "the Leadmill", but not of "the Royal Albert Hall".
  const keepsArticle = bareTokens.length === 1 || tokens[0]?.text !== 'the';
  const role = isFestival(nameTokens, context) ? 'festival' : 'venue';
  const leadingCity = isWholeName
    ? []
    : findLeadingCity(bareTokens.slice(0, -1), context);
  return [
    ...readName(role, keepsArticle ? nameTokens : bareTokens, context),
    ...readName('city', cityTokens, context),
    // "Victoria Hall" need not be in Victoria.
    ...markUncertain(readName('city', leadingCity, context)),
  ];
}

/** Reads the words after "in": a city with any state or country, or a venue such as "Hyde Park". */
export function readLocation(
  tokens: Token[],
  context: ParseContext,
): Mention[] {
  const {knownNames} = context;
  // "New York" is a city, but "MA" is a state although a town has it as an alias.
  const isCity = isLargeCity(tokens, context);
  const isAreaCode =
    tokens.every(({key}) => key.length <= 2) &&
    !isCityWithVenues(tokens, context);
  if (knownNames.isArea(tokens) && (!isCity || isAreaCode))
    return readName('area', dropArticle(tokens), context);
  if (isCity) return readName('city', tokens, context);
  if (
    isVenueLike(tokens, context) &&
    (dropArticle(tokens).length > 1 || knownNames.isVenue(tokens))
  )
    return readVenue(tokens, context);
  if (tokens[0]?.text === 'the') return [];

  const city = findPrefix(tokens, prefix =>
    Boolean(knownNames.findCity(prefix)),
  );
  if (city.length === 0)
    return isProperName(tokens)
      ? markUncertain(readName('city', tokens, context))
      : [];
  return [
    ...readName('city', city, context),
    ...readName('area', tokens.slice(city.length), context),
  ];
}
