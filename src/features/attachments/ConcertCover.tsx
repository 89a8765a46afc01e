// PLACEHOLDER
import type {ReactElement} from 'react';
import {ArtistImage} from '../../components/artwork/ArtistImage';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';

/** Fills its parent with the cover photo, or else the headliner's image. */
export function ConcertCover({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  return (
    <ArtistImage
      artist={{
        name: getConcertTitle(concert),
        imageUrl: concert.headliner.imageUrl,
      }}
    />
  );
}
