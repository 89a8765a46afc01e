import {maxBy, takeWhile} from 'es-toolkit';
import {
  formatName,
  type Mention,
  type MentionRole,
  type ParseContext,
} from '../concerts/mentions';
import {isLegible, splitLine, type PrintedLine} from './printedLines';

const ARTIST_SEPARATORS = ['+', 'with', 'plus', 'w/'];
/** Lines whose heights are within this ratio have the same type size. */
const SAME_SIZE_RATIO = 0.8;

function hasSameSize(first: PrintedLine, second: PrintedLine): boolean {
  return (
    Math.min(first.height, second.height) >=
    SAME_SIZE_RATIO * Math.max(first.height, second.height)
  );
}

function hasKnownArtist(
  {tokens}: PrintedLine,
  {knownNames}: ParseContext,
): boolean {
  return splitLine(tokens, ARTIST_SEPARATORS).some(part =>
    knownNames.findArtist(part),
  );
}

function readArtists(
  line: PrintedLine,
  role: MentionRole,
  isEvident: boolean,
  {sentence, knownNames}: ParseContext,
): Mention[] {
  return splitLine(line.tokens, ARTIST_SEPARATORS)
    .filter(
      tokens =>
        !/^(special )?(guests?|support|more|many more|tba|tbc)$/i.test(
          formatName(sentence, tokens),
        ),
    )
    .map(tokens => {
      const knownName = knownNames.findArtist(tokens);
      return {
        role,
        name: knownName ?? formatName(sentence, tokens),
        isUncertain: knownName === undefined && !(isEvident && isLegible(line)),
      };
    });
}

/** Prefers a labelled line, then a known artist in the largest type, then the first line in that type. */
function findHeadlineLine(
  lines: PrintedLine[],
  context: ParseContext,
): PrintedLine | undefined {
  const candidates = lines.filter(({label}) => label !== 'support');
  const tallestLine = maxBy(candidates, line => line.height);
  const largestLines = candidates.filter(
    line => tallestLine && hasSameSize(line, tallestLine),
  );
  return (
    candidates.find(({label}) => label === 'artist') ??
    largestLines.find(line => hasKnownArtist(line, context)) ??
    largestLines[0]
  );
}

/** Returns the lines that directly follow `line`, up to a date, a place or other gap. */
function takeFollowingLines(
  line: PrintedLine,
  lines: PrintedLine[],
): PrintedLine[] {
  return takeWhile(
    lines.slice(lines.indexOf(line) + 1),
    (candidate, offset) => candidate.index === line.index + offset + 1,
  );
}

/** `lines` holds no place, tour or festival. On a festival poster, each of them lists artists. */
export function readPrintedLineup(
  lines: PrintedLine[],
  isFestival: boolean,
  context: ParseContext,
): Mention[] {
  if (isFestival)
    return lines.flatMap(line => readArtists(line, 'artist', false, context));
  const headline = findHeadlineLine(lines, context);
  if (headline === undefined) return [];

  const followingLines = takeFollowingLines(headline, lines);
  const wrappedLines = takeWhile(
    followingLines,
    line =>
      line.label === undefined &&
      hasSameSize(line, headline) &&
      ![headline, line].some(candidate => hasKnownArtist(candidate, context)),
  );
  const otherLines = lines.filter(
    line => line !== headline && !wrappedLines.includes(line),
  );
  const isProminent =
    headline.label === 'artist' ||
    !otherLines.some(line => !line.label && hasSameSize(line, headline));
  const supportLines = otherLines.filter(
    line =>
      line.label === 'support' ||
      followingLines.includes(line) ||
      hasKnownArtist(line, context),
  );
  return [
    ...readArtists(
      {
        ...headline,
        tokens: [headline, ...wrappedLines].flatMap(line => line.tokens),
      },
      'headliner',
      isProminent && wrappedLines.length === 0,
      context,
    ),
    ...supportLines.flatMap(line =>
      readArtists(line, 'support', line.label === 'support', context),
    ),
  ];
}
