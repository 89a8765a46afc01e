import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {useFormatters} from '../../../i18n/useFormatters';
import {listTotals} from '../listTotals';
import type {StatsOverview} from '../queries/selectStatsOverview';

/** The totals on a shared image, where nothing can be pressed. */
export function PrintedTotals({
  overview,
}: {
  overview: StatsOverview;
}): ReactElement {
  const totals = listTotals(overview, useFormatters());
  return (
    <View style={styles.totals}>
      {totals.map(({label, value}) => (
        <View key={label} accessible style={styles.total}>
          <AppText variant="subheading">{value}</AppText>
          <AppText variant="overline">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  total: {flexGrow: 1, alignItems: 'center'},
});
