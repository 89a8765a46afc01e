import type {ReactElement} from 'react';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {ConcertImage} from '../../components/concerts/ConcertImage';
import {AttachmentImage} from './AttachmentImage';

/** A `ConcertImage` at full resolution. The thumbnail shows while the original downloads. */
export function ConcertCover({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const thumbnail = <ConcertImage concert={concert} />;
  if (concert.cover === null) return thumbnail;
  return (
    <AttachmentImage attachment={concert.cover} variant="original">
      {thumbnail}
    </AttachmentImage>
  );
}
