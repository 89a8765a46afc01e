import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {formatOtherArtists} from '../../../components/concerts/formatConcertSubtitle';
import {RatingInput} from '../../../components/concerts/RatingStars';
import {HeroTitle} from '../../../components/layout/HeroTitle';
import {TextLink} from '../../../components/primitives/TextLink';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {editConcertFields} from '../../../database/mutations/updateConcert';
import {ConcertBadge} from './ConcertBadge';

export function ConcertHeadline({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation('concertDetail');
  const navigation = useAppNavigation();
  const runMutation = useDatabaseMutation();
  const {festivalName, tourName, headliner} = concert;

  return (
    <>
      <ConcertBadge concert={concert} />
      <HeroTitle
        title={getConcertTitle(concert)}
        subtitle={formatOtherArtists(concert)}
      />
      {festivalName !== null && (
        <TextLink
          label={t('openFestival')}
          onPress={() => navigation.push('Festival', {concertId: concert.id})}
        />
      )}
      {tourName !== null && (
        <TextLink
          label={tourName}
          onPress={() =>
            navigation.push('Tour', {name: tourName, artistId: headliner.id})
          }
        />
      )}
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
