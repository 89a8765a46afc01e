import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {TONES, type ColorName} from '../../theme/colors';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'tinted' | 'destructive' | 'inverse' | 'text';

const VARIANTS: Record<
  ButtonVariant,
  {content: ColorName; fill?: ColorName; border?: ColorName}
> = {
  primary: {content: 'onAccentFill', fill: 'accentFill'},
  secondary: {...TONES.neutral, content: 'text'},
  tinted: TONES.accent,
  destructive: TONES.error,
  inverse: {content: 'background', fill: 'text'},
  text: {content: 'accentText'},
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** A 44-point pill in place of the full-size button. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {content, fill, border} = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && {backgroundColor: colors[fill]},
        border && [styles.bordered, {borderColor: colors[border]}],
        style,
      ]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={content} />}
      <AppText
        variant={isCompact ? 'label' : 'cardTitle'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  bordered: {borderWidth: 1},
  label: {flexShrink: 1},
});
