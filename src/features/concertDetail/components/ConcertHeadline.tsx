import type {ReactElement} from 'react';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {formatConcertSubtitle} from '../../../components/concerts/formatConcertSubtitle';
import {RatingInput} from '../../../components/concerts/RatingStars';
import {HeroTitle} from '../../../components/layout/HeroTitle';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {editConcertFields} from '../../../database/mutations/updateConcert';
import {ConcertBadge} from './ConcertBadge';

export function ConcertHeadline({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const runMutation = useDatabaseMutation();

  return (
    <>
      <ConcertBadge concert={concert} />
      <HeroTitle
        title={getConcertTitle(concert)}
        subtitle={formatConcertSubtitle(concert)}
      />
      {concert.status === 'attended' && (
        <RatingInput
          rating={concert.rating}
          onChange={rating =>
            runMutation((database, nowMs) =>
              editConcertFields(database, concert.id, {rating}, nowMs),
            )
          }
        />
      )}
    </>
  );
}
