import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import {
  toVenueInput,
  toVenueLocation,
} from '@stublight/domain/places/placeConversions';
import type {Place} from '@stublight/domain/places/placeSchemas';
import type {Queryable} from '../../database/createPool';
import {getAreaCodes} from '../../places/areas';
import {
  buildLocateContext,
  selectDiaryEvidence,
} from '../../places/locate/locateContext';
import {locateVenue} from '../../places/locate/locateVenue';
import {
  isTypoOf,
  toSearchKey,
  toVenueKey,
  toVenueWords,
} from '../../places/searchKeys';
import {selectDiaryVenues} from '../diaryNames';

/** A part that the input does not state is empty. */
interface StatedPlace {
  name: string;
  city: string;
  area: string;
}

async function findDiaryVenue(
  database: Queryable,
  userId: string,
  {name, city}: StatedPlace,
): Promise<VenueInput | undefined> {
  const nameKey = toVenueKey(name);
  const matches = (await selectDiaryVenues(database, userId)).filter(
    venue =>
      nameKey !== '' &&
      toVenueKey(venue.name) === nameKey &&
      (city === '' || toSearchKey(venue.city ?? '') === toSearchKey(city)),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

async function locatePlace(
  database: Queryable,
  userId: string,
  {name, city, area}: StatedPlace,
  deviceTimezone?: string,
): Promise<Place | null> {
  const region = getAreaCodes(toSearchKey(area)).length > 0 ? area : '';
  const {place} = await locateVenue(
    database,
    {name, city, region, country: ''},
    buildLocateContext(
      await selectDiaryEvidence(database, userId, deviceTimezone),
    ),
  );
  return place;
}

/** True for "the brudenell", but not for a former name, which the user may prefer. */
function isShortFormOf(name: string, fullName: string): boolean {
  const fullWords = toVenueWords(fullName);
  return toVenueWords(name).every(word =>
    fullWords.some(fullWord => word === fullWord || isTypoOf(word, fullWord)),
  );
}

/** Matches the user's own venues, then the places dataset, and otherwise keeps the text. */
export async function resolveVenue(
  database: Queryable,
  userId: string,
  statedPlace: StatedPlace,
  deviceTimezone?: string,
): Promise<VenueInput | undefined> {
  const {name, city} = statedPlace;
  if (name === '' && city === '') return undefined;
  const diaryVenue = await findDiaryVenue(database, userId, statedPlace);
  if (diaryVenue) return diaryVenue;
  const place = await locatePlace(
    database,
    userId,
    statedPlace,
    deviceTimezone,
  );
  if (place === null) return {name, city};
  const usesPlaceName =
    place.placeId !== null && isShortFormOf(name, place.name);
  return usesPlaceName
    ? toVenueInput(place)
    : {name, ...toVenueLocation(place)};
}
