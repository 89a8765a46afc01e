import type {Database} from '@nozbe/watermelondb';
import {uniq} from 'es-toolkit';
import sql, {join} from 'sql-template-tag';
import type {
  NameCondition,
  NameKind,
} from '@stublight/domain/assistant/historyQuery';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {LineupRole} from '@stublight/domain/records/recordTypes';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {findInexactMatches, listKeyFragments} from './findInexactMatches';
import {NAME_SOURCES, type NameCandidate} from './nameSources';
import {isLocationKind} from './unlocatedConcerts';

export interface ResolvedName {
  kind: NameKind;
  /** As the diary spells it, or as typed if the diary lacks it. */
  name: string;
  /** The question shortens or misspells an artist's name, so it can mean another artist. */
  isInexactArtist: boolean;
  /** Set only for an artist. */
  role: LineupRole | null;
  filter: ConcertFilter;
}

/** A concert must match one of `names`, or none of them if `isExcluded`. */
export interface NameGroup {
  names: [ResolvedName, ...ResolvedName[]];
  isExcluded: boolean;
}

interface KindMatches {
  kind: NameKind;
  matches: NameCandidate[];
}

/** True for one name without a role, an alternative or a negation. */
export function isPlainName({names, isExcluded}: NameGroup): boolean {
  return !isExcluded && names.length === 1 && names[0].role === null;
}

function selectCandidates(
  database: Database,
  kind: NameKind,
  spellings: string[],
): Promise<NameCandidate[]> {
  const fragments = uniq(spellings.flatMap(listKeyFragments));
  return NAME_SOURCES[kind].selectCandidates(database, keySql =>
    join(
      fragments.map(fragment => sql`instr(${keySql}, ${fragment}) > 0`),
      ' or ',
    ),
  );
}

/** Prefers a full name of any kind to a typo or a short form. */
async function findMatches(
  database: Database,
  {spellings, kinds}: NameCondition,
): Promise<KindMatches | undefined> {
  const [text = ''] = spellings;
  const keys = spellings.map(toNameKey);
  let inexact: KindMatches | undefined;
  for (const kind of kinds) {
    const candidates = await selectCandidates(database, kind, spellings);
    const exactMatches = candidates.filter(({name}) =>
      keys.includes(toNameKey(name)),
    );
    if (exactMatches.length > 0) return {kind, matches: exactMatches};
    // "In Paris" must not match the venue "Café de Paris".
    if (isLocationKind(kinds[0]) && !isLocationKind(kind)) continue;
    const matches = findInexactMatches(kind, text, candidates);
    if (matches.length > 0) inexact ??= {kind, matches};
  }
  return inexact;
}

/** Returns null for a guess that the diary lacks. Any other unknown name matches no concert. */
async function resolveName(
  database: Database,
  condition: NameCondition,
): Promise<ResolvedName | null> {
  const [text = ''] = condition.spellings;
  const found = await findMatches(database, condition);
  if (found === undefined && condition.isGuess) return null;
  const {kind = condition.kinds[0] ?? 'artist', matches = []} = found ?? {};
  const [name = text, otherName] = uniq(matches.map(match => match.name));
  const values = uniq(matches.map(match => match.value));
  return {
    kind,
    name: otherName === undefined ? name : text,
    isInexactArtist: kind === 'artist' && toNameKey(text) !== toNameKey(name),
    role: kind === 'artist' ? condition.role : null,
    filter: found
      ? await NAME_SOURCES[kind].buildFilter(values, database)
      : {ids: []},
  };
}

/** Returns null if some words of the question turn out to be no name. */
export async function resolveNames(
  database: Database,
  conditions: NameCondition[],
): Promise<NameGroup[] | null> {
  const groups: NameGroup[] = [];
  for (const condition of conditions) {
    const name = await resolveName(database, condition);
    if (name === null) return null;
    const previous = groups.at(-1);
    if (previous && condition.isAlternative) previous.names.push(name);
    else groups.push({names: [name], isExcluded: condition.isExcluded});
  }
  return groups;
}
