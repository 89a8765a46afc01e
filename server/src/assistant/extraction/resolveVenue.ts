import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import {
  toVenueInput,
  toVenueLocation,
} from '@stublight/domain/places/placeConversions';
import type {Place} from '@stublight/domain/places/placeSchemas';
import {toNameKey} from '@stublight/domain/text/nameKey';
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
import {selectVenueCandidates, toSearchTerms} from '../../places/venueQueries';
import {isNearVisitedPlace} from '../../places/visitedPlaces';
import type {ExtractionContext} from '../AssistantProvider';
import type {Reading} from '../builtIn/concerts/buildConcertFacts';
import {VENUE_NOUNS} from '../builtIn/concerts/placeMentions';

/** A part that the input does not state is empty. */
interface StatedPlace {
  name: string;
  city: string;
  area: string;
  /** True if `name` is uncertain unless the diary or the dataset has the venue. */
  isUnconfirmed: boolean;
}

/** True for "the brudenell", but not for a former name, which the user may prefer. */
function isShortFormOf(name: string, fullName: string): boolean {
  const fullWords = toVenueWords(fullName);
  return toVenueWords(name).every(word =>
    fullWords.some(fullWord => word === fullWord || isTypoOf(word, fullWord)),
  );
}

/** A short form is certain only as the first words of the name: "the Brudenell", but not "the Academy" or "Albert Hall". */
function findDiaryVenue(
  diaryVenues: VenueInput[],
  {name, city}: StatedPlace,
): Reading<VenueInput> | undefined {
  const nameKey = toVenueKey(name);
  if (nameKey === '') return undefined;
  const venues = diaryVenues.filter(
    venue => city === '' || toSearchKey(venue.city ?? '') === toSearchKey(city),
  );
  const exactMatches = venues.filter(
    venue => toNameKey(toVenueKey(venue.name)) === toNameKey(nameKey),
  );
  const [value, alternative] =
    exactMatches.length > 0
      ? exactMatches
      : venues.filter(venue => isShortFormOf(name, venue.name));
  if (value === undefined) return undefined;
  const isDistinctive =
    exactMatches.length > 0 ||
    (toVenueKey(value.name).startsWith(`${nameKey} `) &&
      !VENUE_NOUNS.has(nameKey));
  return {value, isUncertain: alternative !== undefined || !isDistinctive};
}

/** True for "Albert Hall", which the dataset puts in Manchester and which also shortens Royal Albert Hall. */
async function matchesOtherCity(
  database: Queryable,
  name: string,
  place: Place,
): Promise<boolean> {
  const venues = await selectVenueCandidates(database, {
    terms: toSearchTerms(toVenueWords(name)),
    visitedPlaces: [],
  });
  return venues
    .filter(
      ({country, city}) => country === place.country && city !== place.city,
    )
    .some(venue => isShortFormOf(name, venue.name));
}

function toDraftVenue(name: string, place: Place): VenueInput {
  return place.placeId !== null && isShortFormOf(name, place.name)
    ? toVenueInput(place)
    : {name, ...toVenueLocation(place)};
}

/** A city that only the dataset supplies is certain if the user has been near it, or lives in its timezone and no other city fits. */
async function findDatasetVenue(
  database: Queryable,
  {name, city, area, isUnconfirmed}: StatedPlace,
  {userId, timezone: deviceTimezone}: ExtractionContext,
): Promise<Reading<VenueInput>> {
  const region = getAreaCodes(toSearchKey(area)).length > 0 ? area : '';
  const context = buildLocateContext(
    await selectDiaryEvidence(database, userId, deviceTimezone),
  );
  const {place, correctedVenue} = await locateVenue(
    database,
    {name, city, region, country: ''},
    context,
  );
  if (correctedVenue)
    return {value: toDraftVenue(name, correctedVenue), isUncertain: true};
  if (place === null) return {value: {name, city}, isUncertain: isUnconfirmed};
  const isCityUncertain =
    city === '' &&
    !isNearVisitedPlace(place, context.visitedPlaces) &&
    (place.timezone !== deviceTimezone ||
      (await matchesOtherCity(database, name, place)));
  return {
    value: toDraftVenue(name, place),
    isUncertain: isCityUncertain || (isUnconfirmed && place.placeId === null),
  };
}

/** Matches the user's own venues, then the places dataset, and otherwise keeps the text. */
export async function resolveVenue(
  database: Queryable,
  statedPlace: StatedPlace,
  context: ExtractionContext,
): Promise<Reading<VenueInput> | undefined> {
  if (statedPlace.name === '' && statedPlace.city === '') return undefined;
  const {rows: diaryVenues} = await database.query<VenueInput>(
    `select name, city, region, country, lat, lng, timezone,
       location_precision as "locationPrecision", place_id as "placeId"
     from venues where user_id = $1 and merged_into_id is null`,
    [context.userId],
  );
  return (
    findDiaryVenue(diaryVenues, statedPlace) ??
    findDatasetVenue(database, statedPlace, context)
  );
}
