import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';

interface ProgressBarProps {
  /** For the screen reader. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({label, fraction}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  fill: {height: 4, borderRadius: 2, backgroundColor: colors.accent},
}));
