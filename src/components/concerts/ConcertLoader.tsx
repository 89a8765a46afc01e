import {useState, type ReactElement} from 'react';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {selectConcert} from '../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {EntityFallback} from '../entities/EntityFallback';

interface ConcertLoaderProps {
  concertId: string;
  /** Keeps the screen, with what the user typed, if the concert is deleted meanwhile. */
  isForm?: boolean;
  children: (concert: ResolvedConcert, isDeleted: boolean) => ReactElement;
}

/** Renders a screen for a live concert, or its loading or missing state. */
export function ConcertLoader({
  concertId,
  isForm = false,
  children,
}: ConcertLoaderProps): ReactElement {
  const concert = useTimeDependentQuery(selectConcert, concertId);
  const [lastConcert, setLastConcert] = useState<ResolvedConcert>();
  if (isForm && concert && concert !== lastConcert) setLastConcert(concert);
  if (concert) return children(concert, false);
  if (lastConcert) return children(lastConcert, true);
  return (
    <EntityFallback
      namespace="concertDetail"
      isLoading={concert === undefined}
    />
  );
}
