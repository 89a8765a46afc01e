import {difference, orderBy, uniq, uniqBy} from 'es-toolkit';
import {MAX_COMPANION_COUNT, MAX_COMPANION_TOGGLE_COUNT} from '../limits';
import {normalizeText} from '../text/normalizeText';
import type {Concert} from './recordTypes';

type CompanionToggle = NonNullable<Concert['companionToggles']>[number];

function isAdded(count: number): boolean {
  return count % 2 === 1;
}

/** Returns the union, in which each name has its highest count. */
export function mergeCompanionToggles(
  toggles: CompanionToggle[],
): CompanionToggle[] {
  return uniqBy(
    orderBy(toggles, ['name', 'count'], ['asc', 'desc']),
    toggle => toggle.name,
  ).slice(0, MAX_COMPANION_TOGGLE_COUNT);
}

/** Returns `toggles` after an edit of the list from `seenNames` to `names`. */
export function toggleCompanions(
  toggles: CompanionToggle[],
  seenNames: string[],
  names: string[],
): CompanionToggle[] {
  const counts = new Map(toggles.map(({name, count}) => [name, count]));
  // A name in the list also stands for the spellings that other devices added.
  const seenKeys = new Set(seenNames.map(normalizeText));
  const seenSpellings = uniq([...seenNames, ...counts.keys()]).filter(name =>
    seenKeys.has(normalizeText(name)),
  );
  const additions = difference(names, seenNames).map(name => {
    const count = counts.get(name) ?? 0;
    return {name, count: isAdded(count) ? count : count + 1};
  });
  const removals = difference(seenSpellings, names).map(name => {
    const count = counts.get(name) ?? 1;
    return {name, count: isAdded(count) ? count + 1 : count};
  });
  return mergeCompanionToggles([...toggles, ...additions, ...removals]);
}

/** Returns the companions with the additions and removals of every device. */
export function applyCompanionToggles({
  companions,
  companionToggles,
}: Pick<Concert, 'companions' | 'companionToggles'>): string[] {
  if (companionToggles === null) return companions;
  const counts = new Map(
    companionToggles.map(({name, count}) => [name, count]),
  );
  const names = [...companions, ...counts.keys()].filter(name =>
    isAdded(counts.get(name) ?? 1),
  );
  return uniqBy(names, normalizeText).slice(0, MAX_COMPANION_COUNT);
}
