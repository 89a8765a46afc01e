import {FlashList} from '@shopify/flash-list';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RowResult} from '@stublight/domain/csvImport/plan/planImport';
import {SCREEN_GUTTER} from '../../../theme/metrics';

interface RowListProps {
  results: RowResult[];
  renderResult: (result: RowResult) => ReactElement;
}

/** A list of a file's rows below its children. */
export function RowList({
  results,
  renderResult,
  children,
}: PropsWithChildren<RowListProps>): ReactElement {
  return (
    <FlashList
      // Focusable, so that a keyboard can scroll rows that have no button.
      tabIndex={0}
      data={results}
      keyExtractor={({row}) => String(row.rowNumber)}
      renderItem={({item}) => (
        <View style={styles.item}>{renderResult(item)}</View>
      )}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, paddingBottom: 14},
  header: {gap: 12, paddingBottom: 10},
  item: {paddingBottom: 10},
});
