import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/ThemeContext';
import {
  getMaxFontScale,
  TYPOGRAPHY,
  type TextVariant,
} from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography.fontSize)}
      style={[typography, {color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}
