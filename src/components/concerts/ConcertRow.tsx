import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueLabel} from '@stublight/domain/concerts/venueLabels';
import {useFormatters} from '../../i18n/useFormatters';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';
import {AppText} from '../primitives/AppText';
import {Card} from '../primitives/Card';
import {Icon} from '../primitives/Icon';
import {useAppNavigation} from '../useAppNavigation';
import {ConcertImage} from './ConcertImage';
import {formatDaysUntil} from './formatTimeUntil';
import {RatingStars} from './RatingStars';
import {useDaysUntil} from './useDaysUntil';

/** From this many days ahead, a date without its year would be ambiguous. */
const MIN_DAY_COUNT_WITH_YEAR = 300;

function UpcomingDate({concert}: {concert: ResolvedConcert}): ReactElement {
  const {formatConcertDate} = useFormatters();
  const needsYear = useDaysUntil(concert) >= MIN_DAY_COUNT_WITH_YEAR;
  return (
    <AppText variant="label">
      {formatConcertDate(concert, needsYear ? 'medium' : 'upcoming')}
    </AppText>
  );
}

function DaysUntil({concert}: {concert: ResolvedConcert}): ReactElement {
  const dayCount = useDaysUntil(concert);
  return (
    <AppText variant="caption" color="textSubtle">
      {formatDaysUntil(dayCount)}
    </AppText>
  );
}

function Outcome({concert}: {concert: ResolvedConcert}): ReactElement | null {
  const {t} = useTranslation();
  const {status, rating} = concert;
  if (status === 'upcoming') return <DaysUntil concert={concert} />;
  if (status === 'attended')
    return rating > 0 ? <RatingStars rating={rating} /> : null;
  return (
    <AppText variant="caption" color="warning">
      {t(`status.${status}`)}
    </AppText>
  );
}

interface ConcertRowProps {
  concert: ResolvedConcert;
  /** Replaces the venue's name, where the list is about one venue. */
  locationText?: string;
  /** Replaces opening the concert. */
  onPress?: (concert: ResolvedConcert) => void;
}

/** Each query returns new objects, so the row compares its props by value. */
export const ConcertRow = memo(function ConcertRow({
  concert,
  locationText,
  onPress,
}: ConcertRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const {formatConcertDate} = useFormatters();
  const title = getConcertTitle(concert);
  const date =
    concert.status === 'upcoming' ? (
      <UpcomingDate concert={concert} />
    ) : (
      <AppText variant="label">{formatConcertDate(concert)}</AppText>
    );
  const openConcert = (): void =>
    navigation.push('ConcertDetail', {concertId: concert.id});

  return (
    <Card
      onPress={onPress ? () => onPress(concert) : openConcert}
      style={styles.card}>
      <ConcertImage concert={concert} size={56} />
      <View style={styles.body}>
        <View style={styles.row}>
          <View style={styles.line}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.text}>
              {title}
            </AppText>
            {concert.favourite && (
              <View role="img" aria-label={t('favourite')}>
                <Icon name="heart" size={14} color="warning" />
              </View>
            )}
          </View>
          {!isNarrow && date}
        </View>
        <View style={styles.row}>
          <View style={styles.line}>
            <Icon name="map-marker" size={14} color="textSubtle" />
            <AppText
              variant="caption"
              color="textSubtle"
              numberOfLines={1}
              style={styles.text}>
              {locationText || formatVenueLabel(concert)}
            </AppText>
          </View>
          {!isNarrow && <Outcome concert={concert} />}
        </View>
        {isNarrow && (
          <View style={styles.narrowDate}>
            {date}
            <Outcome concert={concert} />
          </View>
        )}
      </View>
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 14, padding: 12},
  body: {flex: 1, gap: 4},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  narrowDate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  line: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4},
  text: {flexShrink: 1},
});
