import {uniq} from 'es-toolkit';
import countries from 'i18n-iso-countries';
import type {NameCondition} from '@stublight/domain/assistant/historyQuery';
import type {Queryable} from '../../../database/createPool';
import {
  getAreaCodes,
  getCountryCode,
  getCountryName,
} from '../../../places/areas';
import {selectCitiesByNames} from '../../../places/cityQueries';
import {toSearchKey} from '../../../places/searchKeys';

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

/** Adds the names under which the diary may store "NYC" or "the UK". */
export async function addPlaceSynonyms(
  database: Queryable,
  condition: NameCondition,
): Promise<NameCondition> {
  const {spellings, kinds} = condition;
  const key = toSearchKey(spellings[0] ?? '').replace(/^the /, '');
  const [city] = kinds.includes('city')
    ? await selectCitiesByNames(database, [key])
    : [];
  return {
    ...condition,
    spellings: uniq([
      ...spellings,
      ...(city?.hasVenues ? [city.name, city.name.replace(/ City$/, '')] : []),
      ...(kinds.includes('country') ? listCountrySynonyms(key) : []),
    ]),
  };
}
