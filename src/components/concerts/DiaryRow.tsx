import {memo, type ReactElement} from 'react';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {
  getArtworkSeed,
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueAndCity} from '@stublight/domain/concerts/venueLabels';
import {DatedRow, type RowSelectionProps} from './DatedRow';
import {formatOtherArtists} from './formatConcertSubtitle';

interface DiaryRowProps extends RowSelectionProps {
  concert: ResolvedConcert;
  /** Replaces the venue, where the list is about one venue. */
  caption?: string;
  /** A third line, such as why the concert matched a search. */
  detail?: string;
}

/** The compact row of the Diary and of Search. */
export const DiaryRow = memo(function DiaryRow({
  concert,
  ...rowProps
}: DiaryRowProps): ReactElement {
  return (
    <DatedRow
      concert={concert}
      palette={getArtworkPalette(getArtworkSeed(concert))}
      title={getConcertTitle(concert)}
      titleSuffix={formatOtherArtists(concert)}
      caption={formatVenueAndCity(concert)}
      {...rowProps}
    />
  );
});
