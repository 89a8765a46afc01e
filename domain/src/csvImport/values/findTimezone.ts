import {compact, uniq} from 'es-toolkit';
import type {VenueInput} from '../../concerts/concertInput';
import {normalizeText} from '../../text/normalizeText';

// The countries, regions and cities whose concerts are nearly all in one zone,
// without the codes that have two meanings, such as CA, DE, NL and WA.
const PLACE_NAMES_BY_TIMEZONE = {
  'America/New_York':
    'ct,dc,fl,ga,ma,md,me,mi,nc,nh,nj,ny,oh,pa,ri,sc,va,vt,wv,on,qc,connecticut,delaware,florida,maine,maryland,massachusetts,michigan,new hampshire,new jersey,new york,north carolina,ohio,pennsylvania,rhode island,south carolina,vermont,virginia,west virginia,ontario,quebec,atlanta,boston,brooklyn,detroit,miami,montreal,nyc,philadelphia,toronto',
  'America/Chicago':
    'al,ia,il,ks,la,mn,mo,ms,ok,tx,wi,mb,alabama,arkansas,illinois,iowa,kansas,louisiana,minnesota,mississippi,missouri,oklahoma,texas,wisconsin,manitoba,austin,chicago,dallas,houston,minneapolis,nashville,new orleans',
  'America/Denver':
    'nm,ut,wy,ab,colorado,montana,new mexico,utah,wyoming,alberta,denver',
  'America/Phoenix': 'az,arizona,phoenix',
  'America/Los_Angeles':
    'nv,or,bc,california,nevada,oregon,british columbia,las vegas,los angeles,oakland,san diego,san francisco,seattle,vancouver',
  'Europe/London':
    'gb,uk,ie,pt,united kingdom,england,scotland,wales,ireland,portugal,dublin,glasgow,leeds,lisbon,london',
  'Europe/Berlin':
    'at,be,ch,cz,dk,es,fr,hu,it,no,pl,se,austria,belgium,denmark,deutschland,france,germany,hungary,italy,netherlands,norway,poland,spain,sweden,switzerland,amsterdam,barcelona,berlin,brussels,copenhagen,hamburg,madrid,oslo,paris,prague,stockholm,vienna,zurich',
  'Europe/Helsinki': 'fi,gr,finland,greece,helsinki',
  'Asia/Tokyo': 'jp,kr,japan,south korea,osaka,seoul,tokyo',
  'Australia/Sydney': 'act,nsw,vic,new south wales,melbourne,sydney',
  'Australia/Brisbane': 'qld,queensland,brisbane',
  'Pacific/Auckland': 'nz,new zealand,auckland',
};

const TIMEZONES_BY_PLACE_NAME = new Map(
  Object.entries(PLACE_NAMES_BY_TIMEZONE).flatMap(([timezone, names]) =>
    names.split(',').map(name => [name, timezone] as const),
  ),
);

/** Returns a zone with the venue's UTC offsets, without the server. Null if its place names give none, or disagree. */
export function findTimezone({
  timezone,
  city,
  region,
  country,
}: VenueInput): string | null {
  if (timezone) return timezone;
  const timezones = compact([city, region, country]).map(name =>
    TIMEZONES_BY_PLACE_NAME.get(normalizeText(name)),
  );
  const [onlyTimezone = null, otherTimezone] = uniq(compact(timezones));
  return otherTimezone ? null : onlyTimezone;
}
