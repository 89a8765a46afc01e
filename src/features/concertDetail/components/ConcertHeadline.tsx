import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RatingInput} from '../../../components/concerts/RatingStars';
import {AppText} from '../../../components/primitives/AppText';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {editConcertFields} from '../../../database/mutations/updateConcert';
import {ConcertBadge} from './ConcertBadge';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';

const MAX_NAMED_ARTIST_COUNT = 2;
const MAX_LARGE_TITLE_LENGTH = 32;

export function ConcertHeadline({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation('concertDetail');
  const runMutation = useDatabaseMutation();
  const title = getConcertTitle(concert);
  const otherArtists = concert.festivalName
    ? concert.lineup
    : concert.lineup.slice(1);
  const names = otherArtists
    .slice(0, MAX_NAMED_ARTIST_COUNT)
    .map(entry => entry.artist.name)
    .join(', ');
  const subtitle = compact([
    concert.tourName,
    names &&
      t('withArtists', {
        names,
        count: Math.max(0, otherArtists.length - MAX_NAMED_ARTIST_COUNT),
      }),
  ]).join(' · ');

  return (
    <>
      <ConcertBadge concert={concert} />
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        style={styles.title}>
        {title}
      </AppText>
      {subtitle !== '' && (
        <AppText variant="bodyStrong" color="textSubtle">
          {subtitle}
        </AppText>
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

const styles = StyleSheet.create({
  title: {marginTop: 6},
});
