import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {TONES} from '../../theme/colors';
import {RADII, SCREEN_GUTTER} from '../../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';
import {useToneStyle} from './useToneStyle';

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** `radio` for one of several, `checkbox` for a toggle, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const tone = isSelected ? 'accent' : 'neutral';
  const toneStyle = useToneStyle(tone);
  const {content} = TONES[tone];
  // A `ChipRow` scrolls, so it sets no limit on the width.
  const maxWidth = useWindowDimensions().width - 2 * SCREEN_GUTTER;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.touchTarget, style]}
      {...touchableProps}>
      <View style={[styles.pill, toneStyle, {maxWidth}]}>
        {icon && <Icon name={icon} size={16} color={content} />}
        <AppText
          variant="label"
          color={content}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={content} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {maxWidth: '100%', paddingVertical: 3},
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.round,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
