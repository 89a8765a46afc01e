import {compact} from 'es-toolkit';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {
  getArtworkSeed,
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {Perforation} from '../../../components/artwork/Perforation';
import {ConcertImage} from '../../../components/concerts/ConcertImage';
import {RatingInput} from '../../../components/concerts/RatingStars';
import {useDaysUntil} from '../../../components/concerts/useDaysUntil';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {countConcerts} from '../../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {useFormatters} from '../../../i18n/useFormatters';
import {RADII} from '../../../theme/metrics';

interface RatingTicketProps {
  concert: ResolvedConcert;
  rating: number;
  onChangeRating: (rating: number) => void;
}

/** Asks how the concert was. Its children stand below the stars. */
export function RatingTicket({
  concert,
  rating,
  onChangeRating,
  children,
}: PropsWithChildren<RatingTicketProps>): ReactElement {
  const {t} = useTranslation('concertDay', {keyPrefix: 'morningAfter'});
  const {formatConcertDate} = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const wasYesterday = useDaysUntil(concert) === -1;
  const filter: ConcertFilter = {
    statuses: ['attended'],
    maxStartAt: concert.startAt,
  };
  const ordinal = useTimeDependentQuery(countConcerts, filter);
  const palette = getArtworkPalette(getArtworkSeed(concert));
  const overline = compact([
    wasYesterday ? t('lastNight') : formatConcertDate(concert, 'upcoming'),
    ordinal && t('concertNumber', {number: ordinal}),
  ]).join(' · ');

  return (
    <View style={styles.ticket}>
      <PaletteSurface palette={palette} fill="dark" style={styles.question}>
        <View style={styles.text}>
          <AppText variant="overline" color="emphasis">
            {overline}
          </AppText>
          <AppText role="heading" variant="heading" numberOfLines={4}>
            {t('question', {title: getConcertTitle(concert)})}
          </AppText>
        </View>
        {!isNarrow && (
          <View style={[styles.frame, {backgroundColor: palette.light}]}>
            <ConcertImage concert={concert} size={74} />
          </View>
        )}
      </PaletteSurface>
      <Perforation lineColor={palette.dark} />
      <PaletteSurface palette={palette} fill="light" style={styles.stub}>
        <RatingInput rating={rating} size={48} onChange={onChangeRating} />
        {children}
      </PaletteSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {overflow: 'hidden', borderRadius: RADII.ticket},
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    paddingVertical: 15,
  },
  text: {flex: 1, gap: 4},
  frame: {padding: 3, borderRadius: 15, transform: [{rotate: '5deg'}]},
  stub: {alignItems: 'center', paddingVertical: 8},
});
