import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {
  summarizeFestival,
  type ConcertGroup,
} from '@stublight/domain/concerts/festivalEditions';
import {getArtworkSeed} from '@stublight/domain/concerts/resolvedConcert';
import {useFormatters} from '../../i18n/useFormatters';
import {RADII} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {GeneratedArtwork} from '../artwork/GeneratedArtwork';
import {PaletteSurface} from '../artwork/PaletteSurface';
import {Perforation} from '../artwork/Perforation';
import {Icon} from '../primitives/Icon';
import {formatFestivalSize, formatGroupDates} from './formatFestival';
import {StubOutcome} from './StubOutcome';
import {StubText} from './StubText';

/** All the days of a festival edition, as one item of a list. */
export function FestivalCard({days}: {days: ConcertGroup}): ReactElement {
  const {t} = useTranslation('festivals');
  const {isDark} = useTheme();
  const formatters = useFormatters();
  const seed = getArtworkSeed(days[0]);
  const palette = getArtworkPalette(seed);
  return (
    <View style={styles.card}>
      <View style={styles.artwork}>
        <GeneratedArtwork {...seed} />
      </View>
      <Perforation isVertical lineColor="transparent" notchSize={10} />
      <PaletteSurface
        palette={palette}
        fill={isDark ? 'light' : 'dark'}
        style={styles.body}>
        <View style={styles.line}>
          <StubText variant="stubValue" style={styles.text}>
            {`${t('title')} · ${formatGroupDates(days, formatters)}`}
          </StubText>
          <Icon name="chevron-right" size={16} />
        </View>
        <StubText variant="stubTitle">{seed.name}</StubText>
        <View style={styles.line}>
          <StubText variant="caption" style={styles.text}>
            {formatFestivalSize(summarizeFestival(days))}
          </StubText>
          <StubOutcome concerts={days} />
        </View>
      </PaletteSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 76,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  artwork: {width: 76},
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flex: 1},
});
