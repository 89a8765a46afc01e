import {memoize, orderBy, sumBy} from 'es-toolkit';
import type {VenueSummary} from '../concerts/resolvedConcert';
import {groupByKey} from '../groupByKey';
import {normalizeText} from '../text/normalizeText';

export type Counted<Item> = Item & {concertCount: number};
export type NameCount = Counted<{name: string}>;
export type CityCount = Counted<{
  name: string;
  country: string;
  venueIds: string[];
}>;

export type VenueCount = Counted<
  VenueSummary & {canonicalCity?: string | null}
>;
type Group<Item> = [Item, ...Item[]];

function groupByNormalizedKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Group<Item>[] {
  const normalizeKey = memoize(normalizeText);
  return groupByKey(items, item => normalizeKey(getKey(item))) as Group<Item>[];
}

export function sumConcertCounts(items: Counted<unknown>[]): number {
  return sumBy(items, item => item.concertCount);
}

function sortByCount<Item extends NameCount>(items: Item[]): Item[] {
  return orderBy(
    items.filter(({name}) => name !== ''),
    ['concertCount', 'name'],
    ['desc', 'asc'],
  );
}

function findFirstValue(
  venues: VenueCount[],
  field: 'country' | 'region',
): string {
  return venues.find(venue => venue[field] !== '')?.[field] ?? '';
}

function splitByField(
  venues: Group<VenueCount>,
  field: 'country' | 'region',
): Group<VenueCount>[] {
  if (venues.every(venue => venue[field] === venues[0][field])) return [venues];
  const defaultValue = findFirstValue(venues, field);
  return groupByNormalizedKey(venues, venue => venue[field] || defaultValue);
}

/** Names that were located as one city or at one centre, such as "Cologne" and "Köln", form one group. */
function groupByCityName(venues: VenueCount[]): Group<VenueCount>[] {
  const centredVenues = venues.filter(
    venue => venue.locationPrecision === 'city',
  );
  const centres = groupByKey(centredVenues, ({lat, lng}) => `${lat} ${lng}`);
  const synonyms = new Map(
    centres.flatMap(group => group.map(venue => [venue.city, group[0]?.city])),
  );
  for (const {city, canonicalCity} of venues)
    if (canonicalCity) synonyms.set(city, canonicalCity);
  return groupByNormalizedKey(
    venues,
    ({city, canonicalCity}) => canonicalCity ?? synonyms.get(city) ?? city,
  );
}

/** Prefers "London" to "Camden", but keeps "Cologne" if no venue has "Köln". */
function getCityName(venues: Group<VenueCount>): string {
  return (venues.find(venue => venue.city === venue.canonicalCity) ?? venues[0])
    .city;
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

/** A venue without a region or a country takes it from the first city of that name that has one. */
export function rankCities(venues: VenueCount[]): CityCount[] {
  const groups = groupByCityName(venues)
    .flatMap(group => splitByField(group, 'country'))
    .flatMap(group => splitByField(group, 'region'));
  return sortByCount(
    groups.map(group => ({
      name: getCityName(group),
      country: findFirstValue(group, 'country'),
      venueIds: group.map(venue => venue.id),
      concertCount: sumConcertCounts(group),
    })),
  );
}

export function rankCountries(
  venues: Counted<{country: string}>[],
): NameCount[] {
  return rankNames(
    venues.map(({country, concertCount}) => ({name: country, concertCount})),
  );
}
