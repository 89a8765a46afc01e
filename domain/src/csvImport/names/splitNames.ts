import {normalizeName} from '../../text/normalizeText';
import {buildSeparatorPattern, type Separator} from './separators';

/** The most parts that separators cut one name into, as in "Crosby, Stills, Nash & Young". */
const MAX_NAME_PART_COUNT = 4;

/** Tests whether text that has a separator in it is one name. */
type WholeNameTest = (text: string) => boolean;

function createWholeNameTest(wholeNames: string[]): WholeNameTest {
  const normalizedNames = new Set(wholeNames.map(normalizeName));
  return text =>
    normalizedNames.size > 0 && normalizedNames.has(normalizeName(text));
}

function hasOpenParenthesis(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

/** `pieces` alternates parts and separators. Returns the index after the name that begins at `startIndex`. */
function findNameEnd(
  pieces: string[],
  startIndex: number,
  isWholeName: WholeNameTest,
): number {
  const maxEndIndex = Math.min(
    pieces.length,
    startIndex + 2 * MAX_NAME_PART_COUNT - 1,
  );
  let nameEndIndex = startIndex + 1;
  let isInParentheses = hasOpenParenthesis(pieces[startIndex] ?? '');
  for (let endIndex = startIndex + 3; endIndex <= maxEndIndex; endIndex += 2) {
    const text = pieces.slice(startIndex, endIndex).join('');
    if ((isInParentheses && !hasOpenParenthesis(text)) || isWholeName(text)) {
      nameEndIndex = endIndex;
      isInParentheses = false;
    }
  }
  return nameEndIndex;
}

function splitAtPattern(
  text: string,
  pattern: RegExp | null,
  isWholeName: WholeNameTest,
): string[] {
  if (!pattern?.test(text)) return [text];
  const pieces = text.split(pattern);
  const names: string[] = [];
  let startIndex = 0;
  while (startIndex < pieces.length) {
    const endIndex = findNameEnd(pieces, startIndex, isWholeName);
    // The last name of "A, B, and C"
    const name = pieces
      .slice(startIndex, endIndex)
      .join('')
      .replace(/^ (and|&) /, '')
      .trim();
    if (name) names.push(name);
    startIndex = endIndex + 1;
  }
  return names;
}

/** Returns a function that splits a cell into names and keeps `wholeNames` intact. Commas do not split a cell that has a ";". */
export function createNameSplitter(
  separators: Separator[],
  wholeNames: string[],
): (cell: string) => string[] {
  const pattern = buildSeparatorPattern(separators);
  const isWholeName = createWholeNameTest(
    wholeNames.filter(name => pattern?.test(name)),
  );
  const patternWithoutComma = buildSeparatorPattern(
    separators.filter(separator => separator !== 'comma'),
  );
  return cell =>
    splitAtPattern(
      cell,
      cell.includes(';') ? patternWithoutComma : pattern,
      isWholeName,
    );
}
