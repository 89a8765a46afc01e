import {parseFestivalName} from '../../concerts/festivalNames';
import type {NameEvidence} from './nameEvidence';

interface TitledLineup {
  lineupText: string;
  /** The name of the tour, festival or event, or blank text. */
  title: string;
}

/** Text without any of these has no title and no formula. */
const TITLE_SYNTAX_PATTERN = /[:(]| ([-–—@]|at|with|in|live|tour)/i;
const FORMULA_PATTERN =
  /^(an?|one) (\w+ )?(evening|night|afternoon|audience) with | (live )?in concert$/i;
const TOUR_WORD_PATTERN = /\b(tour|tournee|anniversary|farewell|residency)\b/i;
/** The left side, the sign and the right side. */
const TITLE_PATTERNS = [
  /^([^:(]+)(:)\s+(.+)$/s,
  /^([^(]+) (@|at) (.+)$/s,
  /^([^(]+?) ([-–—]) (.+)$/s,
  /^([^(]+) (\()([^()]+)\)$/s,
  /^(\S+ \S+)(['’]s) (.+ Tour)$/,
];
const GUESTS_PATTERN = /\s\(?(with|w\/) (?!.*\btour$).+$/is;

function isFestival(text: string): boolean {
  return parseFestivalName(text) !== null;
}

/** True for "Farm Aid: Willie Nelson, Neil Young" and "Live Earth (Keane, Genesis)". */
function isTitleFirst(
  left: string,
  sign: string,
  right: string,
  {isArtist}: NameEvidence,
): boolean {
  if (sign === '@' || sign === 'at' || left.includes(',')) return false;
  const parts = right.split(/,| & /);
  const artistCount = parts.filter(isArtist).length;
  if (isFestival(left))
    return sign === ':' || parts.length > 1 || artistCount > 0;
  if (TOUR_WORD_PATTERN.test(right)) return false;
  if (sign === ':' && /^([^,(]+,){2}/.test(right)) return true;
  if (isArtist(left)) return false;
  if (sign === ':') return artistCount > 0;
  return sign === '(' && artistCount > 1 && !/ (&|and) /.test(left);
}

function isTitleLast(
  left: string,
  sign: string,
  right: string,
  {isArtist}: NameEvidence,
): boolean {
  if (isFestival(right)) return true;
  if (sign === '@' || sign === 'at') return false;
  // "Operation: Mindcrime" is a name, and "Kate Bush: Before the Dawn" is not.
  return (
    TOUR_WORD_PATTERN.test(right) ||
    (sign === ':' &&
      !/[,;]/.test(left) &&
      (left.includes(' ') || right.includes(' ') || isArtist(left)))
  );
}

/** Separates the artists in `text` from a title, a venue after "@", and a formula such as "An Evening With". */
export function splitTitle(text: string, evidence: NameEvidence): TitledLineup {
  if (!TITLE_SYNTAX_PATTERN.test(text) || evidence.isWholeName(text))
    return {lineupText: text, title: ''};
  const lineupText = text
    .replace(FORMULA_PATTERN, '')
    .replace(/^(.+) live!?$/i, (match, name: string) =>
      name.includes(' ') || evidence.isArtist(name) ? name : match,
    );
  for (const pattern of TITLE_PATTERNS) {
    const [, leftText, sign = '', right = ''] = pattern.exec(lineupText) ?? [];
    const left = leftText?.trim();
    if (!left) continue;
    if (isTitleFirst(left, sign, right, evidence))
      return {lineupText: right, title: left};
    if (isTitleLast(left, sign, right, evidence)) {
      const title = right.replace(GUESTS_PATTERN, '');
      return {lineupText: left + right.slice(title.length), title};
    }
    if (sign === '@') return {lineupText: left, title: ''};
  }
  return {lineupText, title: ''};
}
