import {compact, mean} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConcertGroup} from '@stublight/domain/concerts/festivalEditions';
import {useTheme} from '../../theme/ThemeContext';
import {RatingStars} from './RatingStars';
import {StubText} from './StubText';

/** The mean rating in a stub's ink, or the status if no concert was attended. */
export function StubOutcome({
  concerts,
}: {
  concerts: ConcertGroup;
}): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (concerts.every(({status}) => status !== 'attended'))
    return (
      <StubText variant="stubValue">
        {t(`status.${concerts[0].status}`)}
      </StubText>
    );
  const ratings = compact(concerts.map(concert => concert.rating));
  if (ratings.length === 0) return null;
  return (
    <RatingStars
      rating={Math.round(mean(ratings))}
      size={11}
      inkColor={colors.text}
    />
  );
}
