import {dropRightWhile} from 'es-toolkit';
import type {ParseContext} from '../concerts/mentions';
import {
  isFestival,
  isLargeCity,
  isVenueLike,
  VENUE_NOUNS,
} from '../concerts/placeMentions';
import {findPrefix} from '../text/phrases';
import {getTokenText, joinKeys, type Token} from '../text/sentence';
import {wordPattern} from '../text/words';
import {isRecognized} from './printedLines';
import {isSmallPrint} from './smallPrint';
import type {PhraseText} from './splitPhrases';
import {COMPANY_PATTERN, removeAccents} from './ticketVocabulary';

/** A name is `unknown` until its position says whether it is an artist or a venue. */
type NameKind =
  'unknown' | 'address' | 'city' | 'area' | 'tour' | 'festival' | 'company';

export interface PrintedName extends PhraseText {
  tokens: Token[];
  kind: NameKind;
  /** The punctuation between the name and the one before it in its phrase. Undefined for the first. */
  separator?: string;
}

const ADDRESS_PATTERN = wordPattern`^\w{0,2}\d[\w-]* .*(?:street|st|road|rd|avenue|ave?|lane|boulevard|blvd|way|place|square|drive|broadway)|^\d+ [nsew][. ]+\w+|^\d{3,4} [a-z]+$|[a-z]{1,2}\d\w? \d[a-z]{2}$|^(?:\d+ )?(?:rue|calle|avenida|avda|paseo|carrer|bd|quai)|\w*(?:stra(?:ss|ß|b)e|str\.?|weg|allee|damm|platz) \d+`;
const TOUR_PATTERN = wordPattern`tour|gira|tournee`;
const BILLING_SUFFIX_PATTERN =
  / (?:live in concert|in concert|en concierto|en concert|en directo|on tour|live|tickets)$/;

function groupTokensByLine({
  text,
  tokens,
}: ParseContext['sentence']): Token[][] {
  let lineStart = 0;
  return text.split('\n').map(lineText => {
    const lineEnd = lineStart + lineText.length;
    const lineTokens = tokens.filter(
      ({start}) => start >= lineStart && start < lineEnd,
    );
    lineStart = lineEnd + 1;
    return lineTokens;
  });
}

/** The "000" of "10,000" and a last word such as "Arena" are no names by themselves. */
function continuesName(token: Token, tokens: Token[]): boolean {
  return (
    token.text === '000' ||
    (token === tokens.at(-1) &&
      token.separator === ':' &&
      VENUE_NOUNS.has(token.key))
  );
}

/** Splits at list punctuation and "+", which a known name may hold. */
function splitAtPunctuation(
  tokens: Token[],
): Pick<PrintedName, 'tokens' | 'separator'>[] {
  const parts: Pick<PrintedName, 'tokens' | 'separator'>[] = [{tokens: []}];
  const isTour = TOUR_PATTERN.test(joinKeys(tokens));
  for (const [index, token] of tokens.entries()) {
    const startsTourName =
      isTour &&
      token.label === null &&
      index > 0 &&
      tokens.slice(0, index).every(({label}) => label === 'name');
    const isBreak =
      /[,;:·•|/(–—-]/.test(token.separator) && !continuesName(token, tokens);
    if (token.label === null && token.text === '+')
      parts.push({tokens: [], separator: '+'});
    else if (index > 0 && (isBreak || startsTourName))
      parts.push({tokens: [token], separator: token.separator});
    else parts.at(-1)?.tokens.push(token);
  }
  return parts.filter(part => part.tokens.length > 0);
}

function dropBillingSuffix(tokens: Token[]): Token[] {
  const suffix = BILLING_SUFFIX_PATTERN.exec(joinKeys(tokens))?.[0] ?? '';
  const suffixStart = tokens.length - suffix.split(' ').length + 1;
  return dropRightWhile(
    tokens,
    (token, index) => index >= suffixStart && token.label === null,
  );
}

/** Matches "Leeds", "Austin TX", "Leeds LS6 1NY" and "10965 Berlin". */
export function findCityTokens(
  tokens: Token[],
  context: ParseContext,
): Token[] {
  const placeTokens = /^\d{4,5}$/.test(tokens[0]?.key ?? '')
    ? tokens.slice(1)
    : tokens;
  const city = findPrefix(placeTokens, prefix => isLargeCity(prefix, context));
  const rest = placeTokens.slice(city.length);
  const isCity =
    context.knownNames.isArea(rest) ||
    rest.every(({key}) => key.length <= 2 || /\d/.test(key));
  return isCity ? city : [];
}

function classifyName(
  tokens: Token[],
  text: string,
  context: ParseContext,
): NameKind {
  const {knownNames} = context;
  const keys = joinKeys(tokens);
  if (isFestival(tokens, context) || /-fest\b/i.test(text)) return 'festival';
  if (knownNames.isVenue(tokens)) return 'unknown';
  if (findCityTokens(tokens, context).length > 0) return 'city';
  if (knownNames.isArtist(tokens)) return 'unknown';
  if (ADDRESS_PATTERN.test(removeAccents(text)))
    return isVenueLike(tokens, context) ? 'unknown' : 'address';
  if (TOUR_PATTERN.test(keys)) return 'tour';
  if (knownNames.isArea(tokens)) return 'area';
  return COMPANY_PATTERN.test(text) && !isVenueLike(tokens, context)
    ? 'company'
    : 'unknown';
}

/** `context.sentence` holds the text of `phrases`, one on each line. Leaves out small print. */
export function findPrintedNames(
  phrases: PhraseText[],
  context: ParseContext,
): PrintedName[] {
  const {sentence, knownNames} = context;
  const phraseTokens = groupTokensByLine(sentence);
  const names = phrases.flatMap((phrase, phraseIndex) =>
    splitAtPunctuation(phraseTokens[phraseIndex] ?? []).flatMap(part => {
      const tokens = dropBillingSuffix(part.tokens);
      const text = getTokenText(sentence, tokens);
      const isStated =
        part.separator === undefined &&
        (phrase.cue === 'artistLabel' || phrase.cue === 'venueLabel') &&
        !isRecognized(phrase.line);
      const isKnown =
        tokens.length > 1 &&
        (knownNames.isArtist(tokens) || knownNames.isVenue(tokens));
      if (!isStated && !isKnown && isSmallPrint(text, phrase.line)) return [];
      return {
        ...phrase,
        ...part,
        tokens,
        text,
        kind: classifyName(tokens, text, context),
      };
    }),
  );
  // "Plus special guests" can end the lineup, and then the venue and its city follow.
  const placeLines = names
    .filter(({kind, separator}) => kind === 'city' && separator)
    .map(({line}) => line);
  return names.map(name =>
    name.cue === 'support' &&
    placeLines.includes(name.line) &&
    !/guest|with|support|\+/i.test(name.line.text)
      ? {...name, cue: undefined}
      : name,
  );
}
