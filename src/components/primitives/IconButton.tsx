import type {ReactElement} from 'react';
import type {ColorName} from '../../theme/colors';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'outlined' | 'primary' | 'plain';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = 'text',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}>
      <Icon
        name={icon}
        size={isPrimary ? 28 : 22}
        color={isPrimary ? 'onAccentFill' : color}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  primary: {width: 48, height: 48, backgroundColor: colors.accentFill},
  plain: {},
}));
