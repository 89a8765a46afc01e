import {mapValues, memoize} from 'es-toolkit';
import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import {buildTheme, ThemeContext, type Theme} from '../../theme/ThemeContext';

type PaletteColorName = keyof ArtworkPalette;

interface PaletteSurfaceProps extends ViewProps {
  palette: ArtworkPalette;
  fill: PaletteColorName;
}

function buildSurfaceTheme(
  palette: ArtworkPalette,
  fill: PaletteColorName,
): Theme {
  const isDark = fill === 'dark';
  const theme = buildTheme(isDark, false);
  const textColor = isDark ? palette.light : palette.dark;
  return {
    ...theme,
    colors: {
      ...theme.colors,
      background: palette[fill],
      card: palette[fill],
      text: textColor,
      textSubtle: textColor,
      outline: textColor,
      emphasis: isDark ? palette.secondary : textColor,
    },
  };
}

// `createThemedStyles` caches by identity, so each theme is built once.
const getSurfaceThemes = memoize((palette: ArtworkPalette) =>
  mapValues(palette, (_color, fill) => buildSurfaceTheme(palette, fill)),
);

/** A view in one colour of a palette. Inside it, the theme's text colours are those that pair with that colour. */
export function PaletteSurface({
  palette,
  fill,
  style,
  ...viewProps
}: PaletteSurfaceProps): ReactElement {
  return (
    <ThemeContext value={getSurfaceThemes(palette)[fill]}>
      <View style={[{backgroundColor: palette[fill]}, style]} {...viewProps} />
    </ThemeContext>
  );
}
