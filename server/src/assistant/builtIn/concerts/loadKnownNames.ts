import {memoize, uniq} from 'es-toolkit';
import type {Queryable} from '../../../database/createPool';
import {getAreaCodes, isCountryOrState} from '../../../places/areas';
import {selectCitiesByNames, type CityMatch} from '../../../places/cityQueries';
import {toSearchKey, toVenueKey} from '../../../places/searchKeys';
import {selectVenuesByNames} from '../../../places/venueQueries';
import {dropArticle, getPhraseKey, listNgrams} from '../text/phrases';
import {getTokenText, type Sentence, type Token} from '../text/sentence';
import type {NameLists} from './loadNameLists';

/** Looks up runs of one sentence's tokens in `NameLists` and the places dataset. */
export interface KnownNames {
  findArtist(tokens: Token[]): string | undefined;
  findFestival(tokens: Token[]): string | undefined;
  findPerson(tokens: Token[]): string | undefined;
  findCity(tokens: Token[]): CityMatch | undefined;
  isArtist(tokens: Token[]): boolean;
  isVenue(tokens: Token[]): boolean;
  isVenueOrFestival(tokens: Token[]): boolean;
  /** True for a country, a state or a province. */
  isArea(tokens: Token[]): boolean;
  /** The country of the best-known place in the sentence. */
  likelyCountry: string | undefined;
}

const MAX_PLACE_WORD_COUNT = 7;
const MIN_CITY_NAME_WEIGHT = 0.5;
/** A rare alias counts only for a city this large, as "Cologne" does for Köln. */
const MIN_ALIAS_POPULATION = 300_000;
const MIN_ALIAS_LENGTH = 5;

function isCommonCityName({
  nameWeight,
  population,
  matchedKey,
}: CityMatch): boolean {
  return (
    nameWeight >= MIN_CITY_NAME_WEIGHT ||
    (population >= MIN_ALIAS_POPULATION &&
      matchedKey.length >= MIN_ALIAS_LENGTH)
  );
}

/** Other regions and counties are too often named after a city. */
function isAreaName(key: string): boolean {
  return (
    isCountryOrState(key) ||
    getAreaCodes(key).some(code => /^(..$|US|CA|AU)/.test(code))
  );
}

function fitsPlaceName(tokens: Token[]): boolean {
  return tokens.length <= MAX_PLACE_WORD_COUNT;
}

/** A venue key ignores words such as "at", which must not become the ends of a name. */
function hasStopWordEnd(tokens: Token[]): boolean {
  return [dropArticle(tokens)[0], tokens.at(-1)].some(
    token => toVenueKey(token?.text ?? '') === '',
  );
}

export async function loadKnownNames(
  database: Queryable,
  {artists, venues, people, festivals}: NameLists,
  sentence: Sentence,
): Promise<KnownNames> {
  const getText = (tokens: Token[]): string => getTokenText(sentence, tokens);
  const getCityKey = memoize(toSearchKey);
  const getVenueKey = memoize(toVenueKey);
  const phrases = listNgrams(sentence.tokens)
    .filter(fitsPlaceName)
    .map(getText);

  const cities = (
    await selectCitiesByNames(database, uniq(phrases.map(getCityKey)))
  ).filter(isCommonCityName);
  const citiesByKey = new Map(
    cities.toReversed().map(city => [city.matchedKey, city]),
  );
  const datasetVenues = await selectVenuesByNames(
    database,
    uniq(phrases.map(getVenueKey)),
  );
  const venueKeys = new Set([
    ...datasetVenues.flatMap(venue => venue.nameKeys),
    ...Array.from(venues.values(), toVenueKey),
  ]);
  const isVenue = (tokens: Token[]): boolean =>
    fitsPlaceName(tokens) &&
    venueKeys.has(getVenueKey(getText(tokens))) &&
    !hasStopWordEnd(tokens);

  return {
    findArtist: tokens => artists.get(getPhraseKey(tokens)),
    findFestival: tokens => festivals.get(getPhraseKey(tokens)),
    findPerson: tokens => people.get(getPhraseKey(tokens)),
    findCity: tokens =>
      fitsPlaceName(tokens)
        ? citiesByKey.get(getCityKey(getText(tokens)))
        : undefined,
    isArtist: tokens => artists.has(getPhraseKey(tokens)),
    isVenue,
    isVenueOrFestival: tokens =>
      isVenue(tokens) || festivals.has(getPhraseKey(tokens)),
    isArea: tokens => isAreaName(toSearchKey(getText(dropArticle(tokens)))),
    likelyCountry: (cities.find(city => city.hasVenues) ?? datasetVenues[0])
      ?.country,
  };
}
