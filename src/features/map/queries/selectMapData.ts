import type {Database} from '@nozbe/watermelondb';
import {orderBy} from 'es-toolkit';
import type {Coordinates} from '@stublight/domain/places/coordinates';
import type {ConcertStatus} from '@stublight/domain/records/recordTypes';
import {
  rankCities,
  rankCountries,
  type CityCount,
  type Counted,
  type VenueCount,
} from '@stublight/domain/stats/rankings';
import {selectTopVenues} from '../../../database/queries/rankingQueries';

export type MapVenue = VenueCount;

/** The venues that share one point, the most visited first. */
export type MapPin = Counted<Coordinates & {venues: [MapVenue, ...MapVenue[]]}>;

export interface MapData {
  /** Located or not, the most visited first. */
  venues: MapVenue[];
  /** Those of the most visited city first, and in a city the most visited first. */
  pins: MapPin[];
  cityCount: number;
  countryCount: number;
  unlocatedVenueCount: number;
}

export type MapFilter = 'all' | 'attended' | 'upcoming';

export const MAP_FILTER_STATUSES: Record<MapFilter, ConcertStatus[]> = {
  all: ['attended', 'upcoming'],
  attended: ['attended'],
  upcoming: ['upcoming'],
};

function groupIntoPins(venues: MapVenue[], cities: CityCount[]): MapPin[] {
  const pinsByPoint = new Map<string, MapPin>();
  for (const venue of venues) {
    const {lat, lng, concertCount} = venue;
    if (lat === null || lng === null) continue;
    const point = `${lat} ${lng}`;
    const pin = pinsByPoint.get(point);
    if (pin) {
      pin.venues.push(venue);
      pin.concertCount += concertCount;
    } else {
      pinsByPoint.set(point, {lat, lng, concertCount, venues: [venue]});
    }
  }
  const cityCounts = new Map(
    cities.flatMap(city => city.venueIds.map(id => [id, city.concertCount])),
  );
  return orderBy(
    [...pinsByPoint.values()],
    [
      pin => cityCounts.get(pin.venues[0].id) ?? pin.concertCount,
      'concertCount',
    ],
    ['desc', 'desc'],
  );
}

export async function selectMapData(
  database: Database,
  filter: MapFilter,
  nowMs: number,
): Promise<MapData> {
  const venues = await selectTopVenues(
    database,
    {statuses: MAP_FILTER_STATUSES[filter]},
    nowMs,
  );
  const cities = rankCities(venues);
  return {
    venues,
    pins: groupIntoPins(venues, cities),
    cityCount: cities.length,
    countryCount: rankCountries(venues).length,
    unlocatedVenueCount: venues.filter(venue => venue.lat === null).length,
  };
}
