import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAppSelector} from '../../../store/hooks';
import {selectProgressFraction} from '../../../store/playerSlice';
import {createThemedStyles} from '../../../theme/createThemedStyles';

export function MiniProgressBar(): ReactElement {
  const styles = useStyles();
  const percent = useAppSelector(selectProgressFraction) * 100;
  return (
    <View
      testID="mini-progress-bar"
      style={[styles.bar, {width: `${percent}%`}]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
