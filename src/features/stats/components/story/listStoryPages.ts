import {compact} from 'es-toolkit';
import type {ComponentType} from 'react';
import {
  ARTWORK_PALETTES,
  type ArtworkPalette,
} from '@stublight/domain/artwork/palettes';
import type {RankingKind, RouteLink} from '../../../../routes';
import type {YearReview} from '../../queries/selectYearReview';
import {buildStatsFilter} from '../../statsFilters';
import {BestConcertPage} from './BestConcertPage';
import {CompanionsPage} from './CompanionsPage';
import {FirstSeenPage} from './FirstSeenPage';
import {MonthsPage} from './MonthsPage';
import {PlacesPage} from './PlacesPage';
import {PosterPage} from './PosterPage';
import type {PrivateDetail, StoryPageProps} from './StoryPageProps';
import {TopArtistPage} from './TopArtistPage';
import {TotalsPage} from './TotalsPage';

export interface StoryPage {
  name:
    | 'totals'
    | 'months'
    | 'topArtist'
    | 'firstSeen'
    | 'bestConcert'
    | 'places'
    | 'companions'
    | 'poster';
  Content: ComponentType<StoryPageProps>;
  palette: ArtworkPalette;
  /** Leads to what the page counts. */
  link: RouteLink;
  privateDetails?: PrivateDetail[];
}

/** Leaves out the pages for which `review` has no data. */
export function listStoryPages(
  review: YearReview,
): [StoryPage, ...StoryPage[]] {
  const {
    year,
    monthCounts,
    bestConcert,
    topArtists: [topArtist],
  } = review;
  const concertsLink: RouteLink = {
    name: 'Search',
    params: {filter: buildStatsFilter(year), filterLabel: String(year)},
  };
  const buildRankingLink = (kind: RankingKind): RouteLink => ({
    name: 'Ranking',
    params: {kind, year},
  });

  return [
    {
      name: 'totals',
      Content: TotalsPage,
      palette: ARTWORK_PALETTES.yolk,
      link: concertsLink,
    },
    ...compact<StoryPage | false | null | undefined>([
      monthCounts.filter(({month}) => month !== null).length > 1 && {
        name: 'months',
        Content: MonthsPage,
        palette: ARTWORK_PALETTES.amber,
        link: concertsLink,
      },
      topArtist && {
        name: 'topArtist',
        Content: TopArtistPage,
        palette: ARTWORK_PALETTES.violet,
        link: {name: 'Artist', params: {artistId: topArtist.id}},
      },
      review.firstSeenArtists.length > 0 && {
        name: 'firstSeen',
        Content: FirstSeenPage,
        palette: ARTWORK_PALETTES.acid,
        link: buildRankingLink('newArtists'),
      },
      bestConcert && {
        name: 'bestConcert',
        Content: BestConcertPage,
        palette: ARTWORK_PALETTES.candy,
        link: {name: 'ConcertDetail', params: {concertId: bestConcert.id}},
        privateDetails: compact([
          review.bestPhoto && 'photo',
          bestConcert.notes.trim() !== '' && 'note',
          bestConcert.companions.length > 0 && 'companions',
        ] as const),
      },
      {
        name: 'places',
        Content: PlacesPage,
        palette: ARTWORK_PALETTES.lagoon,
        link: buildRankingLink('venues'),
      },
      review.companions.length > 0 && {
        name: 'companions',
        Content: CompanionsPage,
        palette: ARTWORK_PALETTES.ice,
        link: buildRankingLink('companions'),
        privateDetails: ['companions'],
      },
      topArtist && {
        name: 'poster',
        Content: PosterPage,
        palette: ARTWORK_PALETTES.tomato,
        link: buildRankingLink('artists'),
      },
    ]),
  ];
}
