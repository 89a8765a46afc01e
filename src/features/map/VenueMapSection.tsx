// PLACEHOLDER
import type {ReactElement} from 'react';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';

export function VenueMapSection(_props: {
  venue: VenueSummary;
}): ReactElement | null {
  return null;
}
