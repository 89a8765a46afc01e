// PLACEHOLDER
import type {VenueInput} from '@stublight/domain/concerts/concertInput';

/** `notice` is user text for an offline or failed search. */
export function usePlaceSearch(_text: string): {
  venues: VenueInput[];
  notice?: string;
} {
  return {venues: []};
}
