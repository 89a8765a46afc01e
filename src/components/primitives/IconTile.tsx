import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '../../theme/colors';
import {Icon, type IconName} from './Icon';
import {useToneStyle} from './useToneStyle';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 40,
}: IconTileProps): ReactElement {
  const toneStyle = useToneStyle(tone);
  return (
    <View
      style={[
        styles.tile,
        toneStyle,
        {width: size, height: size, borderRadius: size * 0.3},
      ]}>
      <Icon
        name={icon}
        size={size * 0.52}
        color={tone === 'neutral' ? 'text' : TONES[tone].content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderWidth: 1},
});
