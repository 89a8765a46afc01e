import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {AppText} from '../primitives/AppText';
import {useHasLargeText} from './useHasLargeText';

/** The heavy title of a tab, with its icon buttons as children. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.header, {marginTop: insets.top}]}>
      <AppText
        role="heading"
        variant={hasLargeText ? 'heading' : 'title'}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_GUTTER,
  },
  title: {flex: 1},
});
