import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {formatConcertSubtitle} from '../../../components/concerts/formatConcertSubtitle';
import {RatingInput} from '../../../components/concerts/RatingStars';
import {AppText} from '../../../components/primitives/AppText';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {editConcertFields} from '../../../database/mutations/updateConcert';
import {ConcertBadge} from './ConcertBadge';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';

const MAX_LARGE_TITLE_LENGTH = 32;

export function ConcertHeadline({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const runMutation = useDatabaseMutation();
  const title = getConcertTitle(concert);
  const subtitle = formatConcertSubtitle(concert);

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
