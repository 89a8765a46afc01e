import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {MIN_TOUCH_SIZE, RADII} from '../../../theme/metrics';
import {HEADER_COVER_SIZE} from './SongListHeader';

const ROW_COUNT = 6;

function SkeletonRow({coverSize}: {coverSize: number}): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={coverSize} height={coverSize} />
      <View style={styles.lines}>
        <SkeletonBlock width="70%" height={14} />
        <SkeletonBlock width="40%" height={10} />
      </View>
    </View>
  );
}

export function SongListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonRow coverSize={HEADER_COVER_SIZE} />
      <SkeletonBlock height={MIN_TOUCH_SIZE} borderRadius={RADII.round} />
      {range(ROW_COUNT).map(index => (
        <SkeletonRow key={index} coverSize={44} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 3,
  },
  lines: {flex: 1, gap: 10},
});
