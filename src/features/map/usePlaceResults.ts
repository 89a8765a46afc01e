import {skipToken} from '@reduxjs/toolkit/query/react';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {
  MIN_PLACE_SEARCH_LENGTH,
  type Place,
  type PlaceSearchQuery,
} from '@stublight/domain/places/placeSchemas';
import {removeUnstorableCharacters} from '@stublight/domain/text/storableText';
import {useDebouncedValue} from '../../components/useDebouncedValue';
import {useIsOnline} from '../../store/hooks';
import {placesApi} from './placesApi';

const DEBOUNCE_MS = 200;

interface PlaceResults {
  status: 'idle' | 'offline' | 'loading' | 'error' | 'success';
  /** While loading, the previous search's places. */
  places: Place[];
  error?: unknown;
  retry: () => void;
}

export function usePlaceResults(
  typedText: string,
  kind: PlaceSearchQuery['kind'],
): PlaceResults {
  const isOnline = useIsOnline();
  const text = removeUnstorableCharacters(
    typedText.trim().slice(0, MAX_NAME_LENGTH),
  );
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  const canSearch = isOnline && debouncedText.length >= MIN_PLACE_SEARCH_LENGTH;
  const {
    data,
    error,
    isFetching,
    refetch: retry,
  } = placesApi.useSearchPlacesQuery(
    canSearch ? {text: debouncedText, kind} : skipToken,
  );

  if (text.length < MIN_PLACE_SEARCH_LENGTH)
    return {status: 'idle', places: [], retry};
  if (!isOnline) return {status: 'offline', places: [], retry};
  const places = canSearch ? (data?.places ?? []) : [];
  if (isFetching || text !== debouncedText)
    return {status: 'loading', places, retry};
  if (error) return {status: 'error', places: [], error, retry};
  return {status: 'success', places, retry};
}
