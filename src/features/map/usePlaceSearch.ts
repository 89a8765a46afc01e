import {useTranslation} from 'react-i18next';
import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import {toVenueInput} from '@stublight/domain/places/placeConversions';
import {usePlaceResults} from './usePlaceResults';

/** `notice` is user text for an offline or failed search. */
export function usePlaceSearch(text: string): {
  venues: VenueInput[];
  notice?: string;
} {
  const {t} = useTranslation('places');
  const {status, places} = usePlaceResults(text, 'venue');
  const hasNotice = status === 'offline' || status === 'error';
  return {
    venues: places.map(toVenueInput),
    notice: hasNotice ? t(`venueSearch.${status}`) : undefined,
  };
}
