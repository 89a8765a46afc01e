import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {usePlatform} from '../platform/PlatformContext';
import {useAppSelector} from '../store/hooks';
import {buildPaperTheme} from '../theme/buildPaperTheme';
import {buildTheme, ThemeContext} from '../theme/ThemeContext';

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const {display, systemContrast} = usePlatform();
  const {colorScheme, isHighContrastForced} = useAppSelector(
    state => state.settings,
  );
  const systemColorScheme = useColorScheme();
  const [isSystemHighContrast, setIsSystemHighContrast] = useState(false);
  useEffect(
    () => systemContrast.subscribe(setIsSystemHighContrast),
    [systemContrast],
  );
  useEffect(() => {
    display.setColorScheme(colorScheme);
  }, [display, colorScheme]);

  const isDark =
    (colorScheme === 'system' ? systemColorScheme : colorScheme) !== 'light';
  const isHighContrast = isHighContrastForced || isSystemHighContrast;
  const theme = useMemo(
    () => buildTheme(isDark, isHighContrast),
    [isDark, isHighContrast],
  );
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
