import {uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {buildStarPath} from '@stublight/domain/artwork/pathData';
import {
  formatEditionTitle,
  type FestivalEdition,
  type FestivalSummary,
} from '@stublight/domain/concerts/festivalEditions';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {
  formatVenueAndCity,
  isVenueNamedAfterFestival,
} from '@stublight/domain/concerts/venueLabels';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {
  formatFestivalDates,
  formatFestivalSize,
} from '../../../components/concerts/formatFestival';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {DisplayText} from '../../../components/primitives/DisplayText';
import {useFormatters} from '../../../i18n/useFormatters';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';
import {HangingPass} from './HangingPass';
import {Wristband} from './Wristband';

const BURST_PATH = buildStarPath([190, 190], 16, 190, 140);
const PASS_COLUMN_WIDTH = 160;
const MAX_LARGE_TITLE_LENGTH = 20;

interface FestivalHeroProps {
  edition: FestivalEdition;
  days: ResolvedConcert[];
  summary: FestivalSummary;
}

/** It is shared as an image, so it names no companion. */
export function FestivalHero({
  edition,
  days,
  summary,
}: FestivalHeroProps): ReactElement {
  const {colors} = useTheme();
  const formatters = useFormatters();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const {width} = useWindowDimensions();
  const palette = getArtworkPalette(edition);
  const title = formatEditionTitle(edition);
  const locations = days.map(day =>
    isVenueNamedAfterFestival(day) ? day.venue.city : formatVenueAndCity(day),
  );
  const dates = formatFestivalDates(
    edition.firstDate,
    edition.lastDate,
    formatters,
  );
  return (
    <View style={{backgroundColor: colors.background}}>
      <PaletteSurface
        palette={palette}
        fill="dark"
        style={[
          styles.hero,
          !isNarrow && styles.wideHero,
          {paddingTop: insets.top + 66},
        ]}>
        <Svg aria-hidden width={380} height={380} style={styles.burst}>
          <Path d={BURST_PATH} fill={palette.primary} opacity={0.14} />
        </Svg>
        <HangingPass edition={edition} footer={dates} />
        <View style={[styles.text, !isNarrow && styles.wideText]}>
          <DisplayText
            role="heading"
            maxFontSize={title.length > MAX_LARGE_TITLE_LENGTH ? 26 : 36}
            maxWidth={
              width - 2 * SCREEN_GUTTER - (isNarrow ? 0 : PASS_COLUMN_WIDTH)
            }>
            {title}
          </DisplayText>
          <AppText variant="caption" numberOfLines={3}>
            {uniq(locations).join(' · ')}
          </AppText>
        </View>
      </PaletteSurface>
      <Wristband
        palette={palette}
        text={`${dates} · ${formatFestivalSize(summary)}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: 16,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: 44,
    overflow: 'hidden',
  },
  wideHero: {flexDirection: 'row-reverse', alignItems: 'flex-end'},
  burst: {position: 'absolute', top: 10, right: -90},
  text: {gap: 6},
  wideText: {flex: 1},
});
