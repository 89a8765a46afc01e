import type {VenueInput} from '../concerts/concertInput';
import {normalizeName, normalizeText} from '../text/normalizeText';
import {deriveId} from './recordIds';

// A record keeps its id through a rename. `namesakeKey` tells records of one name apart.

export function deriveArtistId(name: string, namesakeKey = ''): string {
  return deriveId('artists', normalizeName(name), namesakeKey);
}

export function deriveVenueId(
  {name, city = ''}: VenueInput,
  namesakeKey = '',
): string {
  return deriveId(
    'venues',
    normalizeName(name),
    normalizeText(city),
    namesakeKey,
  );
}
