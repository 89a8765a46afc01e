import {clamp, maxBy, medianBy} from 'es-toolkit';
import type {ParseContext} from '../concerts/mentions';
import {isVenueLike} from '../concerts/placeMentions';
import {joinKeys} from '../text/sentence';
import {
  findLineBelow,
  isLegible,
  isRecognized,
  sharesColumn,
  type PrintedLine,
} from './printedLines';
import type {PrintedName} from './printedNames';
import {ADD_ON_PATTERN} from './ticketVocabulary';

/** Everything that the layout rules know of a ticket, poster or booking. */
export interface Page extends ParseContext {
  lines: PrintedLine[];
  names: PrintedName[];
  dateLine: PrintedLine | undefined;
}

export interface Choice {
  name: PrintedName;
  /** True if the evidence is strong, and clearly stronger than for any other name. */
  isEvident: boolean;
}

interface Candidate {
  name: PrintedName;
  score: number;
}

/** A label outweighs any sum of hints. */
const STATED_SCORE = 20;
const MIN_EVIDENT_SCORE = 3;
const MIN_EVIDENT_LEAD = 1.5;
/** On a stub, the event's lines are all within this many rows of its date. */
const NEARBY_ROW_COUNT = 6;

/** Returns the names after `name` on its line, or else those on the line below. */
export function listFollowingNames(
  name: PrintedName,
  {names, lines}: Page,
): PrintedName[] {
  const lineBelow = findLineBelow(name.line, lines);
  return names
    .slice(names.indexOf(name) + 1)
    .filter(({line}) => line === name.line || line === lineBelow);
}

/** Side columns hold codes, a footer holds the seller's address, and a smudge is recognised as some word. */
function getPlacementPenalty({line, text}: PrintedName, page: Page): number {
  const anchor =
    page.dateLine ??
    maxBy(page.lines.filter(isLegible), ({width}) => width) ??
    line;
  const rowDistance = page.dateLine
    ? Math.abs(line.rowIndex - anchor.rowIndex)
    : 0;
  const letterCount = text.replace(/\P{L}/gu, '').length;
  const isCodeLike = letterCount < 4 || /[A-Z]\d\d|\d[A-Z]{2}/.test(text);
  return (
    clamp(
      0.25 * (rowDistance - NEARBY_ROW_COUNT),
      0,
      isRecognized(line) ? 1 : 3,
    ) +
    2 * Number(!sharesColumn(line, anchor)) +
    1.5 * Number(isRecognized(line) && isCodeLike) +
    12 * Math.max(0, 0.89 - line.confidence)
  );
}

function getSizeRatio(name: PrintedName, {lines}: Page): number {
  return name.height / medianBy(lines, ({height}) => height);
}

function isPartyName(name: PrintedName, {names}: Page): boolean {
  return names.some(
    ({cue, tokens}) =>
      cue === 'party' &&
      `${joinKeys(name.tokens)} `.startsWith(`${joinKeys(tokens)} `),
  );
}

/** True below another name in type as large, since a lineup starts with its headliner. */
function continuesLineup(name: PrintedName, page: Page): boolean {
  return page.names.some(
    other =>
      other.kind === 'unknown' &&
      other.nextCue === undefined &&
      other.height > 0.8 * name.height &&
      findLineBelow(other.line, page.lines) === name.line &&
      !isVenueLike(other.tokens, page) &&
      !isPartyName(other, page),
  );
}

function scoreHeadliner(name: PrintedName, page: Page): number {
  const {line, tokens, cue, nextCue, kind, separator} = name;
  const isFirstPart = separator === undefined;
  const isPresenter = nextCue === 'presents';
  if (
    cue === 'artistLabel' &&
    isFirstPart &&
    !isPresenter &&
    !isRecognized(line)
  )
    return STATED_SCORE;
  const isBilled =
    isFirstPart && ['artistLabel', 'presents', 'billing'].includes(cue ?? '');
  const isKnown = page.knownNames.isArtist(tokens);
  const repeatCount = page.names.filter(
    other => joinKeys(other.tokens) === joinKeys(tokens),
  ).length;
  return (
    2 +
    3 * Number(isKnown) +
    clamp(2.5 * Math.log2(getSizeRatio(name, page)), -3, 6) +
    2.5 * Number(isBilled) +
    2 * Number(isBilled && !isRecognized(line)) +
    2 * Number(nextCue === 'support' || nextCue === 'at') +
    1.5 * Number(listFollowingNames(name, page)[0]?.kind === 'tour') +
    Number(repeatCount > 1 && !isRecognized(line)) -
    Number(!isFirstPart) -
    1.2 * Number(continuesLineup(name, page)) -
    1.5 * Number(line.rowIndex > (page.dateLine?.rowIndex ?? Infinity)) -
    4 * Number(cue === 'support' || cue === 'at') -
    7 * Number(isPresenter) -
    3.5 * Number(kind !== 'unknown') -
    2 * Number(!isKnown && isVenueLike(tokens, page)) -
    8 * Number(!isKnown && isPartyName(name, page)) -
    getPlacementPenalty(name, page)
  );
}

