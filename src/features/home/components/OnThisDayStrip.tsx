import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {
  getArtworkSeed,
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueLabel} from '@stublight/domain/concerts/venueLabels';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {PosterBanner} from '../../../components/artwork/PosterBanner';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {Separator} from '../../../components/primitives/Separator';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {ConcertCover} from '../../attachments/ConcertCover';

export function OnThisDayStrip({
  concerts,
  today,
}: {
  concerts: ResolvedConcert[];
  today: string;
}): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <>
      <Separator label={t('onThisDay')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.strip}>
        {concerts.map(concert => (
          <Card
            key={concert.id}
            onPress={() =>
              navigation.navigate('ConcertDetail', {concertId: concert.id})
            }
            style={styles.card}>
            <PosterBanner
              artwork={<ConcertCover concert={concert} />}
              badge={t('yearsAgo', {
                count: getLocalYear(today) - getLocalYear(concert.localDate),
              })}
              artworkHeight={112}
              palette={getArtworkPalette(getArtworkSeed(concert))}>
              <AppText variant="header" numberOfLines={1}>
                {getConcertTitle(concert)}
              </AppText>
              <AppText variant="caption" numberOfLines={1}>
                {formatVenueLabel(concert)}
              </AppText>
            </PosterBanner>
          </Card>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: {marginHorizontal: -SCREEN_GUTTER},
  strip: {flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_GUTTER},
  card: {flexGrow: 1, width: 220, padding: 0, overflow: 'hidden'},
});
