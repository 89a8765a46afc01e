import {maxBy} from 'es-toolkit';
import type {Mention, ParseContext} from '../concerts/mentions';
import {
  isLargeCity,
  isVenueLike,
  readLocation,
  readVenue,
} from '../concerts/placeMentions';
import {findPrefixLength} from '../text/phrases';
import {joinKeys, type Token} from '../text/sentence';
import {wordPattern} from '../text/words';
import {isLegible, splitLine, type PrintedLine} from './printedLines';

const ADDRESS_PATTERN = wordPattern`^\d+\w? .*(?:street|st|road|rd|avenue|ave|lane|boulevard|blvd|way|place|square|drive|broadway)|[a-z]{1,2}\d\w? \d[a-z]{2}`;

/** Matches "Leeds", "Austin TX" and "Leeds LS6 1NY". */
function isCityPart(tokens: Token[], context: ParseContext): boolean {
  const cityLength = findPrefixLength(tokens, prefix =>
    isLargeCity(prefix, context),
  );
  const rest = tokens.slice(cityLength);
  return (
    cityLength > 0 &&
    (context.knownNames.isArea(rest) ||
      rest.every(({key}) => key.length <= 2 || /\d/.test(key)))
  );
}

/** Reads the city, and the state or country after it. */
function readCityParts(parts: Token[][], context: ParseContext): Mention[] {
  const index = parts.findIndex(
    (part, partIndex) =>
      isCityPart(part, context) ||
      (context.knownNames.findCity(part) !== undefined &&
        parts[partIndex + 1]?.[0]?.key.length === 2),
  );
  return index === -1
    ? []
    : readLocation(parts.slice(index, index + 2).flat(), context);
}

function isLocationLine({tokens}: PrintedLine, context: ParseContext): boolean {
  return (
    ADDRESS_PATTERN.test(joinKeys(tokens)) ||
    readCityParts(splitLine(tokens), context).length > 0
  );
}

/** Adds up the evidence that `line` names the venue. */
function scoreVenueLine(
  line: PrintedLine,
  lines: PrintedLine[],
  context: ParseContext,
): number {
  const {knownNames} = context;
  const [nameTokens = [], ...otherParts] = splitLine(line.tokens);
  if (line.label === 'venue') return Infinity;
  const isKnown = knownNames.isVenue(nameTokens);
  const isOtherName =
    knownNames.findArtist(nameTokens) !== undefined ||
    isLocationLine({...line, tokens: nameTokens}, context) ||
    (knownNames.findCity(nameTokens) !== undefined &&
      otherParts[0]?.[0]?.key.length === 2);
  if (isOtherName && !isKnown) return 0;

  const nextLine = lines.find(({index}) => index === line.index + 1);
  const isTallest = lines.every(({height}) => height <= line.height);
  return (
    4 * Number(isKnown) +
    2 * Number(isVenueLike(nameTokens, context)) +
    3 * Number(readCityParts(otherParts, context).length > 0) +
    Number(nextLine !== undefined && isLocationLine(nextLine, context)) -
    Number(isTallest) -
    2 * Number(line.label !== undefined)
  );
}

/** Returns the venue and city, and the lines that they and the address occupy. */
export function readPrintedPlace(
  lines: PrintedLine[],
  context: ParseContext,
): {mentions: Mention[]; placeLines: PrintedLine[]} {
  const getScore = (line: PrintedLine): number =>
    scoreVenueLine(line, lines, context);
  const venueLine = maxBy(
    lines.filter(line => getScore(line) > 0),
    getScore,
  );
  const tallestLine = maxBy(lines, line => line.height);
  // A band can share a city's name, so the most prominent line counts only below the venue.
  const locationLines = lines.filter(
    line =>
      line !== venueLine &&
      (line.label ?? 'city') === 'city' &&
      isLocationLine(line, context) &&
      (line !== tallestLine || line.index > (venueLine?.index ?? Infinity)),
  );

  const [venueTokens, ...otherParts] = splitLine(venueLine?.tokens ?? []);
  const cityMentions = [
    otherParts,
    ...locationLines.map(({tokens}) => splitLine(tokens)),
  ].flatMap(parts => readCityParts(parts, context));
  if (venueLine === undefined || venueTokens === undefined)
    return {mentions: cityMentions, placeLines: locationLines};

  const smallTown = otherParts.find(part => context.knownNames.findCity(part));
  const isCertain =
    context.knownNames.isVenue(venueTokens) ||
    (getScore(venueLine) > 2 && isLegible(venueLine));
  return {
    mentions: [
      ...cityMentions,
      ...(smallTown ? readLocation(smallTown, context) : []),
      ...readVenue(venueTokens, context).map(mention =>
        mention.role === 'venue'
          ? {...mention, isUncertain: !isCertain}
          : mention,
      ),
    ],
    placeLines: [venueLine, ...locationLines],
  };
}
