import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {HeroToolbar} from './HeroToolbar';
import {ScreenFooter} from './ScreenFooter';

export interface HeroLayoutProps extends PropsWithChildren {
  /** Appears in the toolbar once the hero has scrolled away. */
  title: string;
  renderHero: (scrollY: SharedValue<number>) => ReactNode;
  toolbarActions?: ReactNode;
  footer?: ReactNode;
}

/** A scrolling screen whose dark hero lies under the status bar and a floating toolbar. */
export function HeroLayout({
  title,
  renderHero,
  toolbarActions,
  footer,
  children,
}: HeroLayoutProps): ReactElement {
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollY.set(event.contentOffset.y),
  );
  return (
    <View style={styles.screen}>
      <HeroToolbar title={title} scrollY={scrollY}>
        {toolbarActions}
      </HeroToolbar>
      <Animated.ScrollView
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        scrollEventThrottle={16}>
        {renderHero(scrollY)}
        <View style={styles.content}>{children}</View>
      </Animated.ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {gap: 16, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 24},
});
