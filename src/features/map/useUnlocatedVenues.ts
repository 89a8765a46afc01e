import {sortBy} from 'es-toolkit';
import {useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '@stublight/domain/places/placeSchemas';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {
  undoChanges,
  writeUndoableChanges,
} from '../../database/mutations/undoableChanges';
import {
  useDatabaseQuery,
  useTimeDependentQuery,
} from '../../database/useDatabaseQuery';
import {usePlatform} from '../../platform/PlatformContext';
import {planLocationConfirmation} from './confirmLocations';
import {dismissSuggestion} from './locateCache';
import {
  selectLocationSuggestions,
  type LocationSuggestion,
} from './queries/selectLocationSuggestions';
import {selectMapData, type MapVenue} from './queries/selectMapData';
import {useLocateRun, type LocateRun} from './useLocateRun';

/** The list's sections, in order. Only the `likely` suggestions are confirmed in bulk. */
const SECTIONS = ['likely', 'guesses', 'unknown'] as const;

export interface UnlocatedVenue {
  venue: MapVenue;
  section: (typeof SECTIONS)[number];
  /** The best suggestion. */
  place?: Place;
}

interface SuggestedVenue {
  venue: MapVenue;
  place: Place;
}

export interface UnlocatedVenues {
  /** Sorted by section. Undefined while loading. */
  items?: UnlocatedVenue[];
  locateRun: LocateRun;
  confirmPlaces: (items: SuggestedVenue[]) => void;
  dismissPlace: (venueId: string) => void;
}

function toUnlocatedVenue(
  venue: MapVenue,
  suggestion: LocationSuggestion | undefined,
): UnlocatedVenue {
  if (suggestion === undefined) return {venue, section: 'unknown'};
  const section = suggestion.isConfident ? 'likely' : 'guesses';
  return {venue, section, place: suggestion.places[0]};
}

export function useUnlocatedVenues(): UnlocatedVenues {
  const {t} = useTranslation(['places', 'common']);
  const {haptics} = usePlatform();
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();
  // Suggestions are not records, so only `cacheVersion` reruns the query after they change.
  const [cacheVersion, incrementCacheVersion] = useReducer(
    (version: number) => version + 1,
    0,
  );
  const locateRun = useLocateRun(incrementCacheVersion);
  const suggestions = useDatabaseQuery<[number], LocationSuggestion[]>(
    selectLocationSuggestions,
    cacheVersion,
  );
  const data = useTimeDependentQuery(selectMapData, 'all');

  function confirmPlaces(items: SuggestedVenue[]): void {
    runMutation(async (database, nowMs) => {
      const appliedChanges = await writeUndoableChanges(database, nowMs, () =>
        items.map(({venue, place}) => planLocationConfirmation(venue, place)),
      );
      haptics.playSuccess();
      showToast({
        message: t('unlocated.confirmed', {count: items.length}),
        action: {
          label: t('common:undo'),
          onPress: () =>
            runMutation((_database, undoneAt) =>
              undoChanges(database, appliedChanges, undoneAt),
            ),
        },
      });
    });
  }

  async function dismissPlace(venueId: string): Promise<void> {
    await runMutation(database => dismissSuggestion(database, venueId));
    incrementCacheVersion();
  }

  const suggestionsByVenueId = new Map(
    suggestions?.map(suggestion => [suggestion.venue.id, suggestion]),
  );
  const items = data?.venues
    .filter(venue => venue.locationPrecision === 'none')
    .map(venue => toUnlocatedVenue(venue, suggestionsByVenueId.get(venue.id)));
  return {
    items:
      suggestions &&
      items &&
      sortBy(items, [({section}) => SECTIONS.indexOf(section)]),
    locateRun,
    confirmPlaces,
    dismissPlace,
  };
}
