import {daysInWeek, monthsInYear} from 'date-fns/constants';
import {compact, range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstWeekday} from '@stublight/domain/time/getFirstWeekday';
import {addLocalDays} from '@stublight/domain/time/localDates';
import {useFormatters} from '../../../i18n/useFormatters';
import {usePlatform} from '../../../platform/PlatformContext';
import {buildYearFilter, getPeriodCount, type Stats} from '../selectStats';
import {useOpenConcerts} from '../useOpenConcerts';
import {ChartCard} from './ChartCard';

const MIN_YEAR_BAR_COUNT = 5;
const SAMPLE_SUNDAY = '2023-01-01';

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
    onPress: () => openConcerts(buildYearFilter(year), String(year)),
  }));
  return <ChartCard isScrollable title={t('byYear')} bars={bars} />;
}

export function MonthChart({stats}: {stats: Stats}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const {formatDate} = useFormatters();
  const openConcerts = useOpenConcerts(stats);
  const unknownCount = getPeriodCount(stats.monthCounts, null);
  const bars = range(1, monthsInYear + 1).map(month => {
    const sampleDate = `2023-${String(month).padStart(2, '0')}-01`;
    const name = formatDate(sampleDate, 'month');
    return {
      name,
      shortName: formatDate(sampleDate, 'narrowMonth'),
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
    const sampleDate = addLocalDays(SAMPLE_SUNDAY, weekday);
    const name = formatDate(sampleDate, 'weekday');
    return {
      name,
      shortName: formatDate(sampleDate, 'shortWeekday'),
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