function scoreVenue(name: PrintedName, page: Page): number {
  const {line, tokens, cue, nextCue, kind, separator} = name;
  const isFirstPart = separator === undefined;
  if (
    cue === 'venueLabel' &&
    isFirstPart &&
    kind !== 'city' &&
    kind !== 'address'
  )
    return STATED_SCORE;
  if (kind !== 'unknown' && !(cue === 'at' && isFirstPart)) return 0;
  const isKnown = page.knownNames.isVenue(tokens);
  const nextKind = listFollowingNames(name, page)[0]?.kind;
  const textBelow = findLineBelow(line, page.lines)?.text ?? '';
  const isPresenter = nextCue === 'presents';
  return (
    0.3 * Number(separator !== ',' && separator !== '+') +
    (tokens.length > 1 ? 4 : 2.5) * Number(isKnown) +
    3 * Number(!isKnown && isVenueLike(tokens, page)) +
    4 * Number(cue === 'at' && isFirstPart) +
    3 * Number(nextKind === 'address' || nextKind === 'city') +
    // A club heads its own tickets, above the opening times or "presents".
    Number(/^\W*(doors|.pen)/i.test(textBelow)) +
    Number(
      !isRecognized(line) &&
        Math.abs(line.rowIndex - (page.dateLine?.rowIndex ?? Infinity)) <= 1,
    ) +
    0.5 * Number(isPresenter || /'s$/i.test(name.text)) -
    Number(isRecognized(line) && getSizeRatio(name, page) < 0.6) -
    3 * Number(!isKnown && page.knownNames.isArtist(tokens)) -
    3 * Number(cue === 'support' || cue === 'artistLabel') -
    Number(!isKnown && / (road|street|avenue|lane)$/i.test(name.text)) -
    3 * Number(!isKnown && isPartyName(name, page)) -
    getPlacementPenalty(name, page)
  );
}

/** Any email has lines that look like names, so there a name needs evidence, and more so without a date. */
function getMinScore({line}: PrintedName, {dateLine}: Page): number {
  if (isRecognized(line)) return 0;
  return dateLine ? 1 : MIN_EVIDENT_SCORE + 1;
}

function toChoice(
  chosen: Candidate | undefined,
  candidates: Candidate[],
  otherRole: Candidate | undefined,
  {dateLine}: Page,
): Choice | undefined {
  if (chosen === undefined) return undefined;
  const isUndatedText = !dateLine && !isRecognized(chosen.name.line);
  const minScore = isUndatedText ? STATED_SCORE : MIN_EVIDENT_SCORE;
  const hasAlternative = candidates.some(
    ({name, score}) =>
      ![chosen, otherRole].some(
        taken => taken && joinKeys(taken.name.tokens) === joinKeys(name.tokens),
      ) &&
      name.line !== chosen.name.line &&
      chosen.score - score < MIN_EVIDENT_LEAD,
  );
  return {
    name: chosen.name,
    isEvident: chosen.score >= minScore && !hasAlternative,
  };
}

/** Any part of a title such as "Parking - Hozier" can be the artist, so an unknown first part is a guess. */
function chooseTitlePart(headliner: Choice, page: Page): Choice {
  const {name} = headliner;
  const {isArtist} = page.knownNames;
  if (isRecognized(name.line) || isArtist(name.tokens)) return headliner;
  const otherParts = listFollowingNames(name, page).filter(
    ({line, kind, separator = '', tokens}) =>
      line === name.line &&
      kind === 'unknown' &&
      /[:|–—-]/.test(separator) &&
      !isVenueLike(tokens, page),
  );
  const isAddOn = ADD_ON_PATTERN.test(name.text);
  if (otherParts.length === 0 && !isAddOn) return headliner;
  const artistPart = otherParts.find(({tokens}) => isAddOn || isArtist(tokens));
  return {name: artistPart ?? name, isEvident: false};
}

/** Scores each name for both roles, and takes the pair of different names with the highest total. */
export function chooseHeadlinerAndVenue(page: Page): {
  headliner?: Choice;
  venue?: Choice;
} {
  const listCandidates = (
    getScore: (name: PrintedName, page: Page) => number,
  ): Candidate[] =>
    page.names
      .filter(
        ({cue, kind}) =>
          cue !== 'party' && cue !== 'address' && kind !== 'festival',
      )
      .map(name => ({name, score: getScore(name, page)}))
      .filter(({name, score}) => score > getMinScore(name, page));
  const headliners = listCandidates(scoreHeadliner);
  const venues = listCandidates(scoreVenue);
  const pairs = [...headliners, undefined].flatMap(headliner =>
    [...venues, undefined]
      .filter(venue => !venue || venue.name.text !== headliner?.name.text)
      .map(venue => ({headliner, venue})),
  );
  const best = maxBy(
    pairs,
    ({headliner, venue}) => (headliner?.score ?? 0) + (venue?.score ?? 0),
  );
  const title = toChoice(best?.headliner, headliners, best?.venue, page);
  return {
    headliner: title && chooseTitlePart(title, page),
    venue: toChoice(best?.venue, venues, best?.headliner, page),
  };
}
