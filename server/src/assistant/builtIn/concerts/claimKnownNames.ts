import {isCalendarWord} from '../dates/dateRanges';
import {claimName, dropArticle, listNgrams} from '../text/phrases';
import type {Token} from '../text/sentence';
import {SEEING_VERBS} from '../text/words';
import type {ParseContext} from './mentions';

function getPreviousKey(tokens: Token[], {sentence}: ParseContext): string {
  return sentence.tokens[(tokens[0]?.index ?? 0) - 1]?.key ?? '';
}

/** Tells the band in "saw Take That" and "The 1975 at" from the same words in ordinary use. */
function isInArtistPosition(
  tokens: Token[],
  artistName: string,
  context: ParseContext,
): boolean {
  const [first] = tokens;
  if (first === undefined) return false;
  if (/^the /i.test(artistName) && first.key !== 'the') return false;
  const previousKey = getPreviousKey(tokens, context);
  if (SEEING_VERBS.includes(previousKey)) return true;
  const startsClause = first.index === 0 || first.separator !== '';
  return (
    tokens.length > 1 &&
    (startsClause || ['for', 'and', 'supporting', 'by'].includes(previousKey))
  );
}

/** A venue's key ignores "in" and "at", so "House of Blues in Boston" and "Leeds at the Town Hall" each match one. */
function holdsCityPhrase(tokens: Token[], {knownNames}: ParseContext): boolean {
  return tokens.some(
    ({key}, index) =>
      (key === 'in' && knownNames.findCity(tokens.slice(index + 1))) ||
      (key === 'at' && knownNames.findCity(tokens.slice(0, index))),
  );
}

/** Claims the known names, so that no later step reads a date or a grammar word inside one. */
export function claimKnownNames(
  context: ParseContext,
  grammarWords: ReadonlySet<string>,
): void {
  const {sentence, knownNames} = context;
  const isOrdinary = ({key}: Token): boolean =>
    grammarWords.has(key) || isCalendarWord(key);

  for (const tokens of listNgrams(sentence.tokens)) {
    if (tokens.some(token => token.label !== null)) continue;
    const artistName = knownNames.findArtist(tokens);
    const isPlace =
      tokens.slice(1).every(token => token.separator === '') &&
      ((knownNames.isVenue(tokens) && !holdsCityPhrase(tokens, context)) ||
        knownNames.findFestival(tokens) !== undefined ||
        (tokens.length > 2 && knownNames.findCity(tokens) !== undefined));
    const isName = dropArticle(tokens).every(isOrdinary)
      ? (isPlace && getPreviousKey(tokens, context) === 'at') ||
        (artistName !== undefined &&
          isInArtistPosition(tokens, artistName, context))
      : artistName !== undefined || isPlace;
    if (isName) claimName(tokens);
  }
}
