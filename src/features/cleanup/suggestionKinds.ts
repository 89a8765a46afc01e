import type {BaseSuggestion} from '@stublight/domain/cleanup/cleanupTypes';
import type {DuplicateSuggestion} from '@stublight/domain/cleanup/findDuplicateSuggestions';
import type {NameSuggestion} from '@stublight/domain/cleanup/findNameSuggestions';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
import type {Place} from '@stublight/domain/places/placeSchemas';
import type {IconName} from '../../components/primitives/Icon';

export interface PinSuggestion extends BaseSuggestion {
  kind: 'location';
  venue: VenueSummary;
  /** Undefined for a doubtful pin without an alternative, which accepting confirms. */
  place: Place | undefined;
}

export type Suggestion = NameSuggestion | DuplicateSuggestion | PinSuggestion;

export const SUGGESTION_ICONS: Record<Suggestion['kind'], IconName> = {
  duplicate: 'content-duplicate',
  merge: 'call-merge',
  split: 'call-split',
  festival: 'tent',
  location: 'map-marker-outline',
};

/** In the order in which they are shown and accepted. A duplicate holds its lineup, so it precedes the kinds that change one. */
export const SUGGESTION_KINDS: Suggestion['kind'][] = [
  'duplicate',
  'merge',
  'split',
  'festival',
  'location',
];

export function filterByKind<Kind extends Suggestion['kind']>(
  suggestions: Suggestion[],
  kind: Kind,
): Extract<Suggestion, {kind: Kind}>[] {
  return suggestions.filter(
    (suggestion): suggestion is Extract<Suggestion, {kind: Kind}> =>
      suggestion.kind === kind,
  );
}
