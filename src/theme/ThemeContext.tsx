import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {PALETTES, type Colors} from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  isHighContrast: boolean;
}

export function buildTheme(isDark: boolean, isHighContrast: boolean): Theme {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  return {
    colors: isHighContrast ? palette.highContrast : palette.standard,
    isDark,
    isHighContrast,
  };
}

export const ThemeContext = createContext(buildTheme(true, false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Gives content that lies on artwork the dark tokens in every theme. */
export function DarkThemeScope({children}: PropsWithChildren): ReactElement {
  const {isHighContrast} = useTheme();
  const theme = useMemo(
    () => buildTheme(true, isHighContrast),
    [isHighContrast],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
