import {memoize} from 'es-toolkit';
import {parseFestivalName} from '../../concerts/festivalNames';
import type {LineupRole} from '../../records/recordTypes';
import {parseRoleName} from '../values/parseFlag';
import type {NameEvidence} from './nameEvidence';
import {isSupportSeparator, type Separator} from './separators';
import {splitByEvidence} from './splitByEvidence';
import {createNameSplitter} from './splitNames';
import {splitTitle} from './splitTitle';

export interface BilledArtist {
  name: string;
  /** Null unless the text states it. */
  role: LineupRole | null;
}

/** What a text such as "Wilco (acoustic) with Low: Summer Tour" says. A name that it lacks is blank. */
export interface Billing {
  artists: BilledArtist[];
  festivalName: string;
  tourName: string;
  /** Each artist that had a remark, as it was written: "Wilco (acoustic)". */
  remarks: string[];
}

/** Text without any of these is one name. */
const BILLING_SYNTAX_PATTERN =
  /[^\w\s'’!?\u00c0-\u024f]|\n|\s(and|at|feat|featuring|ft|in|live|supported|with|w)\b/i;
const PARENTHESIS_PATTERN = /^(.*[^\s(]) +[([]([^()]+)[)\]]$/s;
const GUEST_PATTERN =
  /^(?:w\.?\/|w\.|with\b|feat(?:uring\b|\.)|ft\.|(?:special )?guests?:|support(?: from\b|:)|\+)\s*(.+)/is;
const HEADLINER_PATTERN = /^(?:supporting|opening for|support for) (.+)/is;
const REMARK_PATTERN =
  /\b(acoustic|unplugged|solo|set|show|tour|night|matinee|reunion|anniversary|birthday|release|cancell?ed|songs?|in conversation|dj|live)\b/i;
/** "(UK)" and "(2)" tell artists of one name apart. */
const DISAMBIGUATION_PATTERN = /^([A-Z]{2,3}|\d)$/;

export function toPlainBilling(names: string[]): Billing {
  return {
    artists: names.map(name => ({name, role: null})),
    festivalName: '',
    tourName: '',
    remarks: [],
  };
}

export const EMPTY_BILLING = toPlainBilling([]);

export function joinBillings(first: Billing, second: Billing): Billing {
  if (first === EMPTY_BILLING) return second;
  if (second === EMPTY_BILLING) return first;
  return {
    artists: first.artists.concat(second.artists),
    festivalName: first.festivalName || second.festivalName,
    tourName: first.tourName || second.tourName,
    remarks: first.remarks.concat(second.remarks),
  };
}

interface NameParts {
  baseName: string;
  /** The text in parentheses after `baseName`. */
  detail: string | undefined;
  /** Set if `baseName` names a festival. */
  festivalName: string | null;
}

function splitName(name: string, evidence: NameEvidence): NameParts {
  const match = PARENTHESIS_PATTERN.exec(name);
  const [, baseName = name, detail] =
    match && !evidence.isWholeName(name) ? match : [];
  return {baseName, detail, festivalName: parseFestivalName(baseName)};
}

/** Returns a memoized parser that splits at `separators`, and elsewhere only where `evidence` shows a lineup. */
export function createBillingParser(
  separators: Separator[],
  evidence: NameEvidence,
): (text: string) => Billing {
  const splitNames = createNameSplitter(separators, evidence.isWholeName);
  const getNameParts = memoize((name: string) => splitName(name, evidence));

  function addArtist(billing: Billing, {name, role}: BilledArtist): void {
    const {baseName, detail, festivalName} = getNameParts(name);
    if (festivalName) {
      billing.festivalName ||= festivalName;
      if (detail) billing.remarks.push(name);
      return;
    }
    const artist = {name: baseName, role};
    billing.artists.push(artist);
    if (detail === undefined) return;

    const guestText = GUEST_PATTERN.exec(detail)?.[1];
    const headlinerText = HEADLINER_PATTERN.exec(detail)?.[1];
    const isRemark =
      REMARK_PATTERN.test(detail) ||
      /, *\n?[A-Z]/.test(detail) ||
      (evidence.isArtist(baseName) && !DISAMBIGUATION_PATTERN.test(detail));
    if (parseRoleName(detail)) artist.role = parseRoleName(detail);
    else if (guestText) addLineup(billing, guestText, 'support');
    else if (headlinerText) {
      artist.role = 'support';
      addLineup(billing, headlinerText, 'headliner');
    } else if (isRemark) billing.remarks.push(name);
    else artist.name = name;
  }

  function addLineup(
    billing: Billing,
    text: string,
    initialRole: LineupRole | null,
  ): void {
    const parts = splitNames(text);
    let role = initialRole;
    let offset = 0;
    parts.forEach((part, index) => {
      const partOffset = text.indexOf(part, offset);
      if (isSupportSeparator(text.slice(offset, partOffset))) role = 'support';
      offset = partOffset + part.length;
      const isListEnd = index === parts.length - 1 && (index > 0 || !!role);
      for (const name of splitByEvidence(part, evidence, isListEnd))
        addArtist(billing, {name, role});
    });
  }

  return memoize((text: string) => {
    const festivalText = parseFestivalName(text);
    if (!festivalText && !BILLING_SYNTAX_PATTERN.test(text))
      return toPlainBilling([text]);

    const {lineupText, title} = splitTitle(festivalText ?? text, evidence);
    const billing = toPlainBilling([]);
    billing.festivalName = parseFestivalName(title) ?? '';
    if (billing.festivalName === '') billing.tourName = title;
    addLineup(billing, lineupText, null);
    return billing;
  });
}
