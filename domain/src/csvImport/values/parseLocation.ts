import {compact} from 'es-toolkit';
import {normalizeText} from '../../text/normalizeText';

export interface Location {
  city: string;
  region: string;
  country: string;
}

// The states and provinces of the United States, Canada and Australia.
const REGIONS = new Set([
  ...'al ak az ar ca co ct de dc fl ga hi id il in ia ks ky la me md ma mi mn ms mo mt ne nv nh nj nm ny nc nd oh ok or pa ri sc sd tn tx ut vt va wa wv wi wy'.split(
    ' ',
  ),
  ...'ab bc mb nb ns nt on pe qc sk yt act nsw qld sa tas vic'.split(' '),
  ...'alabama,alaska,arizona,arkansas,california,colorado,connecticut,delaware,district of columbia,florida,georgia,hawaii,idaho,illinois,indiana,iowa,kansas'.split(
    ',',
  ),
  ...'kentucky,louisiana,maine,maryland,massachusetts,michigan,minnesota,mississippi,missouri,montana,nebraska,nevada,new hampshire,new jersey,new mexico,new york'.split(
    ',',
  ),
  ...'north carolina,north dakota,ohio,oklahoma,oregon,pennsylvania,rhode island,south carolina,south dakota,tennessee,texas,utah,vermont,virginia,washington,west virginia,wisconsin,wyoming'.split(
    ',',
  ),
  ...'alberta,british columbia,manitoba,new brunswick,newfoundland,nova scotia,ontario,prince edward island,quebec,saskatchewan'.split(
    ',',
  ),
  ...'new south wales,queensland,south australia,tasmania,victoria,western australia'.split(
    ',',
  ),
]);

const COMMON_COUNTRIES = new Set([
  ...'uk,united kingdom,england,scotland,wales,ireland,usa,united states,canada,mexico,brazil,argentina,australia,new zealand,japan'.split(
    ',',
  ),
  ...'germany,deutschland,france,spain,espana,italy,portugal,netherlands,belgium,switzerland,austria,denmark,norway,sweden,finland,poland'.split(
    ',',
  ),
]);

export function isCommonCountry(text: string): boolean {
  return COMMON_COUNTRIES.has(normalizeText(text));
}

export function isRegion(text: string): boolean {
  return REGIONS.has(normalizeText(text).replaceAll('.', ''));
}

export function toPlainLocation(city: string): Location {
  return {city, region: '', country: ''};
}

/** Splits "Portland, ME", "Portland ME", "Lyon, France" or "Orlando, Florida, United States". A street or venue in front is dropped. */
export function parseLocation(text: string): Location {
  const parts = compact(
    text
      .replace(/ \d{5}(-\d{4})?\b/, '')
      .replace(/^([^,]+) ([A-Z]{2,3})$/, (match, city: string, code: string) =>
        isRegion(code) ? `${city},${code}` : match,
      )
      .split(',')
      .map(part => part.trim()),
  );
  const country =
    parts.length > 1 && !isRegion(parts.at(-1) ?? '') ? parts.pop() : '';
  const hasStreetOnly = /\d/.test(parts.at(-2) ?? '');
  const region = parts.length > 1 && !hasStreetOnly ? parts.pop() : '';
  return {
    city: parts.at(-1) ?? '',
    region: region ?? '',
    country: country ?? '',
  };
}
