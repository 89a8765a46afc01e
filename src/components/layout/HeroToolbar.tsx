import {useIsFocused} from '@react-navigation/native';
import {memoize} from 'es-toolkit';
import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {
  buildTheme,
  ThemeContext,
  useTheme,
  type Theme,
} from '../../theme/ThemeContext';
import {AppText} from '../primitives/AppText';
import {IconButton} from '../primitives/IconButton';
import {useAppNavigation} from '../useAppNavigation';

/** The background fades in around this scroll offset. */
const COLLAPSE_OFFSET = 66;

interface HeroToolbarProps {
  title: string;
  scrollY: SharedValue<number>;
}

/** The dark theme, with buttons through which the artwork shows. */
const getOverlayTheme = memoize((isHighContrast: boolean): Theme => {
  const theme = buildTheme(true, isHighContrast);
  return {...theme, colors: {...theme.colors, card: theme.colors.overlay}};
});

/** Floats over the hero, and becomes a header in the app's theme as the hero scrolls away. */
export function HeroToolbar({
  title,
  scrollY,
  children,
}: PropsWithChildren<HeroToolbarProps>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const theme = useTheme();
  const [isCollapsed, setIsCollapsed] = useState(false);
  useAnimatedReaction(
    () => scrollY.get() > COLLAPSE_OFFSET,
    (isPastOffset, wasPastOffset) => {
      if (isPastOffset !== wasPastOffset)
        scheduleOnRN(setIsCollapsed, isPastOffset);
    },
  );
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollY.get() - COLLAPSE_OFFSET,
      [-10, 10],
      [0, 1],
      'clamp',
    ),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [150, 190], [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.toolbar, {paddingTop: insets.top + 10}]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]}
      />
      {isFocused && !isCollapsed && <StatusBar barStyle="light-content" />}
      <ThemeContext
        value={isCollapsed ? theme : getOverlayTheme(theme.isHighContrast)}>
        <IconButton
          icon="chevron-left"
          label={t('back')}
          onPress={navigation.goBack}
        />
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <AppText variant="header" numberOfLines={1}>
            {title}
          </AppText>
        </Animated.View>
        {children}
      </ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: 10,
  },
  background: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  title: {flex: 1},
}));
