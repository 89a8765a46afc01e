import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {buildYearFilter} from '@stublight/domain/concerts/concertFilter';
import {parsePartialDate} from '@stublight/domain/concerts/concertSchedule';
import {getLastDate, type DateSpan} from '@stublight/domain/stats/dateSpans';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {convertDistance} from '@stublight/domain/weather/weatherUnits';
import {getMonthReferenceDate} from '../../../i18n/referenceDates';
import {useFormatters} from '../../../i18n/useFormatters';
import {useUnits} from '../../../store/hooks';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {findBusiestMonth} from '../periodCounts';
import type {StatsOverview} from '../queries/selectStatsOverview';
import {useOpenConcerts} from '../useOpenConcerts';
import {RecordStub, type RecordStubProps} from './RecordStub';

export function Records({
  overview,
}: {
  overview: StatsOverview;
}): ReactElement | null {
  const {year, longestGap, longestStreak, furthestVenue} = overview;
  const {t} = useTranslation('stats', {keyPrefix: 'records'});
  const {formatDate, formatNumber} = useFormatters();
  const units = useUnits();
  const openConcerts = useOpenConcerts(year);
  const busiestMonth = findBusiestMonth(overview.monthCounts);

  function formatMonth(date: string): string {
    const {localDate, datePrecision} = parsePartialDate(date);
    return formatDate(
      localDate,
      datePrecision === 'year' ? 'year' : 'shortMonthYear',
    );
  }

  function describeSpan(
    {fromDate, toDate, dayCount}: DateSpan,
    label: string,
  ): Omit<RecordStubProps, 'paletteName'> {
    const [fromYear, toYear] = [fromDate, toDate].map(getLocalYear);
    return {
      label,
      value: formatNumber(dayCount),
      unit: t('days', {count: dayCount}),
      footnote:
        fromYear === toYear
          ? t('from', {month: formatMonth(fromDate)})
          : t('years', {fromYear, toYear}),
      onPress: () =>
        openConcerts(
          {
            fromDate: parsePartialDate(fromDate).localDate,
            toDate: getLastDate(toDate),
          },
          label,
        ),
    };
  }

  const records = compact<RecordStubProps | undefined>([
    longestGap && {
      ...describeSpan(longestGap, t('longestGap')),
      ...(!longestGap.isExact && {
        value: t('atLeast', {count: longestGap.dayCount}),
      }),
      paletteName: 'violet',
    },
    busiestMonth && {
      label: t('busiestMonth'),
      value: formatNumber(busiestMonth.concertCount),
      unit: t('concerts'),
      footnote: `${formatDate(getMonthReferenceDate(busiestMonth.month), 'shortMonth')} ${busiestMonth.year}`,
      paletteName: 'yolk',
      onPress: () =>
        openConcerts(
          {...buildYearFilter(busiestMonth.year), month: busiestMonth.month},
          t('busiestMonth'),
        ),
    },
    furthestVenue && {
      label: t('furthestConcert'),
      value: formatNumber(convertDistance(furthestVenue.distanceKm, units)),
      unit: t(`distanceUnit.${units}`),
      footnote: furthestVenue.city || furthestVenue.name,
      paletteName: 'lagoon',
      onPress: () =>
        openConcerts({venueIds: [furthestVenue.id]}, furthestVenue.name),
    },
    longestStreak && {
      ...describeSpan(longestStreak, t('longestStreak')),
      footnote: formatMonth(longestStreak.fromDate),
      paletteName: 'candy',
    },
  ]);
  if (records.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.records}>
      {records.map(record => (
        <RecordStub key={record.label} {...record} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, marginHorizontal: -SCREEN_GUTTER},
  records: {flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_GUTTER},
});
