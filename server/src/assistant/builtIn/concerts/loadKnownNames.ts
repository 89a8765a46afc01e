import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {memoize, uniq} from 'es-toolkit';
import {toNameKey} from '@stublight/domain/text/nameKey';
import type {Queryable} from '../../../database/createPool';
import {DATA_DIRECTORY} from '../../../paths';
import {getAreaCodes, getCountryCode} from '../../../places/areas';
import {selectCitiesByNames, type CityMatch} from '../../../places/cityQueries';
import {toSearchKey, toVenueKey} from '../../../places/searchKeys';
import {selectVenuesByNames} from '../../../places/venueQueries';
import {
  selectDiaryArtistNames,
  selectDiaryCompanionNames,
  selectDiaryVenues,
} from '../../diaryNames';
import {dropArticle, getPhraseKey, listNgrams} from '../text/phrases';
import {getTokenText, type Sentence, type Token} from '../text/sentence';
import type {KnownNames} from './KnownNames';

const MAX_PLACE_WORD_COUNT = 7;
const MIN_CITY_NAME_WEIGHT = 0.5;
/** A rare alias counts only for a city this large, as "Cologne" does for Köln. */
const MIN_ALIAS_POPULATION = 300_000;
const MIN_ALIAS_LENGTH = 5;

function indexByNameKey(names: string[]): Map<string, string> {
  return new Map(names.map(name => [toNameKey(name), name]));
}

export const loadBundledNames = memoize(async (fileName: string) => {
  const text = await readFile(
    path.join(DATA_DIRECTORY, 'assistant', fileName),
    'utf8',
  );
  return indexByNameKey(text.trim().split(/\r?\n/));
});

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
  userId: string,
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
  const diaryVenues = await selectDiaryVenues(database, userId);
  const venueKeys = new Set([
    ...datasetVenues.flatMap(venue => venue.nameKeys),
    ...diaryVenues.map(venue => toVenueKey(venue.name)),
  ]);

  const createLookup =
    (...indexes: Map<string, string>[]) =>
    (tokens: Token[]): string | undefined => {
      const key = getPhraseKey(tokens);
      return indexes.find(index => index.has(key))?.get(key);
    };

  return {
    findArtist: createLookup(
      indexByNameKey(await selectDiaryArtistNames(database, userId)),
      await loadBundledNames('artists.txt'),
    ),
    findPerson: createLookup(
      indexByNameKey(await selectDiaryCompanionNames(database, userId)),
      await loadBundledNames('givenNames.txt'),
    ),
    findFestival: createLookup(await loadBundledNames('festivals.txt')),
    findCity: tokens =>
      fitsPlaceName(tokens)
        ? citiesByKey.get(getCityKey(getText(tokens)))
        : undefined,
    isVenue: tokens =>
      fitsPlaceName(tokens) &&
      venueKeys.has(getVenueKey(getText(tokens))) &&
      !hasStopWordEnd(tokens),
    isArea: tokens =>
      getAreaCodes(toSearchKey(getText(dropArticle(tokens)))).some(
        code =>
          code === getCountryCode(code) ||
          ['US', 'CA', 'AU'].includes(getCountryCode(code)),
      ),
    likelyCountry: (cities.find(city => city.hasVenues) ?? datasetVenues[0])
      ?.country,
  };
}
