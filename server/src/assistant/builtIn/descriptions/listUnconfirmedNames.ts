import {isCommonName} from '../../../places/locate/knownVenues';
import {ARTIST_ROLES} from '../concerts/mentions';
import {VENUE_NOUNS} from '../concerts/placeMentions';
import {dropArticle} from '../text/phrases';
import type {Sentence} from '../text/sentence';
import {CONCERT_NOUNS, splitWords} from '../text/words';
import type {Candidate} from './readCandidates';

/** Of the `VENUE_NOUNS`, it holds those that suggest a stage, which a centre, a house or a park does not. */
const CONCERT_WORDS = new Set([
  ...CONCERT_NOUNS,
  ...splitWords(`
    live ticket tickets tix tour doors stage encore setlist lineup band bands singer artist artists music dj
    play plays played playing perform performs performed performing sang
    headline headlines headlined headlining headliner support supports supported supporting opened opener openers
    academy amphitheater amphitheatre arena auditorium ballroom bar club hall lounge
    pavilion playhouse pub saloon stadium tavern theater theatre
  `),
]);

function isArtist({role}: Candidate): boolean {
  return ARTIST_ROLES.includes(role);
}

function holdsClaimedName({phrase}: Candidate): boolean {
  return phrase.tokens.some(({label}) => label === 'name');
}

/** False for "Seeing Dr Hall on Friday". */
function hasConcertSign(candidates: Candidate[], {tokens}: Sentence): boolean {
  const artistTokens = candidates
    .filter(isArtist)
    .flatMap(({phrase}) => phrase.tokens);
  return (
    tokens.some(
      token => CONCERT_WORDS.has(token.key) && !artistTokens.includes(token),
    ) ||
    candidates.some(
      candidate =>
        candidate.isKnown ||
        candidate.role === 'festival' ||
        candidate.role === 'tour' ||
        (candidate.role === 'venue' && holdsClaimedName(candidate)),
    )
  );
}

/** True for "Town Hall", "Uni" and "the rugby club", which say only what kind of place it is. */
function isGenericVenue(venue: Candidate): boolean {
  const tokens = dropArticle(venue.phrase.tokens);
  const isLowerCase = tokens.every(({text}) => text === text.toLowerCase());
  return (
    tokens.some(({key}) => VENUE_NOUNS.has(key)) &&
    (isCommonName(venue.name) ||
      (!holdsClaimedName(venue) && (isLowerCase || tokens.length === 1)))
  );
}

/** Returns the artists and the venue that the text alone does not show to be a concert's. */
export function listUnconfirmedNames(
  candidates: Candidate[],
  sentence: Sentence,
): string[] {
  const venues = candidates.filter(({role}) => role === 'venue');
  const unconfirmedCandidates = hasConcertSign(candidates, sentence)
    ? venues.filter(isGenericVenue)
    : [...candidates.filter(isArtist), ...venues];
  return unconfirmedCandidates.map(({name}) => name);
}
