import {compact} from 'es-toolkit';
import {parseFestivalName} from '../../../concerts/festivalNames';
import {WELL_KNOWN_NAMES} from '../../names/wellKnownNames';
import {hasVenueWord} from '../../values/hasVenueWord';
import {isRegion} from '../../values/parseLocation';

/** What a line of a list says besides its date. Any part can be blank. */
export interface ListEntry {
  artist: string;
  venue: string;
  location: string;
  notes: string;
  /** True if only their order tells the artist from the venue. */
  isPositional: boolean;
}

const PART_SEPARATOR_PATTERN = /\t|\s(?:-{1,2}|[–·•]|\/\/)(?=\s)|[—|]|\s{3,}/;
const PART_EDGE_PATTERN = /^[\s,:;&–-]+|[\s,:;&–-]+$/g;
/** "London" or "Newcastle upon Tyne, UK", unlike a remark such as "Great night". */
const PLACE_NAME_PATTERN =
  /^(?:[A-ZÀ-Ý][^\s\d!?]*(?: (?:upon|on|de|am|an|del))?(?: |$)){1,5}$/;

const NAMES_WITH_AT = WELL_KNOWN_NAMES.filter(name => name.includes(' at '));

/** Splits "Slint at Koko" or "Slint @ Koko", but not "Men at Work". */
function splitAtVenue(text: string): [artist: string, place: string] | null {
  const maskedText = NAMES_WITH_AT.reduce(
    (result, name) => result.replace(name, '_'.repeat(name.length)),
    text,
  );
  const match =
    /(^| )@|@ /.exec(maskedText) ??
    /(^| )(live )?at /.exec(maskedText) ??
    (text.includes(',') ? / A[Tt] (?!T[Hh][Ee] )/.exec(maskedText) : null);
  return (
    match && [
      text.slice(0, match.index),
      text.slice(match.index + match[0].length),
    ]
  );
}

/** Splits "Koko in London", "Koko, London" or "Koko (London)". */
function splitPlace(text: string): [venue: string, location: string] {
  const [, venue = text, location = ''] =
    /^([^,(]+)(?<!^Rock) in ([A-ZÀ-Ý].*)$/.exec(text) ??
    /^([^,(]+) \(([^()]+,[^()]+)\)$/.exec(text) ??
    /^([^,]+),(.*)$/.exec(text) ??
    [];
  const isCity =
    /^ ?[A-Z]{2}$/.test(location) && isRegion(location) && !hasVenueWord(venue);
  return [
    venue.replace(/^the /, ''),
    isCity && !text.includes(' in ') ? text : location,
  ];
}

/** Splits off a remark in parentheses or in a sentence of its own. */
function splitRemark(text: string): [text: string, remark: string] {
  const [, rest = text, remark = ''] =
    /^(.+) \(([^A-Z()][^()]*|[^()]* [a-z]{4}[^()]*)\)$/.exec(text) ??
    /^(.+?\w{4})\. (.+ .+)$/.exec(text) ??
    /^(.+?),? ((?:with|w\/) .+)$/.exec(text) ??
    [];
  return [rest.replace(/(\w{4})\.$/, '$1'), remark];
}

function cleanParts(parts: string[]): string[] {
  return compact(parts.map(part => part.replace(PART_EDGE_PATTERN, '')));
}

/** Splits "Slint (Koko, London)", "Slint, Koko, London" or "Slint / Koko". */
function splitSinglePart(text: string): string[] {
  const [, title = '', details] = /^([^,(:]+)(?::| \()(.+)/.exec(text) ?? [];
  if (parseFestivalName(title) && text.includes(':')) return [text];
  if (details?.endsWith(')')) return [title, details.slice(0, -1)];
  return /^(.+?)(?:[,;]| \/) (.+)$/.exec(text)?.slice(1) ?? [text];
}

/** Reads "Slint at Bush Hall, London - sold out" or "Slint - Bush Hall - London". A lone "Duluth, MN" stands in for the venue. */
export function parseListEntry(text: string): ListEntry {
  const parts = cleanParts(text.split(PART_SEPARATOR_PATTERN));
  // In a later part, "at" belongs to a remark.
  const atIndex = parts.slice(0, 2).findIndex(splitAtVenue);
  const [artistText = '', placeText = ''] =
    splitAtVenue(parts[atIndex] ?? '') ?? [];
  const positionalParts =
    parts.length === 1 ? splitSinglePart(parts[0] ?? '') : parts;
  const [artist = '', place = '', ...details] =
    atIndex === -1
      ? positionalParts
      : [
          cleanParts([...parts.slice(0, atIndex), artistText]).join(' - '),
          placeText.trim(),
          ...parts.slice(atIndex + 1),
        ];

  const [placeName, remark] = splitRemark(place);
  const [venue, location] = splitPlace(placeName);
  if (
    atIndex === -1 &&
    location === '' &&
    /^[A-Z]{2}\b/.test(venue) &&
    isRegion(venue.replace(/ \(.*/, ''))
  ) {
    const cityAndRegion = `${artist}, ${venue.slice(0, 2)}`;
    const notes = compact([venue.slice(3), remark, ...details]).join(' - ');
    return {
      artist: '',
      venue: cityAndRegion,
      location: cityAndRegion,
      notes,
      isPositional: true,
    };
  }
  const hasLocationPart =
    location === '' && PLACE_NAME_PATTERN.test(details[0] ?? '');
  return {
    artist: artist.replace(/^(I |We )?[Ss]aw (?!Doctors)/, ''),
    venue,
    location: hasLocationPart ? (details.shift() ?? '') : location,
    notes: compact([remark, ...details]).join(' - '),
    isPositional: atIndex === -1 && venue !== '',
  };
}
