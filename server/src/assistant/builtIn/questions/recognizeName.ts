import {union, uniq} from 'es-toolkit';
import countries from 'i18n-iso-countries';
import type {
  NameCondition,
  NameKind,
} from '@stublight/domain/assistant/historyQuery';
import {toNameKey} from '@stublight/domain/text/nameKey';
import type {Queryable} from '../../../database/createPool';
import {
  getAreaCodes,
  getCountryCode,
  getCountryName,
  isAreaKey,
} from '../../../places/areas';
import {selectCitiesByNames} from '../../../places/cityQueries';
import {toSearchKey} from '../../../places/searchKeys';
import {loadBundledNames} from '../concerts/loadNameLists';

/** "Scotland" has none, since "United Kingdom" would widen the question. */
function listCountrySynonyms(key: string): string[] {
  const code = getAreaCodes(key).find(
    areaCode => areaCode === getCountryCode(areaCode),
  );
  if (code === undefined) return [];
  return [
    getCountryName(code),
    ...(countries.getName(code, 'en', {select: 'all'}) ?? []),
  ];
}

/** Confirms a well-known place or artist, and adds the names under which the diary may store "NYC" or "the UK". */
export async function recognizeName(
  database: Queryable,
  condition: NameCondition,
): Promise<NameCondition> {
  const {spellings, kinds, isGuess} = condition;
  const [name = ''] = spellings;
  const key = toSearchKey(name).replace(/^the /, '');
  const [city] = kinds.includes('city')
    ? await selectCitiesByNames(database, [key])
    : [];
  const cityNames = city?.hasVenues
    ? [city.name, city.name.replace(/ City$/, '')]
    : [];
  const countryNames = kinds.includes('country')
    ? listCountrySynonyms(key)
    : [];
  const isArea =
    kinds.includes('region') && cityNames.length === 0 && isAreaKey(key);
  const areaKind: NameKind = countryNames.length > 0 ? 'country' : 'region';
  const isArtist = (await loadBundledNames('artists.txt')).has(toNameKey(name));
  // The diary does not record "the Midlands", so its absence proves nothing.
  const isUnknownPlace = kinds[0] === 'city' && !city && !isArea;
  return {
    ...condition,
    spellings: uniq([...spellings, ...cityNames, ...countryNames]),
    kinds: isArea && kinds[0] === 'city' ? union([areaKind], kinds) : kinds,
    isGuess:
      (isGuess || isUnknownPlace) &&
      !(isArtist || isArea || cityNames.length > 0),
  };
}
