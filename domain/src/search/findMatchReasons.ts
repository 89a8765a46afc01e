import {compact, uniqBy} from 'es-toolkit';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '../concerts/resolvedConcert';
import type {SearchTerm} from './parseSearchTerms';
import {toSearchText} from './searchText';

export interface MatchReason {
  kind:
    'artist' | 'otherName' | 'city' | 'tour' | 'companion' | 'song' | 'notes';
  text: string;
}

/** What a search also matches, and a `ResolvedConcert` lacks. */
interface RelatedTexts {
  songTitles: string[];
  /** The former and merged names of the concert's artists and venue. */
  otherNames: string[];
}

const EXCERPT_LEAD_WORD_COUNT = 2;
const EXCERPT_WORD_COUNT = 10;

export function matchesTerm(name: string, {fragment}: SearchTerm): boolean {
  return toSearchText(name).includes(fragment);
}

function findNotesReason(
  notes: string,
  {fragment}: SearchTerm,
): MatchReason | undefined {
  const searchText = toSearchText(notes);
  const matchIndex = searchText.indexOf(fragment);
  if (matchIndex === -1) return undefined;
  // `toSearchText` keeps one space before each word.
  const wordIndex = searchText.slice(0, matchIndex + 1).split(' ').length - 2;
  const words = notes.trim().split(/\s+/);
  const start =
    wordIndex < words.length
      ? Math.max(0, wordIndex - EXCERPT_LEAD_WORD_COUNT)
      : 0;
  const end = start + EXCERPT_WORD_COUNT;
  const excerpt = words.slice(start, end).join(' ');
  return {
    kind: 'notes',
    text: `${start > 0 ? '…' : ''}${excerpt}${end < words.length ? '…' : ''}`,
  };
}

/** Returns where each term matched, unless that is the concert's title, venue or date. */
export function findMatchReasons(
  concert: ResolvedConcert,
  terms: SearchTerm[],
  {songTitles, otherNames}: RelatedTexts,
): MatchReason[] {
  const shownTexts = [getConcertTitle(concert), concert.venue.name];
  const textsByKind: [MatchReason['kind'], (string | null)[]][] = [
    ['artist', concert.lineup.map(entry => entry.artist.name)],
    ['otherName', otherNames],
    ['companion', concert.companions],
    ['city', [concert.venue.city]],
    ['tour', [concert.tourName]],
    ['song', songTitles],
  ];

  function findReason(term: SearchTerm): MatchReason | undefined {
    if (shownTexts.some(text => matchesTerm(text, term))) return undefined;
    for (const [kind, texts] of textsByKind) {
      const text = texts.find(name => name && matchesTerm(name, term));
      if (text) return {kind, text};
    }
    return findNotesReason(concert.notes, term);
  }

  return uniqBy(compact(terms.map(findReason)), ({kind, text}) =>
    kind === 'notes' ? kind : text,
  );
}
