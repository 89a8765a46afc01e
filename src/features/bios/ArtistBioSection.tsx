// PLACEHOLDER
import type {ReactElement} from 'react';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';

export function ArtistBioSection(_props: {
  artist: ArtistSummary;
}): ReactElement | null {
  return null;
}
