import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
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
  const dayCount = useDaysUntil(concert);
  return (
    <>
      <AppText variant="label">
        {formatConcertDate(
          concert,
          dayCount < MIN_DAY_COUNT_WITH_YEAR ? 'upcoming' : 'medium',
        )}
      </AppText>
      <AppText variant="caption" color="textSubtle">
        {formatDaysUntil(dayCount)}
      </AppText>
    </>
  );
}

function DateAndOutcome({concert}: {concert: ResolvedConcert}): ReactElement {
  const {t} = useTranslation();
  const {formatConcertDate} = useFormatters();
  return (
    <>
      <AppText variant="label">{formatConcertDate(concert)}</AppText>
      {concert.rating > 0 && <RatingStars rating={concert.rating} />}
      {concert.status !== 'attended' && (
        <AppText variant="caption" color="warning">
          {t(`status.${concert.status}`)}
        </AppText>
      )}
    </>
  );
}

interface ConcertRowProps {
  concert: ResolvedConcert;
  /** Replaces the venue's name, where the list is about one venue. */
  locationText?: string;
  /** Replaces opening the concert. */
  onPress?: (concert: ResolvedConcert) => void;
}

export const ConcertRow = memo(function ConcertRow({
  concert,
  locationText,
  onPress,
}: ConcertRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const title = getConcertTitle(concert);
  const openConcert = (): void =>
    navigation.push('ConcertDetail', {concertId: concert.id});

  return (
    <Card
      onPress={onPress ? () => onPress(concert) : openConcert}
      style={styles.card}>
      <ConcertImage concert={concert} size={56} />
      <View style={[styles.body, !isNarrow && styles.wideBody]}>
        <View style={[styles.column, !isNarrow && styles.wideNames]}>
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
          <View style={styles.line}>
            <Icon name="map-marker" size={14} color="textSubtle" />
            <AppText
              variant="caption"
              color="textSubtle"
              numberOfLines={1}
              style={styles.text}>
              {locationText || concert.venue.name}
            </AppText>
          </View>
        </View>
        <View
          style={
            isNarrow ? styles.narrowDate : [styles.column, styles.wideDate]
          }>
          {concert.status === 'upcoming' ? (
            <UpcomingDate concert={concert} />
          ) : (
            <DateAndOutcome concert={concert} />
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 14, padding: 12},
  body: {flex: 1, gap: 4},
  wideBody: {flexDirection: 'row', alignItems: 'center', gap: 10},
  column: {gap: 4},
  wideNames: {flex: 1},
  wideDate: {minHeight: 42, alignItems: 'flex-end'},
  narrowDate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: 4},
  text: {flexShrink: 1},
});
