import {memoize, orderBy} from 'es-toolkit';
import {normalizeText} from '../text/normalizeText';

export type Counted<Item> = Item & {concertCount: number};
export type NameCount = Counted<{name: string}>;
export type CityCount = Counted<{name: string; country: string}>;

type VenueCount = Counted<{city: string; country: string}>;

/** Sums the counts of the items that share a key, and leaves out blank names. */
function sumCounts<Item extends NameCount>(
  items: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const normalizeKey = memoize(normalizeText);
  const totalsByKey = new Map<string, Item>();
  for (const item of items.filter(({name}) => name !== '')) {
    const key = normalizeKey(getKey(item));
    const total = totalsByKey.get(key);
    if (total) total.concertCount += item.concertCount;
    else totalsByKey.set(key, {...item});
  }
  return orderBy(
    [...totalsByKey.values()],
    ['concertCount', 'name'],
    ['desc', 'asc'],
  );
}

export function rankNames(nameCounts: NameCount[]): NameCount[] {
  return sumCounts(nameCounts, ({name}) => name);
}

/** A venue without a country counts toward the city of that name that has one. */
export function rankCities(venues: VenueCount[]): CityCount[] {
  const countriesByCity = new Map(
    venues
      .filter(venue => venue.country !== '')
      .map(venue => [venue.city, venue.country] as const)
      .reverse(),
  );
  return sumCounts(
    venues.map(({city, country, concertCount}) => ({
      name: city,
      country: country || (countriesByCity.get(city) ?? ''),
      concertCount,
    })),
    ({name, country}) => `${name}, ${country}`,
  );
}

export function rankCountries(venues: VenueCount[]): NameCount[] {
  return rankNames(
    venues.map(({country, concertCount}) => ({name: country, concertCount})),
  );
}
