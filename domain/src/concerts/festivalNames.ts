/** Festivals whose names do not say so, and that no well-known artist, venue or large city shares. */
const WELL_KNOWN_FESTIVALS = new Set(
  [
    "2000 trees,2000trees,all points east,all tomorrow's parties,arctangent,austin city limits,bestival,best kept secret,bloodstock,bonnaroo",
    'boomtown,boston calling,bottlerock,bumbershoot,coachella,creamfields,electric forest,electric picnic,eurockéennes,farm aid,fuji rock',
    'glastonbury,governors ball,graspop,graspop metal meeting,hardly strictly bluegrass,louder than life,lowlands,mad cool,music midtown',
    'nos alive,osheaga,outside lands,pinkpop,primavera sound,pukkelpop,rock am ring,rock en seine,rock im park,rock in rio,rock werchter',
    'rolling loud,sea hear now,shaky knees,south by southwest,splendour in the grass,summer sonic,sxsw,sziget,t in the park,tomorrowland,trnsmt',
    'vans warped tour,vive latino,wacken,warped tour,when we were young,womad,big day out,sonisphere,roadburn,le guess who?',
  ].flatMap(names => names.split(',')),
);

const FESTIVAL_WORD_PATTERN =
  /festival\b|(?<!mani|rhyme|\bin)fest\b|\bopen[ -]?air\b|palooza\b/i;
/** "Royal Festival Hall" and "Scarborough Open Air Theatre" are venues, and "Budapest Festival Orchestra" is an artist. */
const OTHER_MEANING_PATTERN =
  /(festival|open[ -]?air)[ -](amphi\w+|arena|ballroom|band|b[uü]hne|cent(er|re)|choir|chorus|club|ensemble|field|gardens?|grounds?|hall|house|orchest\w+|park|pavilion|pier|place|plaza|site|square|stage|strings|theat(er|re)|venue)\b|^(an? |the |music )?(festival|open[ -]?air)$/i;

const DAY_LABEL = String.raw`(?:day|night|weekend|tag|jour|d[ií]a|dag|giorno) ?#?(?:\d{1,2}(?: ?(?:of|[/&+-]) ?\d)?|one|two|three|four|five)|(?:mon|tues|wednes|thurs|fri|satur|sun)day`;
const YEAR = String.raw`(?:19|20)\d\d|['’]\d\d`;
const EDITION_SUFFIX_PATTERN = new RegExp(
  String.raw`(?:[\s,:([–—-]{1,4}(?:${DAY_LABEL}|${YEAR})[)\]]?){1,3}$`,
  'i',
);
const LEADING_YEAR_PATTERN = /^(19|20)\d\d (?!trees)/i;

/** Removes the year and the day from a festival's name: "Primavera 2019 - Day 2" gives "Primavera". */
export function removeFestivalEdition(name: string): string {
  return (
    name
      .replace(EDITION_SUFFIX_PATTERN, '')
      .replace(LEADING_YEAR_PATTERN, '') || name
  );
}

/** Returns the festival's name without its year and day, or null if `text` does not read as one. */
export function parseFestivalName(text: string): string | null {
  const name = removeFestivalEdition(text.trim());
  const isFestival = FESTIVAL_WORD_PATTERN.test(name)
    ? !OTHER_MEANING_PATTERN.test(name)
    : WELL_KNOWN_FESTIVALS.has(name.toLowerCase());
  return isFestival ? name : null;
}

/** Returns the festival in a part of `text`, as in "Worthy Farm (Glastonbury)" or "Reading Festival - Main Stage". */
export function findFestivalName(text: string): string | null {
  return (
    text
      .split(/[,:()]| [-–—@/] /)
      .map(parseFestivalName)
      .find(Boolean) ?? null
  );
}
