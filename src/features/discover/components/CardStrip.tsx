import type {ReactElement} from 'react';
import {FlatList, StyleSheet, type FlatListProps} from 'react-native';
import {SCREEN_GUTTER} from '../../../theme/metrics';

/** One line of cards that scrolls edge to edge. Its parent has the screen gutter. */
export function CardStrip<Item>(listProps: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      horizontal
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -SCREEN_GUTTER},
  content: {gap: 10, paddingHorizontal: SCREEN_GUTTER},
});
