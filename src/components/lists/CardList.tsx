import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {ListSkeleton} from '../feedback/Skeleton';

const CARD_GAP = 10;

function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A virtualised list of cards inside the screen gutter. */
export function CardList<Item>(
  listProps: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>},
): ReactElement {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a new first item would arrive above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

export function CardListSkeleton(): ReactElement {
  return (
    <View style={[styles.content, styles.skeleton]}>
      <ListSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 24},
  header: {paddingBottom: CARD_GAP},
  gap: {height: CARD_GAP},
  skeleton: {flex: 1, overflow: 'hidden'},
});
