import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {AppText} from '../primitives/AppText';
import {IconButton} from '../primitives/IconButton';
import {useAppNavigation} from '../useAppNavigation';

interface HeroToolbarProps {
  title: string;
  scrollY: SharedValue<number>;
}

/** Floats over the hero, and gains a background and the title as it scrolls away. */
export function HeroToolbar({
  title,
  scrollY,
  children,
}: PropsWithChildren<HeroToolbarProps>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [56, 76], [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [150, 190], [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.toolbar, {paddingTop: insets.top + 10}]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]}
      />
      <IconButton
        variant="overlay"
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
