import {compact} from 'es-toolkit';
import type {VenueInput} from '@stublight/domain/concerts/concertInput';

/** Returns "Leeds, United Kingdom", or as much of it as is known. */
export function formatVenueLocation({
  city,
  region,
  country,
}: Omit<VenueInput, 'name'>): string {
  return compact([city, country || region]).join(', ');
}
