import {uniq} from 'es-toolkit';
import type {PoolClient} from 'pg';
import {toVenueWords} from '../searchKeys';
import type {PlaceVenue} from '../venueQueries';
import {mergeVenues} from './mergeVenues';
import {readBundledVenues} from './readBundledVenues';
import {replaceRows} from './replaceRows';
import {selectImportedVenues} from './selectImportedVenues';

function listWords({nameKeys, city}: PlaceVenue): string[] {
  return [...nameKeys.flatMap(key => key.split(' ')), ...toVenueWords(city)];
}

function toVenueRow(venue: PlaceVenue, position: number): object {
  const unspacedNames = venue.nameKeys.map(key => key.replaceAll(' ', ''));
  return {
    id: venue.placeId,
    name: venue.name,
    name_keys: venue.nameKeys,
    words: uniq([...listWords(venue), ...unspacedNames]),
    city: venue.city,
    region: venue.region,
    country: venue.country,
    country_code: venue.countryCode,
    lat: venue.lat,
    lng: venue.lng,
    timezone: venue.timezone,
    location_precision: venue.locationPrecision,
    is_bundled: venue.isBundled,
    position,
  };
}

/** Waits until no other transaction changes the places tables. */
export async function lockPlaces(client: PoolClient): Promise<void> {
  await client.query("select pg_advisory_xact_lock(hashtext('places'))");
}

/** Derives the searched tables from the bundled and the imported venues. Call `lockPlaces` first. */
export async function rebuildVenueIndex(client: PoolClient): Promise<void> {
  const venues = mergeVenues(
    await readBundledVenues(client),
    await selectImportedVenues(client),
  );
  await replaceRows(client, 'place_venues', venues.map(toVenueRow));
  await replaceRows(
    client,
    'place_words',
    uniq(venues.flatMap(listWords)).map(word => ({word})),
  );
  await client.query(
    `update cities set has_venues = true
     where not has_venues and (name, region, country_code) in (
       select city, region, country_code from place_venues where is_bundled
     )`,
  );
}
