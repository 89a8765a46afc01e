import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {Tone} from '../../theme/colors';
import {AppText} from '../primitives/AppText';
import {Card} from '../primitives/Card';
import {Icon, type IconName} from '../primitives/Icon';

interface SelectButtonProps {
  icon: IconName;
  /** Names the control, and shows while there is no value. */
  label: string;
  value: string | null;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function SelectButton({
  icon,
  label,
  value,
  tone,
  style,
  onPress,
}: SelectButtonProps): ReactElement {
  return (
    <Card
      aria-label={value === null ? label : `${label}, ${value}`}
      tone={tone}
      onPress={onPress}
      style={[styles.button, style]}>
      <Icon name={icon} color="textSubtle" />
      <AppText
        variant="input"
        color={value === null ? 'textSubtle' : 'text'}
        style={styles.value}>
        {value ?? label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
  },
  value: {flexShrink: 1},
});
