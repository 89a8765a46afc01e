// PLACEHOLDER
import type {ReactElement} from 'react';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';

export function AttachmentsSection(_props: {
  concert: ResolvedConcert;
}): ReactElement | null {
  return null;
}
