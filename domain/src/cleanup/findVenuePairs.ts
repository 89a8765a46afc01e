import {groupBy} from 'es-toolkit';
import {areDifferentRegions} from '../concerts/areDifferentRegions';
import {removeStopWords, toCanonicalSpelling} from '../places/placeWords';
import {countTypos} from '../text/countTypos';
import {toNameKey, toNameWords} from '../text/nameKey';
import type {SpellingPair} from './buildMergeSuggestions';
import type {DiarySummary, DiaryVenue} from './cleanupTypes';
import {findTypoPairs} from './findTypoPairs';
import {findEqualKeyPairs} from './pairs';

/** People leave these off the end of a name: "Nassau" for "Nassau Coliseum". */
const TYPE_WORDS_PATTERN =
  /( (amphitheatre|arena|arts|auditorium|ballroom|cafe|casino|centre|club|coliseum|hall|music|park|pavilion|playhouse|social|stadium|theatre))+$/;
/** Many cities have one of each. */
const COMMON_NAME_PATTERN =
  /^(academy|apollo|capitol|city|empire|fillmore|forum|fox|grand|majestic|odeon|orpheum|palace|palladium|paramount|ritz|roxy|royal|state|town)$/;
const MIN_MISSPELT_SHORT_FORM_LENGTH = 5;

type WordedVenue = DiaryVenue & {words: string[]};
type VenuePair = [WordedVenue, WordedVenue];

function toVenueWords(text: string): string[] {
  return removeStopWords(toNameWords(text)).map(toCanonicalSpelling);
}

function isSameCity([first, second]: VenuePair): boolean {
  return (
    first.city === second.city ||
    toNameKey(first.city) === toNameKey(second.city)
  );
}

function canBeOneVenue(pair: VenuePair): boolean {
  const [first, second] = pair;
  const areBothSet = (field: 'city' | 'country'): boolean =>
    first[field] !== '' && second[field] !== '';
  const areTwoKnownVenues =
    first.placeId !== second.placeId &&
    pair.every(venue => venue.placeId && venue.locationPrecision === 'exact');
  return (
    (!areBothSet('city') || isSameCity(pair)) &&
    (!areBothSet('country') || first.country === second.country) &&
    !areTwoKnownVenues &&
    !areDifferentRegions(first, second)
  );
}

/** "Corn Exchange - Cambridge", "Cambridge Corn Exchange" and "Corn Exchange" in Cambridge share this key. */
function getWordSetKey({words, city}: WordedVenue): string {
  const cityWords = city === '' ? [] : toVenueWords(city);
  return [...new Set([...words, ...cityWords])].sort().join(' ');
}

/** Pairs a name without a type word with the only venue whose name it starts. */
function findShortFormPairs(venues: WordedVenue[]): VenuePair[] {
  const entries = venues.map(venue => {
    const text = venue.words.join(' ');
    const stem = text.replace(TYPE_WORDS_PATTERN, '');
    return {venue, stem, isShortForm: stem === text};
  });
  const fullEntriesByPrefix = groupBy(
    entries.filter(entry => !entry.isShortForm),
    ({stem}) => stem.slice(0, 3),
  );
  return entries
    .filter(entry => entry.isShortForm)
    .flatMap(({venue, stem}) => {
      const maxTypoCount =
        stem.length >= MIN_MISSPELT_SHORT_FORM_LENGTH && !/\d/.test(stem)
          ? 1
          : 0;
      const pairs = (fullEntriesByPrefix[stem.slice(0, 3)] ?? [])
        .filter(
          entry => countTypos(stem, entry.stem, maxTypoCount) <= maxTypoCount,
        )
        .map((entry): VenuePair => [venue, entry.venue])
        .filter(canBeOneVenue)
        .filter(
          pair =>
            !COMMON_NAME_PATTERN.test(stem) ||
            (venue.city !== '' && isSameCity(pair)),
        );
      return pairs.length === 1 ? pairs : [];
    });
}

/** Returns the venues that look like two spellings of one, and are not known to be in two places. */
export function findVenuePairs(diary: DiarySummary): SpellingPair[] {
  const venues = diary.venues.map(venue => ({
    ...venue,
    words: toVenueWords(venue.name),
  }));
  const likelyPairs = [
    ...findEqualKeyPairs(venues, getWordSetKey),
    ...findTypoPairs(venues),
    ...findShortFormPairs(venues),
  ];
  return [
    ...findEqualKeyPairs(
      venues,
      venue => venue.words.join('') || venue.nameKey,
    ).map(names => ({names, isConfident: isSameCity(names)})),
    ...likelyPairs.map(names => ({names, isConfident: false})),
  ].filter(({names}) => canBeOneVenue(names));
}
