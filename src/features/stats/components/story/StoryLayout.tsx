import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Path, Svg} from 'react-native-svg';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';
import {useIsNarrowLayout} from '../../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../../components/primitives/AppText';
import {DisplayText} from '../../../../components/primitives/DisplayText';
import {MOTION_DURATION_MS, SCREEN_GUTTER} from '../../../../theme/metrics';

interface StoryLayoutProps {
  palette: ArtworkPalette;
  title?: string;
  caption?: string;
  footnote?: string;
}

/** A title, an illustration that pops in unless motion is reduced, and a caption on a slanted band. */
export function StoryLayout({
  palette,
  title,
  caption,
  footnote,
  children,
}: PropsWithChildren<StoryLayoutProps>): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const scale = useSharedValue(useReducedMotion() ? 1 : 0.9);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  useEffect(
    () => scale.set(withTiming(1, {duration: MOTION_DURATION_MS})),
    [scale],
  );

  return (
    <>
      {title ? (
        <DisplayText
          role="heading"
          maxFontSize={isNarrow ? 34 : 44}
          style={styles.title}>
          {title}
        </DisplayText>
      ) : null}
      <Animated.View style={[styles.illustration, entryStyle]}>
        {children}
      </Animated.View>
      <View aria-hidden style={styles.slant}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 10 10"
          preserveAspectRatio="none">
          <Path d="M0 9L10 0V10H0Z" fill={palette.dark} />
        </Svg>
      </View>
      <PaletteSurface palette={palette} fill="dark" style={styles.band}>
        {caption ? (
          <AppText
            variant="subheading"
            numberOfLines={isNarrow ? 6 : 3}
            style={styles.caption}>
            {caption}
          </AppText>
        ) : null}
        {footnote ? (
          <AppText variant="caption" style={{color: palette.primary}}>
            {footnote}
          </AppText>
        ) : null}
      </PaletteSurface>
    </>
  );
}

const styles = StyleSheet.create({
  title: {zIndex: 1, paddingHorizontal: SCREEN_GUTTER},
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 12,
  },
  slant: {height: 30, marginBottom: -1},
  band: {gap: 4, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 8},
  caption: {marginTop: 10},
});
