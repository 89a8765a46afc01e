import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SCREEN_GUTTER} from '../../theme/metrics';

/** One line of chips that scrolls edge to edge. Its parent has the screen gutter. */
export function ChipRow({children}: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}>
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({children}: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER},
  row: {gap: 8, paddingHorizontal: SCREEN_GUTTER},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2},
});
