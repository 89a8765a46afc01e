import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {DarkThemeScope, useTheme} from '../../theme/ThemeContext';
import {ArtworkBanner} from '../artwork/ArtworkBanner';
import {StatusBarScrim} from '../artwork/Scrim';
import {HeroToolbar} from './HeroToolbar';
import {ScreenFooter} from './ScreenFooter';

const PARALLAX_RATIO = 0.45;

interface HeroScreenProps {
  /** Appears in the toolbar once the hero has scrolled away. */
  title: string;
  /** Fills the hero. */
  artwork: ReactNode;
  /** Lies on the foot of the artwork, with the dark tokens. */
  heroContent: ReactNode;
  /** `IconButton`s of the overlay variant. */
  toolbarActions?: ReactNode;
  footer?: ReactNode;
}

export function HeroScreen({
  title,
  artwork,
  heroContent,
  toolbarActions,
  footer,
  children,
}: PropsWithChildren<HeroScreenProps>): ReactElement {
  const {isDark} = useTheme();
  const isFocused = useIsFocused();
  const parallaxRatio = useReducedMotion() ? 0 : PARALLAX_RATIO;
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollY.set(event.contentOffset.y),
  );
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{translateY: Math.max(0, scrollY.get()) * parallaxRatio}],
  }));

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <DarkThemeScope>
        <HeroToolbar title={title} scrollY={scrollY}>
          {toolbarActions}
        </HeroToolbar>
      </DarkThemeScope>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <ArtworkBanner
          artwork={
            <Animated.View style={[StyleSheet.absoluteFill, parallaxStyle]}>
              {artwork}
              <StatusBarScrim />
            </Animated.View>
          }
          style={[styles.hero, !isDark && styles.lightHero]}
          contentStyle={styles.heroContent}>
          {heroContent}
        </ArtworkBanner>
        <View style={styles.content}>{children}</View>
      </Animated.ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  hero: {minHeight: 340, paddingTop: 150},
  lightHero: {
    marginBottom: 16,
    borderBottomLeftRadius: 24,
    borderBottomRightRadius: 24,
  },
  heroContent: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: 12},
  content: {gap: 16, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 24},
});
