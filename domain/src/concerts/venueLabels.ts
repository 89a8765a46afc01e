import type {Venue} from '../records/recordTypes';
import {toSearchText} from '../search/searchText';
import {toNameKey} from '../text/nameKey';
import type {ResolvedConcert} from './resolvedConcert';

interface ConcertAtVenue {
  festivalName: string | null;
  venue: Pick<Venue, 'name' | 'city'>;
}

/** A log often gives a festival's name as its venue. */
export function isVenueNamedAfterFestival({
  festivalName,
  venue,
}: ConcertAtVenue): boolean {
  return (
    festivalName !== null && toNameKey(festivalName) === toNameKey(venue.name)
  );
}

/** Returns the venue's name, or its city if the name would repeat the concert's title. */
export function formatVenueLabel(concert: ConcertAtVenue): string {
  const {name, city} = concert.venue;
  return city && isVenueNamedAfterFestival(concert) ? city : name;
}

/** Appends the city to `formatVenueLabel`, unless that contains it. */
export function formatVenueAndCity(concert: ConcertAtVenue): string {
  const label = formatVenueLabel(concert);
  const {city} = concert.venue;
  const hasCity =
    city === '' || toSearchText(label).includes(toSearchText(city));
  return hasCity ? label : `${label}, ${city}`;
}

/** For a list under the venue's name, where a festival day's headliner tells the rows apart. */
export function omitRepeatedFestivalName(
  concert: ResolvedConcert,
): ResolvedConcert {
  return isVenueNamedAfterFestival(concert)
    ? {...concert, festivalName: null}
    : concert;
}
