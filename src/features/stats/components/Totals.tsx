import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {StatCard} from '../../../components/primitives/StatCard';
import {useFormatters} from '../../../i18n/useFormatters';
import {getPeriodCount, type Stats} from '../queries/selectStats';

const HOURS_IN_DAY = 24;
const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

export function Totals({stats}: {stats: Stats}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'totals'});
  const {formatNumber} = useFormatters();
  const {year, concertCount, yearCounts, cityCount} = stats;
  const pairStyle = [
    styles.pair,
    useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE && styles.row,
  ];

  function describeConcertCount(): string {
    if (year === null) return t('since', {year: yearCounts[0]?.period});
    const difference = concertCount - getPeriodCount(yearCounts, year - 1);
    return t(difference < 0 ? 'fewerThan' : 'moreThan', {
      count: Math.abs(difference),
      year: year - 1,
    });
  }

  return (
    <>
      <View style={pairStyle}>
        <StatCard
          label={t('concerts')}
          value={formatNumber(concertCount)}
          caption={describeConcertCount()}
        />
        <StatCard
          label={t('artists')}
          value={formatNumber(stats.artistCount)}
          caption={
            year === null
              ? t('seenLive')
              : t('firstTime', {count: stats.firstSeenArtists.length})
          }
        />
      </View>
      <View style={pairStyle}>
        <StatCard
          label={t('venues')}
          value={formatNumber(stats.venueCount)}
          caption={
            cityCount > 0 ? t('inCities', {count: cityCount}) : undefined
          }
        />
        <StatCard
          label={t('hours')}
          value={formatNumber(stats.totalHours, 1)}
          caption={t('fullDays', {
            count: Math.floor(stats.totalHours / HOURS_IN_DAY),
          })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: {gap: 10},
  row: {flexDirection: 'row'},
});
