import type {ReactElement} from 'react';
import {View} from 'react-native';
import {TONES, type Tone} from '../../theme/colors';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {Icon, type IconName} from './Icon';
import {useToneStyle} from './useToneStyle';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Takes the main action's solid blue. */
  isFilled?: boolean;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 40,
  isFilled = false,
}: IconTileProps): ReactElement {
  const styles = useStyles();
  const toneStyle = useToneStyle(tone);
  const toneColor = tone === 'neutral' ? 'text' : TONES[tone].content;
  return (
    <View
      style={[
        styles.tile,
        toneStyle,
        isFilled && styles.filled,
        {width: size, height: size, borderRadius: size * 0.3},
      ]}>
      <Icon
        name={icon}
        size={size * 0.52}
        color={isFilled ? 'onAccentFill' : toneColor}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {alignItems: 'center', justifyContent: 'center', borderWidth: 1},
  filled: {backgroundColor: colors.accentFill},
}));
