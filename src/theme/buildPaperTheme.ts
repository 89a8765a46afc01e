import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type {Theme} from './ThemeContext';
import {FONTS} from './typography';

export function buildPaperTheme({colors, isDark}: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {fontFamily: FONTS.semiBold, fontWeight: 'normal'},
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccentFill,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accentText,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accentText,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.outline,
      onSurfaceVariant: colors.textSubtle,
      inverseSurface: colors.cardElevated,
      inverseOnSurface: colors.text,
      inversePrimary: colors.accentText,
      outline: colors.outline,
      outlineVariant: colors.outline,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}
