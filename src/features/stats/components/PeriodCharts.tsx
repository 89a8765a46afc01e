import {daysInWeek, monthsInYear} from 'date-fns/constants';
import {compact, range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstWeekday} from '@stublight/domain/time/getFirstWeekday';
import {
  getMonthReferenceDate,
  getWeekdayReferenceDate,
} from '../../../i18n/referenceDates';
import {useFormatters} from '../../../i18n/useFormatters';
import {usePlatform} from '../../../platform/PlatformContext';
import {
  buildStatsFilter,
  getPeriodCount,
  type Stats,
} from '../queries/selectStats';
import {useOpenConcerts} from '../useOpenConcerts';
import {ChartCard} from './ChartCard';

const MIN_YEAR_BAR_COUNT = 5;

export function YearChart({stats}: {stats: Stats}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const openConcerts = useOpenConcerts(stats);
  const years = compact(stats.yearCounts.map(count => count.period));
  const endYear = Math.max(...years) + 1;
  const bars = range(
    Math.min(...years, endYear - MIN_YEAR_BAR_COUNT),
    endYear,
  ).map(year => ({
    name: String(year),
    shortName: `’${String(year).slice(2)}`,
    count: getPeriodCount(stats.yearCounts, year),
    onPress: () => openConcerts(buildStatsFilter(year), String(year)),
  }));
  return <ChartCard isScrollable title={t('byYear')} bars={bars} />;
}

export function MonthChart({stats}: {stats: Stats}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const {formatDate} = useFormatters();
  const openConcerts = useOpenConcerts(stats);
  const unknownCount = getPeriodCount(stats.monthCounts, null);
  const bars = range(1, monthsInYear + 1).map(month => {
    const referenceDate = getMonthReferenceDate(month);
    const name = formatDate(referenceDate, 'month');
    return {
      name,
      shortName: formatDate(referenceDate, 'narrowMonth'),
      count: getPeriodCount(stats.monthCounts, month),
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

export function WeekdayChart({stats}: {stats: Stats}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const {formatDate} = useFormatters();
  const openConcerts = useOpenConcerts(stats);
  const firstWeekday = getFirstWeekday(usePlatform().deviceInfo.countryCode);
  const unknownCount = getPeriodCount(stats.weekdayCounts, null);
  const bars = range(daysInWeek).map(index => {
    const weekday = (firstWeekday + index) % daysInWeek;
    const referenceDate = getWeekdayReferenceDate(weekday);
    const name = formatDate(referenceDate, 'weekday');
    return {
      name,
      shortName: formatDate(referenceDate, 'shortWeekday'),
      count: getPeriodCount(stats.weekdayCounts, weekday),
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
