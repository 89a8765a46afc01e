import {memoize} from 'es-toolkit';
import {StyleSheet} from 'react-native';
import type {Colors} from './colors';
import {useTheme} from './ThemeContext';

/** Returns a hook for a style sheet that is built once for each theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const getStyles = memoize((colors: Colors) =>
    StyleSheet.create(buildStyles(colors)),
  );
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
