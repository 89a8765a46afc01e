import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {ArtworkBanner} from '../../../components/artwork/ArtworkBanner';
import {AppText} from '../../../components/primitives/AppText';
import {Separator} from '../../../components/primitives/Separator';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {RADII, SCREEN_GUTTER} from '../../../theme/metrics';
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
          <Touchable
            key={concert.id}
            onPress={() =>
              navigation.navigate('ConcertDetail', {concertId: concert.id})
            }
            style={styles.card}>
            <ArtworkBanner
              artwork={<ConcertCover concert={concert} />}
              badge={t('yearsAgo', {
                count: getLocalYear(today) - getLocalYear(concert.localDate),
              })}
              scrimOpacity={0.75}
              style={styles.banner}>
              <AppText variant="subheading" numberOfLines={1}>
                {getConcertTitle(concert)}
              </AppText>
              <AppText variant="caption" numberOfLines={1}>
                {concert.venue.name}
              </AppText>
            </ArtworkBanner>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: {marginHorizontal: -SCREEN_GUTTER},
  strip: {flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_GUTTER},
  card: {flexGrow: 1, width: 220},
  banner: {borderRadius: RADII.card},
});
