// PLACEHOLDER
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';

/** `notice` is user text for an offline or failed search. */
export function useCatalogArtistSearch(_text: string): {
  artists: ArtistInput[];
  notice?: string;
} {
  return {artists: []};
}
