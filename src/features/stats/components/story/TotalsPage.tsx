import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {Starburst} from '../../../../components/artwork/Starburst';
import {AppText} from '../../../../components/primitives/AppText';
import {DisplayText} from '../../../../components/primitives/DisplayText';
import {useFormatters} from '../../../../i18n/useFormatters';
import {formatYearComparison} from '../../formatYearComparison';
import {listTotals} from '../../listTotals';
import {Sticker} from './Sticker';
import {StoryLayout} from './StoryLayout';
import type {StoryPageProps} from './StoryPageProps';

const TILT_DEGREES = [-3, 2, 2, -2];

export function TotalsPage({review, palette}: StoryPageProps): ReactElement {
  const {year, concertCount, yearCounts, firstConcert} = review;
  const {t} = useTranslation('stats', {keyPrefix: 'review.totals'});
  const formatters = useFormatters();
  const totals = listTotals(review, formatters);
  return (
    <StoryLayout
      palette={palette}
      title={t('title')}
      caption={formatYearComparison(yearCounts, year)}
      footnote={
        firstConcert && t('footnote', {name: getConcertTitle(firstConcert)})
      }>
      <View accessible>
        <Starburst
          size={250}
          palette={palette}
          fill="dark"
          style={styles.starburst}>
          <DisplayText
            maxFontSize={100}
            maxWidth={190}
            style={{color: palette.primary}}>
            {formatters.formatNumber(concertCount)}
          </DisplayText>
          <DisplayText maxFontSize={26} style={styles.unit}>
            {t('concerts', {count: concertCount})}
          </DisplayText>
        </Starburst>
      </View>
      <View style={styles.totals}>
        {totals.map(({label, value}, index) => (
          <Sticker
            key={label}
            palette={palette}
            tiltDegrees={TILT_DEGREES[index] ?? 0}
            style={[styles.total, totals.length % 2 === 0 && styles.halfWidth]}>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="overline">{label}</AppText>
          </Sticker>
        ))}
      </View>
    </StoryLayout>
  );
}

const styles = StyleSheet.create({
  starburst: {transform: [{rotate: '-6deg'}]},
  unit: {marginTop: -12, marginBottom: 12},
  totals: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 14,
    marginTop: 12,
  },
  halfWidth: {flexBasis: '40%'},
  total: {flexGrow: 1, alignItems: 'center'},
});
