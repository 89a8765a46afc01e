import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {createThemedStyles} from '../../../theme/createThemedStyles';

const MAX_SEGMENT_COUNT = 32;

interface QueueProgressProps {
  doneCount: number;
  openCount: number;
}

export function QueueProgress({
  doneCount,
  openCount,
}: QueueProgressProps): ReactElement {
  const {t} = useTranslation('cleanup');
  const styles = useStyles();
  const totalCount = doneCount + openCount;
  const segmentCount = Math.min(totalCount, MAX_SEGMENT_COUNT);
  const filledCount = Math.round((segmentCount * doneCount) / totalCount);
  return (
    <View style={styles.progress}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading">
          {t('openCount', {count: openCount})}
        </AppText>
        {doneCount > 0 && (
          <AppText variant="caption" color="textSubtle">
            {t('doneCount', {count: doneCount})}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.segments}>
        {range(segmentCount).map(index => (
          <View
            key={index}
            style={[styles.segment, index < filledCount && styles.filled]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  progress: {gap: 8},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  segments: {flexDirection: 'row', gap: 3},
  segment: {
    flex: 1,
    height: 12,
    borderRadius: 3,
    backgroundColor: colors.outline,
  },
  filled: {
    backgroundColor: colors.emphasisFill,
    borderWidth: 1,
    borderColor: colors.emphasisOutline,
  },
}));
