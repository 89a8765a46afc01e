import {compact, sortBy, uniqBy} from 'es-toolkit';
import {toNameKey} from '@stublight/domain/text/nameKey';
import type {MentionRole} from '../concerts/mentions';
import {chooseLineup, findMainArtist} from './chooseLineup';
import {areAdjacent, type Candidate} from './readCandidates';

function sharesClause(
  first: Candidate,
  second: Candidate | undefined,
): boolean {
  return first.segment.clauseIndex === second?.segment.clauseIndex;
}

/** Camden is a district in "Camden, London". */
function isDistrict(city: Candidate, candidates: Candidate[]): boolean {
  return candidates.some(
    ({role, phrase}) =>
      role === 'city' &&
      areAdjacent(city.phrase, phrase) &&
      phrase.prefix === '' &&
      phrase.firstToken.separator === ',' &&
      phrase.suffix !== 'and',
  );
}

/** Prefers the clause of the first of `anchors`, then that of the next. A choice between two names is uncertain. */
function chooseOne(
  fieldCandidates: Candidate[],
  anchors: (Candidate | undefined)[],
): Candidate | undefined {
  const artistIndex = anchors[0]?.phrase.firstToken.index ?? 0;
  const [best] = sortBy(
    fieldCandidates.filter(({cue}) => cue !== 'origin'),
    [
      ...anchors.map(
        anchor => (alternative: Candidate) =>
          Number(!sharesClause(alternative, anchor)),
      ),
      ({role, isUncertain}) => Number(role === 'city' && isUncertain === true),
      ({phrase}) => Number(phrase.firstToken.index < artistIndex),
    ],
  );
  const hasAlternative =
    uniqBy(fieldCandidates, ({name}) => toNameKey(name)).length > 1;
  return best && {...best, isUncertain: best.isUncertain || hasAlternative};
}

/** Keeps the lineup, the companions, and one candidate for each other field. */
export function chooseCandidates(candidates: Candidate[]): Candidate[] {
  const filterByRole = (role: MentionRole): Candidate[] =>
    candidates.filter(candidate => candidate.role === role);
  const artist = findMainArtist(candidates);
  const venue = chooseOne(filterByRole('venue'), [artist]);
  const city = chooseOne(
    filterByRole('city').filter(
      candidate => !isDistrict(candidate, candidates),
    ),
    [artist, venue],
  );
  return compact([
    ...chooseLineup(candidates, artist),
    venue,
    city,
    ...filterByRole('area').filter(
      area => area.cue !== 'origin' && sharesClause(area, city ?? venue),
    ),
    chooseOne(filterByRole('festival'), [artist]),
    chooseOne(filterByRole('tour'), [artist]),
    ...filterByRole('companion'),
  ]);
}
