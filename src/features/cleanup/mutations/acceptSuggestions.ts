import type {Database} from '@nozbe/watermelondb';
import type {FestivalSuggestion} from '@stublight/domain/cleanup/cleanupTypes';
import {toPlainBilling} from '@stublight/domain/csvImport/names/parseBilling';
import {
  planUserEdit,
  type RecordChange,
} from '../../../database/mutations/recordChanges';
import {
  undoChanges,
  writeUndoableChanges,
  type AppliedChange,
} from '../../../database/mutations/undoableChanges';
import {
  planLocationConfirmation,
  planPinConfirmation,
} from '../../map/confirmLocations';
import {
  filterByKind,
  SUGGESTION_KINDS,
  type Suggestion,
} from '../suggestionKinds';
import {planArtistReplacements} from './planArtistReplacements';
import {planConcertMerges} from './planConcertMerges';
import {planSpellingMerges} from './planSpellingMerges';

/** The latest first. */
export type AppliedWrites = AppliedChange[][];

async function planFestivals(
  database: Database,
  suggestions: FestivalSuggestion[],
  nowMs: number,
): Promise<RecordChange[]> {
  const billings = suggestions
    .filter(({subject}) => subject === 'artists')
    .flatMap(({sources, festivalName}) =>
      sources.map(
        ({id}) => [id, {...toPlainBilling([]), festivalName}] as const,
      ),
    );
  const venueEdits = suggestions
    .filter(({subject}) => subject === 'venues')
    .flatMap(({days, festivalName}) =>
      days.map(({id}) => planUserEdit('concerts', id, {festivalName})),
    );
  return [
    ...venueEdits,
    ...(await planArtistReplacements(database, new Map(billings), nowMs)),
  ];
}

async function planSuggestions(
  database: Database,
  kind: Suggestion['kind'],
  suggestions: Suggestion[],
  nowMs: number,
): Promise<RecordChange[]> {
  switch (kind) {
    case 'merge':
      return planSpellingMerges(
        database,
        filterByKind(suggestions, kind),
        nowMs,
      );
    case 'split': {
      const billings = filterByKind(suggestions, kind).map(
        ({source, billing}) => [source.id, billing] as const,
      );
      return planArtistReplacements(database, new Map(billings), nowMs);
    }
    case 'festival':
      return planFestivals(database, filterByKind(suggestions, kind), nowMs);
    case 'duplicate':
      return planConcertMerges(
        database,
        filterByKind(suggestions, kind),
        nowMs,
      );
    case 'location':
      return filterByKind(suggestions, kind).map(({venue, place}) =>
        place
          ? planLocationConfirmation(venue, place)
          : planPinConfirmation(venue),
      );
  }
}

export async function undoWrites(
  database: Database,
  writes: AppliedWrites,
  nowMs: number,
): Promise<void> {
  for (const changes of writes) await undoChanges(database, changes, nowMs);
}

/** Writes one kind after another, since each plans on what the previous left. A failure undoes them all. */
export async function acceptSuggestions(
  database: Database,
  suggestions: Suggestion[],
  nowMs: number,
): Promise<AppliedWrites> {
  const writes: AppliedWrites = [];
  try {
    for (const kind of SUGGESTION_KINDS) {
      if (filterByKind(suggestions, kind).length === 0) continue;
      writes.unshift(
        await writeUndoableChanges(database, nowMs, () =>
          planSuggestions(database, kind, suggestions, nowMs),
        ),
      );
    }
  } catch (error) {
    await undoWrites(database, writes, nowMs);
    throw error;
  }
  return writes;
}
