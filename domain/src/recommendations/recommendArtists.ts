import {groupBy, sumBy} from 'es-toolkit';
import {calculateAppearanceWeight, type Appearance} from './appearances';
import {assignShelf, SHELF_NAMES, type ShelfAssignment} from './shelves';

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
  excludedArtistIds: string[];
}

interface ScoredArtist extends ShelfAssignment {
  artistId: string;
  score: number;
}

const MAX_SHELF_LENGTH = 30;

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
        shelfName: 'unseen',
        seenCount: 0,
        // The square root keeps one much-seen artist from filling the list.
        score: (previous?.score ?? 0) + Math.sqrt(weight) / (index + 2),
        reason: previous?.reason ?? {kind: 'similarTo', name},
      });
    });
  }
  return scoredArtists;
}

/** Returns the artists shelf by shelf, the best of each first. The diary decides an artist's shelf and reason before the catalogue does. */
export function recommendArtists(
  {appearances, seedArtists, excludedArtistIds}: RecommendationSources,
  nowMs: number,
): ScoredArtist[] {
  const scoredArtists = scoreSimilarArtists(seedArtists);
  const appearancesByArtistId = groupBy(appearances, ({artistId}) => artistId);
  for (const [artistId, artistAppearances] of Object.entries(
    appearancesByArtistId,
  )) {
    const assignment = assignShelf(artistAppearances, nowMs);
    if (assignment === undefined) {
      scoredArtists.delete(artistId);
      continue;
    }
    const score =
      (scoredArtists.get(artistId)?.score ?? 0) +
      sumBy(artistAppearances, appearance =>
        calculateAppearanceWeight(appearance, nowMs),
      );
    scoredArtists.set(artistId, {...assignment, artistId, score});
  }
  for (const artistId of excludedArtistIds) scoredArtists.delete(artistId);

  const rankedArtists = [...scoredArtists.values()]
    .filter(({score}) => score > 0)
    .sort((first, second) => second.score - first.score);
  return SHELF_NAMES.flatMap(name =>
    rankedArtists
      .filter(({shelfName}) => shelfName === name)
      .slice(0, MAX_SHELF_LENGTH),
  );
}
