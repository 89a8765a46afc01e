import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';
import {Card} from '../primitives/Card';
import {ListRow, type ListRowProps} from '../primitives/ListRow';

/** A `ListRow` on its own card. Its children are buttons, kept outside the row so that a screen reader reaches them. */
export function RowCard({
  children,
  ...rowProps
}: PropsWithChildren<ListRowProps>): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card style={[styles.card, !isNarrow && styles.wideCard]}>
      <View style={!isNarrow && styles.wideRow}>
        <ListRow trailing={children ? null : undefined} {...rowProps} />
      </View>
      {children ? (
        <View style={[styles.buttons, isNarrow && styles.narrowButtons]}>
          {children}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 12, paddingVertical: 2},
  wideCard: {flexDirection: 'row', alignItems: 'center', gap: 4},
  wideRow: {flex: 1},
  buttons: {flexDirection: 'row', justifyContent: 'flex-end'},
  narrowButtons: {gap: 8, marginTop: -6, paddingBottom: 10},
});
