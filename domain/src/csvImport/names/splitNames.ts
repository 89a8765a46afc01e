import {buildSeparatorPattern, type Separator} from './separators';

/** The most parts that separators cut one name into, as in "Crosby, Stills, Nash & Young". */
const MAX_NAME_PART_COUNT = 4;
const MAX_PARENTHESIS_PART_COUNT = 30;

/** Tests whether text that has a separator in it is one name. */
type WholeNameTest = (text: string) => boolean;

function hasOpenParenthesis(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

/** `pieces` alternates parts and separators. Returns the index after the name that begins at `startIndex`. */
function findNameEnd(
  pieces: string[],
  startIndex: number,
  isWholeName: WholeNameTest,
): number {
  if (hasOpenParenthesis(pieces[startIndex] ?? '')) {
    const closingOffset = pieces
      .slice(startIndex, startIndex + 2 * MAX_PARENTHESIS_PART_COUNT)
      .findIndex((piece, offset) => offset > 0 && piece.includes(')'));
    if (closingOffset !== -1) return startIndex + closingOffset + 1;
  }
  const maxPartCount = Math.min(
    MAX_NAME_PART_COUNT,
    Math.ceil((pieces.length - startIndex) / 2),
  );
  for (let partCount = maxPartCount; partCount > 1; partCount--) {
    const endIndex = startIndex + 2 * partCount - 1;
    if (
      pieces[endIndex - 1]?.trim() &&
      isWholeName(pieces.slice(startIndex, endIndex).join(''))
    )
      return endIndex;
  }
  return startIndex + 1;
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

/** Returns a function that splits a cell into names and keeps whole names intact. Commas do not split a cell that has a ";". */
export function createNameSplitter(
  separators: Separator[],
  isWholeName: WholeNameTest,
): (cell: string) => string[] {
  const pattern = buildSeparatorPattern(separators);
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
