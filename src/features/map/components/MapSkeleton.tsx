import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {RADII, SCREEN_GUTTER} from '../../../theme/metrics';

const MAP_HEIGHT_RATIO = 0.65;

export function MapSkeleton(): ReactElement {
  const {height} = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Skeleton>
        <SkeletonBlock width="60%" height={14} />
        <SkeletonBlock
          height={height * MAP_HEIGHT_RATIO}
          borderRadius={RADII.ticket}
        />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden', paddingHorizontal: SCREEN_GUTTER},
});
