import {once} from 'es-toolkit';
import englishNames from 'i18n-iso-countries/langs/en.json';
import {toNameKey} from '../text/nameKey';

/** Common names that the ISO list lacks, by country code. */
export const COUNTRY_ALIASES: Record<string, string[]> = {
  DE: ['GER'],
  GB: ['Britain'],
  IE: ['Eire', 'Republic of Ireland', 'ROI'],
  KR: ['Korea'],
  NL: ['Holland'],
  US: ['America'],
};

const BRITISH_NATIONS = ['England', 'Northern Ireland', 'Scotland', 'Wales'];

const getCodesByNameKey = once(
  () =>
    new Map(
      [englishNames.countries, COUNTRY_ALIASES, {GB: BRITISH_NATIONS}]
        .flatMap(namesByCode => Object.entries(namesByCode))
        .flatMap(([code, names]) =>
          [code, names].flat().map(name => [toNameKey(name), code]),
        ),
    ),
);

/** Tells "UK" from "Australia". A name that is neither English nor an ISO code is no evidence. */
export function areDifferentCountries(first: string, second: string): boolean {
  if (first === second || first === '' || second === '') return false;
  const [firstCode, secondCode] = [first, second].map(name =>
    getCodesByNameKey().get(toNameKey(name)),
  );
  return Boolean(firstCode && secondCode) && firstCode !== secondCode;
}
