import {groupBy, memoize, orderBy, sumBy} from 'es-toolkit';
import {normalizeText} from '../text/normalizeText';

export type Counted<Item> = Item & {concertCount: number};
export type NameCount = Counted<{name: string}>;
export type CityCount = Counted<{
  name: string;
  country: string;
  venueIds: string[];
}>;

type VenueCount = Counted<{id: string; city: string; country: string}>;
type Group<Item> = [Item, ...Item[]];

function groupByNormalizedKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Group<Item>[] {
  // The prefix keeps a name such as "constructor" clear of Object.prototype.
  const normalizeKey = memoize((key: string) => `key:${normalizeText(key)}`);
  return Object.values(
    groupBy(items, item => normalizeKey(getKey(item))),
  ) as Group<Item>[];
}

function sumConcertCounts(items: Counted<unknown>[]): number {
  return sumBy(items, item => item.concertCount);
}

function sortByCount<Item extends NameCount>(items: Item[]): Item[] {
  return orderBy(
    items.filter(({name}) => name !== ''),
    ['concertCount', 'name'],
    ['desc', 'asc'],
  );
}

/** Sums the counts of names that differ only in case or accents. */
export function rankNames(nameCounts: NameCount[]): NameCount[] {
  const groups = groupByNormalizedKey(nameCounts, ({name}) => name);
  return sortByCount(
    groups.map(group => ({
      name: group[0].name,
      concertCount: sumConcertCounts(group),
    })),
  );
}

/** A venue without a country counts toward a city of that name that has one. */
export function rankCities(venues: VenueCount[]): CityCount[] {
  const cities = groupByNormalizedKey(venues, venue => venue.city).flatMap(
    sameNameVenues => {
      const defaultCountry =
        sameNameVenues.find(venue => venue.country !== '')?.country ?? '';
      return groupByNormalizedKey(
        sameNameVenues,
        venue => venue.country || defaultCountry,
      ).map(group => ({
        name: group[0].city,
        country: group[0].country || defaultCountry,
        venueIds: group.map(venue => venue.id),
        concertCount: sumConcertCounts(group),
      }));
    },
  );
  return sortByCount(cities);
}

export function rankCountries(venues: VenueCount[]): NameCount[] {
  return rankNames(
    venues.map(({country, concertCount}) => ({name: country, concertCount})),
  );
}
