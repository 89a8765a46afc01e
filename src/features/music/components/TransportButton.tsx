import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {Icon, type IconName} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADII} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';

const ICON_SIZE_RATIO = 0.62;

export interface TransportButtonAppearance {
  variant?: 'plain' | 'circle' | 'square';
  size?: number;
}

interface TransportButtonProps extends TransportButtonAppearance {
  icon: IconName;
  label: string;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function TransportButton({
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  icon,
  label,
  isLoading,
  isDisabled,
  onPress,
}: TransportButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = variant === 'plain' ? 'text' : 'onAccentFill';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], {width: size, minHeight: size}]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={size * ICON_SIZE_RATIO} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {alignItems: 'center', justifyContent: 'center'},
  plain: {},
  circle: {borderRadius: RADII.round, backgroundColor: colors.accentFill},
  square: {borderRadius: RADII.card, backgroundColor: colors.accentFill},
}));
