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

interface UnlocatedVenue {
  venue: MapVenue;
  /** The best suggestion. */
  place?: Place;
}

type SuggestedVenue = Required<UnlocatedVenue>;

export interface UnlocatedVenues {
  /** Those with a suggestion first. Undefined while loading. */
  items?: UnlocatedVenue[];
  locateRun: LocateRun;
  confirmPlaces: (items: SuggestedVenue[]) => void;
  dismissPlace: (venueId: string) => void;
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

  const placesByVenueId = new Map(
    suggestions?.map(({venue, places}) => [venue.id, places[0]]),
  );
  const items = data?.venues
    .filter(venue => venue.locationPrecision === 'none')
    .map(venue => ({venue, place: placesByVenueId.get(venue.id)}));
  return {
    items: suggestions && items && sortBy(items, [({place}) => !place]),
    locateRun,
    confirmPlaces,
    dismissPlace,
  };
}
