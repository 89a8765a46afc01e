import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import type {YearReview} from '../../queries/selectYearReview';

export const PRIVATE_DETAILS = ['photo', 'note', 'companions'] as const;

/** What a shared image holds only if the user switches it on. */
export type PrivateDetail = (typeof PRIVATE_DETAILS)[number];

export interface StoryPageProps {
  review: YearReview;
  palette: ArtworkPalette;
  shownDetails: readonly PrivateDetail[];
}
