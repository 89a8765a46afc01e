import {compact, uniq} from 'es-toolkit';
import type {VenueLocation} from '@stublight/domain/places/placeConversions';

/** Includes the region, which tells homonyms apart: "Portland, Maine, United States". */
export function formatFullLocation({
  city,
  region,
  country,
}: Partial<VenueLocation>): string {
  return uniq(compact([city, region, country])).join(', ');
}
