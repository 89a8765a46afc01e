import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {RADII} from '../../../theme/metrics';

const TOTAL_CARD_COUNT = 4;

export function StatsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.totals}>
        {range(TOTAL_CARD_COUNT).map(index => (
          <View key={index} style={styles.total}>
            <SkeletonBlock height={96} borderRadius={RADII.card} />
          </View>
        ))}
      </View>
      <SkeletonBlock height={180} borderRadius={RADII.card} />
      <SkeletonBlock height={180} borderRadius={RADII.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  totals: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  total: {flexGrow: 1, flexBasis: '40%'},
});
