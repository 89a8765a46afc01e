import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {ScrollScreen} from '../../components/layout/Screen';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {useIsPremium} from '../../store/hooks';
import {RADII} from '../../theme/metrics';
import {LockedYear} from './components/LockedYear';
import {StatsEmptyState} from './components/StatsEmptyState';
import {Story} from './components/story/Story';
import {selectYearReview} from './queries/selectYearReview';

export function YearInReviewScreen({
  route,
}: ScreenProps<'YearInReview'>): ReactElement {
  const {year} = route.params;
  const {t} = useTranslation('stats', {keyPrefix: 'review'});
  const isPremium = useIsPremium();
  const review = useTimeDependentQuery(selectYearReview, year);
  const hasConcerts = review !== undefined && review.concertCount > 0;
  if (hasConcerts && isPremium) return <Story review={review} />;

  return (
    <ScrollScreen title={t('title')} backButton="close">
      {review === undefined && (
        <Skeleton>
          <SkeletonBlock height={560} borderRadius={RADII.ticket} />
        </Skeleton>
      )}
      {review?.concertCount === 0 && <StatsEmptyState />}
      {hasConcerts && (
        <LockedYear year={year} concertCount={review.concertCount} />
      )}
    </ScrollScreen>
  );
}
