import type {
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type {Theme} from '../../theme/ThemeContext';

export const MAP_FONTS = {
  regular: ['NotoSans-Regular'],
  semiBold: ['NotoSans-SemiBold'],
};

const SOURCE_ID = 'basemap';

function buildFillLayer(
  id: string,
  color: string,
  opacity = 1,
): FillLayerSpecification {
  return {
    id,
    type: 'fill',
    source: SOURCE_ID,
    'source-layer': id,
    paint: {'fill-color': color, 'fill-opacity': opacity},
  };
}

function buildLineLayer(
  sourceLayer: string,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id: `${sourceLayer}_line`,
    type: 'line',
    source: SOURCE_ID,
    'source-layer': sourceLayer,
    paint,
  };
}

export function getLandColor({colors, isDark}: Theme): string {
  return isDark ? colors.cardElevated : colors.card;
}

function buildLabelLayer(
  id: string,
  theme: Theme,
  layout: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification {
  return {
    id,
    type: 'symbol',
    source: SOURCE_ID,
    'source-layer': id,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': MAP_FONTS.regular,
      'symbol-sort-key': ['get', 'rank'],
      ...layout,
    },
    paint: {
      'text-color': theme.colors.textSubtle,
      'text-halo-color': getLandColor(theme),
      'text-halo-width': 1,
    },
  };
}

export function buildBasemapStyle(
  theme: Theme,
  basemapUrl: string,
): StyleSpecification {
  const {colors, isDark} = theme;
  // Water is the background colour. In a light theme, a tint tells it from the grey urban areas.
  const waterTintOpacity = isDark ? 0 : 1;
  return {
    version: 8,
    transition: {duration: 0},
    glyphs: `${basemapUrl}/glyphs/{fontstack}/{range}.pbf`,
    sources: {
      [SOURCE_ID]: {
        type: 'vector',
        url: `pmtiles://${basemapUrl}/basemap.pmtiles`,
      },
    },
    layers: [
      {
        id: 'ocean',
        type: 'background',
        paint: {'background-color': colors.background},
      },
      {
        id: 'ocean_tint',
        type: 'background',
        paint: {
          'background-color': colors.accentTint,
          'background-opacity': waterTintOpacity,
        },
      },
      buildFillLayer('land', getLandColor(theme)),
      buildFillLayer('urban', colors.text, 0.05),
      buildFillLayer('lake', colors.background),
      {
        ...buildFillLayer('lake', colors.accentTint, waterTintOpacity),
        id: 'lake_tint',
      },
      buildLineLayer('land', {'line-color': colors.outline, 'line-width': 0.7}),
      buildLineLayer('river', {
        'line-color': colors.background,
        'line-width': 1,
      }),
      buildLineLayer('road', {
        'line-color': colors.text,
        'line-opacity': 0.08,
        'line-width': ['interpolate', ['linear'], ['zoom'], 5, 0.5, 10, 2],
      }),
      buildLineLayer('state_border', {
        'line-color': colors.outline,
        'line-width': 0.7,
        'line-dasharray': [3, 2],
      }),
      buildLineLayer('country_border', {
        'line-color': colors.outline,
        'line-width': 1,
      }),
      {
        ...buildLabelLayer('city', theme, {
          'text-size': 11,
          'text-padding': 22,
        }),
        minzoom: 5,
        filter: ['<=', ['get', 'rank'], ['zoom']],
      },
      {
        ...buildLabelLayer('country_label', theme, {
          'text-size': 9,
          'text-transform': 'uppercase',
          'text-letter-spacing': 0.15,
          'text-max-width': 7,
          'text-padding': 14,
        }),
        minzoom: 2,
        maxzoom: 5,
        filter: ['<=', ['get', 'rank'], ['zoom']],
      },
    ],
  };
}
