import {toVenueWords} from './searchKeys';
import type {PlaceVenue, SearchTerm} from './venueQueries';

/**
 * How much of a venue's name was typed. "Brudenell Social Club" is `whole`,
 * "Brudenell" is `distinctive`, and "Social Club" or "Brud" is `partial`.
 */
export type NameMatch = 'whole' | 'distinctive' | 'partial';

const GENERIC_WORDS = new Set(
  `academy amphitheatre arena auditorium ballroom bar cafe centre church city civic club concert
   de el festival hall house la le live lounge music o2 opera park pavilion pub room sala social
   stadium theatre town union university unknown venue`.split(/\s+/),
);

export function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word);
}

function matchNameKey(
  terms: SearchTerm[],
  nameKey: string,
  cityWords: string[],
): NameMatch {
  const nameWords = nameKey.split(' ');
  if (terms.map(([word]) => word).join('') === nameWords.join(''))
    return 'whole';

  const knownWords = [...nameWords, ...cityWords];
  if (!terms.every(term => term.some(word => knownWords.includes(word))))
    return 'partial';

  // Users add or drop the city freely: "O2 Academy" is "O2 Academy Leeds".
  const ownWords = nameWords.filter(word => !cityWords.includes(word));
  const typedWords = terms.flat();
  const missingWords = ownWords.filter(word => !typedWords.includes(word));
  if (missingWords.length === 0) return 'whole';
  return missingWords.every(isGenericWord) && !ownWords.every(isGenericWord)
    ? 'distinctive'
    : 'partial';
}

/** Returns the best match of `terms` among the current and former names of `venue`. */
export function matchVenueName(
  terms: SearchTerm[],
  venue: PlaceVenue,
): NameMatch {
  const cityWords = toVenueWords(venue.city);
  const matches = venue.nameKeys.map(nameKey =>
    matchNameKey(terms, nameKey, cityWords),
  );
  if (matches.includes('whole')) return 'whole';
  return matches.includes('distinctive') ? 'distinctive' : 'partial';
}
