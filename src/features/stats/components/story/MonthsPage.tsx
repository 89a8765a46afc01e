import {monthsInYear} from 'date-fns/constants';
import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DisplayText} from '../../../../components/primitives/DisplayText';
import {getMonthReferenceDate} from '../../../../i18n/referenceDates';
import {useFormatters} from '../../../../i18n/useFormatters';
import {getPeriodCount, sumMonthCounts} from '../../periodCounts';
import {Sticker} from './Sticker';
import {StoryLayout} from './StoryLayout';
import type {StoryPageProps} from './StoryPageProps';

const MAX_BAR_HEIGHT = 250;

export function MonthsPage({review, palette}: StoryPageProps): ReactElement {
  const {t} = useTranslation('stats');
  const {formatDate} = useFormatters();
  const counts = sumMonthCounts(review.monthCounts, 'month');
  const months = range(1, monthsInYear + 1).map(month => ({
    name: formatDate(getMonthReferenceDate(month), 'month'),
    initial: formatDate(getMonthReferenceDate(month), 'narrowMonth'),
    count: getPeriodCount(counts, month),
  }));
  const maxCount = Math.max(...months.map(({count}) => count));
  const busiestMonths = months.filter(({count}) => count === maxCount);
  const activeMonths = months.filter(({count}) => count > 0);

  return (
    <StoryLayout
      palette={palette}
      title={t('review.months.title')}
      caption={
        busiestMonths.length === 1
          ? t('review.months.busiest', {
              name: busiestMonths[0]?.name,
              count: maxCount,
            })
          : t('review.months.active', {count: activeMonths.length})
      }
      footnote={
        review.longestStreak &&
        t('review.months.streak', {count: review.longestStreak.dayCount})
      }>
      <Sticker palette={palette} tiltDegrees={-2} style={styles.sticker}>
        <View
          role="img"
          aria-label={activeMonths
            .map(({name, count}) => t('charts.bar', {name, count}))
            .join(', ')}
          style={styles.chart}>
          {months.map(({name, initial, count}) => (
            <View key={name} style={styles.month}>
              {count > 0 && (
                <DisplayText maxFontSize={14}>{String(count)}</DisplayText>
              )}
              <View
                style={[
                  styles.bar,
                  {
                    height: (count / maxCount) * MAX_BAR_HEIGHT,
                    backgroundColor:
                      count === maxCount ? palette.primary : palette.dark,
                  },
                ]}
              />
              <DisplayText maxFontSize={13}>{initial}</DisplayText>
            </View>
          ))}
        </View>
      </Sticker>
    </StoryLayout>
  );
}

const styles = StyleSheet.create({
  sticker: {alignSelf: 'stretch', paddingVertical: 18},
  chart: {flexDirection: 'row', alignItems: 'flex-end', gap: 4},
  month: {flex: 1, alignItems: 'center', gap: 6},
  bar: {alignSelf: 'stretch', minHeight: 3, borderRadius: 6},
});
