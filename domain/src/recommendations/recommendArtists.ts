import {groupBy} from 'es-toolkit';
import {sumWeightsByArtistId, type Appearance} from './appearances';
import {
  explainAppearances,
  type RecommendationReason,
} from './recommendationReason';

/** An artist whom the user likes, with the catalogue's similar artists. */
export interface SeedArtist {
  name: string;
  /** The summed weight of the appearances that the user saw. */
  weight: number;
  /** The most similar first. */
  similarArtistIds: string[];
}

interface RecommendationSources {
  appearances: Appearance[];
  seedArtists: SeedArtist[];
  /** Left out, as are the artists whom the user has seen as headliners. */
  excludedArtistIds: string[];
}

interface ScoredArtist {
  artistId: string;
  score: number;
  reason: RecommendationReason;
}

const MAX_RECOMMENDATION_COUNT = 30;

/** Sums each similar artist's score over the seeds. Its reason names the first seed that lists it. */
function scoreSimilarArtists(
  seedArtists: SeedArtist[],
): Map<string, ScoredArtist> {
  const scoredArtists = new Map<string, ScoredArtist>();
  for (const {name, weight, similarArtistIds} of seedArtists) {
    similarArtistIds.forEach((artistId, index) => {
      const previous = scoredArtists.get(artistId);
      scoredArtists.set(artistId, {
        artistId,
        // The square root keeps one much-seen artist from filling the list.
        score: (previous?.score ?? 0) + Math.sqrt(weight) / (index + 2),
        reason: previous?.reason ?? {kind: 'similarTo', name},
      });
    });
  }
  return scoredArtists;
}

/** Returns the best first. Each reason comes from the source that gave most of the score. */
export function recommendArtists(
  {appearances, seedArtists, excludedArtistIds}: RecommendationSources,
  nowMs: number,
): ScoredArtist[] {
  const excludedIds = new Set(excludedArtistIds);
  for (const {artistId, isHeadliner, wasSeen} of appearances) {
    if (isHeadliner && wasSeen) excludedIds.add(artistId);
  }
  const candidateAppearances = appearances.filter(
    ({artistId}) => !excludedIds.has(artistId),
  );
  const appearancesByArtistId = groupBy(
    candidateAppearances,
    ({artistId}) => artistId,
  );
  const lineupScores = sumWeightsByArtistId(candidateAppearances, nowMs);
  const similarArtists = scoreSimilarArtists(seedArtists);

  const getLineupScore = (artistId: string): number =>
    lineupScores.get(artistId) ?? 0;
  const getSimilarityScore = (artistId: string): number =>
    similarArtists.get(artistId)?.score ?? 0;

  return [...new Set([...lineupScores.keys(), ...similarArtists.keys()])]
    .map(artistId => ({
      artistId,
      score: getLineupScore(artistId) + getSimilarityScore(artistId),
    }))
    .filter(({artistId, score}) => score > 0 && !excludedIds.has(artistId))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RECOMMENDATION_COUNT)
    .flatMap(({artistId, score}) => {
      const reason =
        getSimilarityScore(artistId) > getLineupScore(artistId)
          ? similarArtists.get(artistId)?.reason
          : explainAppearances(appearancesByArtistId[artistId] ?? []);
      return reason ? {artistId, score, reason} : [];
    });
}
