import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ARTWORK_PALETTES,
  type ArtworkPalette,
} from '@stublight/domain/artwork/palettes';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {Starburst} from '../../../components/artwork/Starburst';
import {RowCard} from '../../../components/lists/RowCard';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {DisplayText} from '../../../components/primitives/DisplayText';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {formatShortYear} from '../../../i18n/formatShortYear';
import {RADII} from '../../../theme/metrics';
import {selectEarlierConcerts} from '../queries/selectEarlierConcerts';

interface TimesSeenCardProps {
  concert: ResolvedConcert;
  palette: ArtworkPalette;
}

export function TimesSeenCard({
  concert,
  palette,
}: TimesSeenCardProps): ReactElement | null {
  const {t} = useTranslation('concertDay', {keyPrefix: 'timesSeen'});
  const navigation = useAppNavigation();
  const artistId = concert.headliner.id;
  const earlierConcerts = useTimeDependentQuery(
    selectEarlierConcerts,
    artistId,
    concert.startAt,
  );
  if (earlierConcerts === undefined) return null;
  const {count, first, latestYears} = earlierConcerts;
  const openArtist = (): void => navigation.navigate('Artist', {artistId});
  const seal = (
    <Starburst size={44} palette={ARTWORK_PALETTES.yolk} fill="primary">
      <DisplayText aria-hidden maxFontSize={19} maxWidth={32}>
        {String(count + 1)}
      </DisplayText>
    </Starburst>
  );

  if (first === undefined)
    return (
      <RowCard
        leading={seal}
        title={t('firstTitle')}
        subtitle={t('firstSubtitle', {name: concert.headliner.name})}
        onPress={openArtist}
      />
    );
  return (
    <Card onPress={openArtist} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="cardTitle">
          {t('title', {count: count + 1, ordinal: true})}
        </AppText>
        <AppText variant="caption" color="textSubtle" style={styles.caption}>
          {t('first', {
            venueName: first.venue.name,
            year: getLocalYear(first.localDate),
          })}
        </AppText>
      </View>
      <View aria-hidden style={styles.years}>
        {latestYears.map((year, index) => (
          <PaletteSurface
            key={index}
            palette={palette}
            fill={index % 2 === 0 ? 'primary' : 'secondary'}
            style={styles.year}>
            <DisplayText maxFontSize={12}>{formatShortYear(year)}</DisplayText>
          </PaletteSurface>
        ))}
        {seal}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, paddingTop: 12, paddingBottom: 8},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  caption: {flexShrink: 1},
  years: {flexDirection: 'row', alignItems: 'center', gap: 5},
  year: {
    flexShrink: 1,
    width: 34,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    transform: [{rotate: '-8deg'}],
  },
});
