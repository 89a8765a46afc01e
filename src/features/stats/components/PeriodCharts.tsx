import {daysInWeek, monthsInYear} from 'date-fns/constants';
import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstWeekday} from '@stublight/domain/time/getFirstWeekday';
import {
  getMonthReferenceDate,
  getWeekdayReferenceDate,
} from '../../../i18n/referenceDates';
import {useFormatters} from '../../../i18n/useFormatters';
import {usePlatform} from '../../../platform/PlatformContext';
import {getPeriodCount, sumMonthCounts} from '../periodCounts';
import type {StatsDetails} from '../queries/selectStatsDetails';
import type {StatsOverview} from '../queries/selectStatsOverview';
import {useOpenConcerts} from '../useOpenConcerts';
import {ChartCard} from './ChartCard';

export function MonthChart({
  overview,
}: {
  overview: StatsOverview;
}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const {formatDate} = useFormatters();
  const openConcerts = useOpenConcerts(overview.year);
  const monthCounts = sumMonthCounts(overview.monthCounts, 'month');
  const unknownCount = getPeriodCount(monthCounts, null);
  const bars = range(1, monthsInYear + 1).map(month => {
    const referenceDate = getMonthReferenceDate(month);
    const name = formatDate(referenceDate, 'month');
    return {
      name,
      shortName: formatDate(referenceDate, 'narrowMonth'),
      count: getPeriodCount(monthCounts, month),
      onPress: () => openConcerts({month}, name),
    };
  });
  return (
    <ChartCard
      title={t('byMonth')}
      bars={bars}
      footnote={
        unknownCount > 0 ? t('unknownMonth', {count: unknownCount}) : undefined
      }
    />
  );
}

export function WeekdayChart({
  year,
  weekdayCounts,
}: Pick<StatsDetails, 'year' | 'weekdayCounts'>): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const {formatDate} = useFormatters();
  const openConcerts = useOpenConcerts(year);
  const firstWeekday = getFirstWeekday(usePlatform().deviceInfo.countryCode);
  const unknownCount = getPeriodCount(weekdayCounts, null);
  const bars = range(daysInWeek).map(index => {
    const weekday = (firstWeekday + index) % daysInWeek;
    const referenceDate = getWeekdayReferenceDate(weekday);
    const name = formatDate(referenceDate, 'weekday');
    return {
      name,
      shortName: formatDate(referenceDate, 'shortWeekday'),
      count: getPeriodCount(weekdayCounts, weekday),
      onPress: () => openConcerts({weekday}, name),
    };
  });
  return (
    <ChartCard
      title={t('byWeekday')}
      bars={bars}
      footnote={
        unknownCount > 0 ? t('unknownDay', {count: unknownCount}) : undefined
      }
    />
  );
}
