import {monthsInYear} from 'date-fns/constants';
import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {Chip} from '../../../components/primitives/Chip';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {getMonthReferenceDate} from '../../../i18n/referenceDates';
import {useFormatters} from '../../../i18n/useFormatters';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {getPeriodCount} from '../periodCounts';
import type {CalendarYear} from '../queries/selectCalendarYears';
import {useOpenConcerts} from '../useOpenConcerts';

/** Keeps the text on a month's tint readable. */
const MAX_TINT_OPACITY = 0.55;

export function CalendarYearCard({
  year,
  concertCount,
  newArtistCount,
  monthCounts,
  maxCount,
}: CalendarYear & {maxCount: number}): ReactElement {
  const {t} = useTranslation('stats');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const {formatDate} = useFormatters();
  const openConcerts = useOpenConcerts(year);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading" style={styles.year}>
          {year}
        </AppText>
        <Chip
          label={t('concertCount', {count: concertCount})}
          onPress={() => openConcerts({}, t('totals.concerts'))}
        />
        {newArtistCount > 0 && (
          <Chip
            label={t('rankings.newArtists.count', {count: newArtistCount})}
            onPress={() =>
              navigation.navigate('Ranking', {kind: 'newArtists', year})
            }
          />
        )}
      </View>
      <View style={styles.months}>
        {range(1, monthsInYear + 1).map(month => {
          const count = getPeriodCount(monthCounts, month);
          const referenceDate = getMonthReferenceDate(month);
          const name = formatDate(referenceDate, 'month');
          return (
            <Touchable
              key={month}
              aria-label={t('charts.bar', {name: `${name} ${year}`, count})}
              disabled={count === 0}
              onPress={() => openConcerts({month}, name)}
              style={[styles.month, isNarrow && styles.wideMonth]}>
              <View
                style={[
                  styles.tint,
                  {opacity: Math.sqrt(count / maxCount) * MAX_TINT_OPACITY},
                ]}
              />
              <AppText variant="caption">
                {formatDate(referenceDate, 'shortMonth')}
              </AppText>
              <AppText variant="cardTitle">{count || '–'}</AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 6, padding: 12, paddingTop: 8},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  year: {flexGrow: 1},
  months: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  month: {
    flexGrow: 1,
    flexBasis: '15%',
    alignItems: 'center',
    overflow: 'hidden',
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.cardElevated,
  },
  wideMonth: {flexBasis: '22%'},
  tint: {position: 'absolute', inset: 0, backgroundColor: colors.accent},
}));
