import {deriveId} from '../records/recordIds';
import {normalizeName, normalizeText} from '../text/normalizeText';
import type {VenueInput} from './concertInput';

// A record keeps its id through a rename. `discriminator` tells records of one name apart.

export function deriveArtistId(name: string, discriminator = ''): string {
  return deriveId('artists', normalizeName(name), discriminator);
}

export function deriveVenueId(
  {name, city = ''}: VenueInput,
  discriminator = '',
): string {
  return deriveId(
    'venues',
    normalizeName(name),
    normalizeText(city),
    discriminator,
  );
}
