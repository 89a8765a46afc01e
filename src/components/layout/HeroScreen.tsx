import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {ArtworkBanner} from '../artwork/ArtworkBanner';
import {StatusBarScrim} from '../artwork/Scrim';
import {HeroLayout, type HeroLayoutProps} from './HeroLayout';

const PARALLAX_RATIO = 0.45;

interface HeroScreenProps extends Omit<HeroLayoutProps, 'renderHero'> {
  /** Fills the hero. */
  artwork: ReactNode;
  /** Lies on the foot of the artwork, with the dark tokens. */
  heroContent: ReactNode;
}

function Parallax({
  scrollY,
  children,
}: PropsWithChildren<{scrollY: SharedValue<number>}>): ReactElement {
  const ratio = useReducedMotion() ? 0 : PARALLAX_RATIO;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{translateY: Math.max(0, scrollY.get()) * ratio}],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, parallaxStyle]}>
      {children}
    </Animated.View>
  );
}

export function HeroScreen({
  artwork,
  heroContent,
  ...layoutProps
}: HeroScreenProps): ReactElement {
  const {isDark} = useTheme();
  return (
    <HeroLayout
      {...layoutProps}
      renderHero={scrollY => (
        <ArtworkBanner
          artwork={
            <Parallax scrollY={scrollY}>
              {artwork}
              <StatusBarScrim />
            </Parallax>
          }
          style={[styles.hero, !isDark && styles.lightHero]}
          contentStyle={styles.heroContent}>
          {heroContent}
        </ArtworkBanner>
      )}
    />
  );
}

const styles = StyleSheet.create({
  hero: {minHeight: 340, paddingTop: 150},
  lightHero: {
    marginBottom: 16,
    borderBottomLeftRadius: 24,
    borderBottomRightRadius: 24,
  },
  heroContent: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: 12},
});
