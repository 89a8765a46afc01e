// PLACEHOLDER
import type {ReactElement} from 'react';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';

export function ArtistMusicSection(_props: {
  artist: ArtistSummary;
}): ReactElement | null {
  return null;
}
