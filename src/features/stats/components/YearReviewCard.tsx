import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {TicketFanRow} from '../../../components/lists/TicketFanRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useClockValue} from '../../../components/useClockValue';
import type {PeriodCount} from '../../../database/queries/periodQueries';

/** Until this month, the review on offer is that of the year before. */
const FIRST_REVIEW_MONTH = 12;

interface YearReviewCardProps {
  selectedYear: number | null;
  yearCounts: PeriodCount[];
}

function getDefaultYear(yearCounts: PeriodCount[], today: string): number {
  const years = compact(yearCounts.map(count => count.period));
  const finishedYears = years.filter(
    year => `${year}-${FIRST_REVIEW_MONTH}` <= today,
  );
  return Math.max(...(finishedYears.length > 0 ? finishedYears : years));
}

export function YearReviewCard({
  selectedYear,
  yearCounts,
}: YearReviewCardProps): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'review'});
  const navigation = useAppNavigation();
  const today = useClockValue(getDeviceLocalDate);
  const year = selectedYear ?? getDefaultYear(yearCounts, today);
  return (
    <TicketFanRow
      title={t('cardTitle', {year})}
      subtitle={t('cardSubtitle')}
      onPress={() => navigation.navigate('YearInReview', {year})}
    />
  );
}
