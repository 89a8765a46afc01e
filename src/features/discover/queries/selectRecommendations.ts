import type {Database} from '@nozbe/watermelondb';
import {keyBy} from 'es-toolkit';
import sql, {type Sql} from 'sql-template-tag';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {PLACEHOLDER_ARTIST_NAME} from '@stublight/domain/concerts/placeholderArtist';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {
  sumWeightsByArtistId,
  type Appearance,
} from '@stublight/domain/recommendations/appearances';
import {recommendArtists} from '@stublight/domain/recommendations/recommendArtists';
import type {ShelfAssignment} from '@stublight/domain/recommendations/shelves';
import {loadArtistResolver} from '../../../database/mutations/artistResolver';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {LINEUP_SQL} from '../../../database/queries/lineupSql';
import {buildAliasesSql} from '../../../database/queries/mergeSql';
import {ARTIST_SUMMARY_COLUMNS} from '../../../database/queries/summaryColumns';
import {
  excludeDeleted,
  selectRows,
  toSqlList,
} from '../../../database/selectRows';
import {selectAppearances} from './selectAppearances';

export interface Recommendation extends ShelfAssignment {
  /** The id that `artist` has, or would get if it were saved. */
  artistId: string;
  artist: ArtistInput;
}

export interface RecommendationFeed {
  recommendations: Recommendation[];
  /** The artists whose similar artists are worth fetching. */
  seedCatalogIds: string[];
  dismissedArtistIds: string[];
}

/** Keyed by the catalogue id of the artist that the others resemble. */
type SimilarArtistLists = Record<string, {artists: ArtistInput[]}>;

interface MatchedArtist {
  id: string;
  name: string;
  catalogId: string;
}

const MAX_SEED_COUNT = 12;

function selectArtists(
  database: Database,
  condition: Sql,
): Promise<ArtistSummary[]> {
  return selectRows(
    database,
    sql`select ${ARTIST_SUMMARY_COLUMNS} from artists where ${condition}`,
  );
}

/** Returns the canonical ids of the artists who are dismissed, on the wishlist or in an upcoming lineup. */
async function selectExcludedArtistIds(
  database: Database,
  nowMs: number,
): Promise<string[]> {
  const rows = await selectRows<{id: string}>(
    database,
    sql`select coalesce(alias.canonicalId, artists.id) as id
        from artists left join ${buildAliasesSql('artists')} alias on alias.id = artists.id
        where artists.isDismissed or artists.name = ${PLACEHOLDER_ARTIST_NAME} or artists.id in (select artistId from wishlist_items where ${excludeDeleted('wishlist_items')})
        union
        select artistId from ${LINEUP_SQL} where concertId in (
          select id from concerts where ${buildConcertCondition({statuses: ['upcoming']}, nowMs)}
        )`,
  );
  return rows.map(row => row.id);
}

/** Returns the user's most liked of `matchedArtists`, best first. */
function pickSeeds(
  matchedArtists: MatchedArtist[],
  appearances: Appearance[],
  nowMs: number,
): (MatchedArtist & {weight: number})[] {
  const weights = sumWeightsByArtistId(
    appearances.filter(appearance => appearance.wasSeen),
    nowMs,
  );
  return matchedArtists
    .map(artist => ({...artist, weight: weights.get(artist.id) ?? 0}))
    .filter(seed => seed.weight > 0)
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_SEED_COUNT);
}

/** Returns a function that gives each of `catalogArtists` the canonical id that it has, or would get if it were saved. */
async function loadArtistIdLookup(
  database: Database,
  catalogArtists: ArtistInput[],
  matchedArtists: MatchedArtist[],
): Promise<(catalogArtist: ArtistInput) => string> {
  // The catalogue id finds an artist whom the diary spells differently.
  const idsByCatalogId = new Map(
    matchedArtists.map(({catalogId, id}) => [catalogId, id]),
  );
  const addStoredId = (artist: ArtistInput): ArtistInput => ({
    ...artist,
    id: idsByCatalogId.get(artist.catalogId ?? ''),
  });
  const resolveArtist = await loadArtistResolver(
    database,
    catalogArtists.map(addStoredId),
  );
  return artist => resolveArtist(addStoredId(artist)).artistId;
}

export async function selectRecommendations(
  database: Database,
  similarArtistLists: SimilarArtistLists,
  nowMs: number,
): Promise<RecommendationFeed> {
  const [appearances, excludedArtistIds, dismissedArtists, matchedArtists] =
    await Promise.all([
      selectAppearances(database, nowMs),
      selectExcludedArtistIds(database, nowMs),
      selectArtists(database, sql`isDismissed`),
      selectRows<MatchedArtist>(
        database,
        sql`select id, name, catalogId from artists where catalogId is not null`,
      ),
    ]);
  const catalogArtists = Object.values(similarArtistLists).flatMap(
    list => list.artists,
  );
  const getArtistId = await loadArtistIdLookup(
    database,
    catalogArtists,
    matchedArtists,
  );

  const seedArtists = pickSeeds(matchedArtists, appearances, nowMs).map(
    seed => ({
      ...seed,
      similarArtistIds:
        similarArtistLists[seed.catalogId]?.artists.map(getArtistId) ?? [],
    }),
  );
  const scoredArtists = recommendArtists(
    {appearances, seedArtists, excludedArtistIds},
    nowMs,
  );

  const storedArtists = await selectArtists(
    database,
    sql`id in ${toSqlList(scoredArtists.map(({artistId}) => artistId))}`,
  );
  const artistsById = {
    ...keyBy(catalogArtists, getArtistId),
    ...keyBy(storedArtists, artist => artist.id),
  };
  return {
    recommendations: scoredArtists.flatMap(
      ({artistId, shelfName, reason, seenCount}) => {
        const artist = artistsById[artistId];
        return artist ? {artistId, artist, shelfName, reason, seenCount} : [];
      },
    ),
    seedCatalogIds: seedArtists.map(seed => seed.catalogId),
    dismissedArtistIds: dismissedArtists.map(artist => artist.id),
  };
}
