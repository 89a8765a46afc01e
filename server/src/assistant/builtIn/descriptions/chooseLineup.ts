import {maxBy} from 'es-toolkit';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {ARTIST_ROLES} from '../concerts/mentions';
import {hasPerformerSuffix, type Cue} from './phraseCues';
import {areAdjacent, type Candidate} from './readCandidates';

/** These put an artist on the lineup from any clause: "Tin Foil opened". */
const BILLING_CUES: Cue[] = ['headliner', 'support', 'with'];

const SCORES = {cue: 3, venue: 2, certainty: 1, date: 1};

/** Scores the evidence that the description is about this artist's concert. */
function scoreArtist(
  {cue, segment, isUncertain}: Candidate,
  candidates: Candidate[],
): number {
  const hasVenue = candidates.some(
    other =>
      other.segment.clauseIndex === segment.clauseIndex &&
      (other.role === 'venue' || other.role === 'festival'),
  );
  return (
    SCORES.cue * Number(cue === 'artist') +
    SCORES.venue * Number(hasVenue) +
    SCORES.certainty * Number(!isUncertain) +
    SCORES.date * Number(segment.tokens.some(({label}) => label === 'date'))
  );
}

/** Returns the artist whose clause describes the concert. */
export function findMainArtist(candidates: Candidate[]): Candidate | undefined {
  const artists = candidates.filter(({role}) => ARTIST_ROLES.includes(role));
  const unbilledArtists = artists.filter(({role}) => role === 'artist');
  return (
    maxBy(unbilledArtists, artist => scoreArtist(artist, candidates)) ??
    artists[0]
  );
}

/** True for the "Blown away" of "Blown away by Pulp", which only its position made a guess. */
function isOrdinaryOpening({cue, phrase, isKnown}: Candidate): boolean {
  return (
    cue === 'none' &&
    !isKnown &&
    !['', 'and', 'with'].includes(phrase.suffix) &&
    !hasPerformerSuffix(phrase)
  );
}

/** Leaves out the artists that other clauses mention in passing. Any such alternative makes the lineup uncertain. */
export function chooseLineup(
  candidates: Candidate[],
  mainArtist: Candidate | undefined,
): Candidate[] {
  const artists = candidates.filter(({role}) => ARTIST_ROLES.includes(role));
  const lineup: Candidate[] = [];
  for (const artist of artists) {
    if (
      artist !== mainArtist &&
      mainArtist?.isKnown &&
      isOrdinaryOpening(artist)
    )
      continue;
    const {cue, phrase, segment} = artist;
    const continuesList =
      areAdjacent(lineup.at(-1)?.phrase, phrase) &&
      (cue === 'conjunction' || phrase.prefix === '');
    if (
      segment.clauseIndex === mainArtist?.segment.clauseIndex ||
      BILLING_CUES.includes(cue) ||
      phrase.prefix.split(' ').includes('also') ||
      continuesList
    )
      lineup.push(artist);
  }
  const lineupKeys = lineup.map(({name}) => toNameKey(name));
  const hasAlternative =
    artists.some(({name}) => !lineupKeys.includes(toNameKey(name))) ||
    lineup.filter(({cue, role}) => cue === 'artist' && role === 'artist')
      .length > 1;
  return hasAlternative
    ? lineup.map(artist => ({...artist, isUncertain: true}))
    : lineup;
}
