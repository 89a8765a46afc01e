import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TicketFan} from '../artwork/TicketFan';
import type {ListRowProps} from '../primitives/ListRow';
import {RowCard} from './RowCard';

/** A `RowCard` that leads with a small fan of ticket stubs. */
export function TicketFanRow(
  rowProps: Omit<ListRowProps, 'icon' | 'leading'>,
): ReactElement {
  return (
    <RowCard
      {...rowProps}
      leading={
        <View style={styles.illustration}>
          <TicketFan stubWidth={30} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  illustration: {width: 76},
});
