import type {
  CircleLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import {memoize} from 'es-toolkit';
import {i18n} from '../../i18n/i18n';
import {
  MAX_MAP_ZOOM,
  PIN_SOURCE_ID,
  type PinOverlay,
} from '../../platform/MapView';
import type {Theme} from '../../theme/ThemeContext';
import {getLandColor, MAP_FONTS} from './buildBasemapStyle';
import type {MapPin} from './queries/selectMapData';

type CirclePaint = NonNullable<CircleLayerSpecification['paint']>;
type SymbolLayout = NonNullable<SymbolLayerSpecification['layout']>;

const CLUSTER_RADIUS = 50;
const MIN_VENUE_LABEL_ZOOM = 9;
const MIN_PIN_RADIUS = 15;
const MAX_PIN_RADIUS = 21;
const HALO_WIDTH = 7;
const LARGEST_PIN_CONCERT_COUNT = 50;

// A character outside the bundled glyph ranges would fail its whole tile.
const DRAWABLE_LABEL_PATTERN = /^[ -\u04ff\u1e00-\u1eff\u2010-\u20bf]*$/;

function toDrawableLabel(text: string): string {
  return DRAWABLE_LABEL_PATTERN.test(text) ? text : '';
}

function getPinLabel({venues: [venue, ...otherVenues]}: MapPin): string {
  const hasOwnPin =
    venue.locationPrecision === 'exact' || venue.placeId !== null;
  return toDrawableLabel(
    hasOwnPin && otherVenues.length === 0 ? venue.name : venue.city,
  );
}

function getCityName({venues: [venue]}: MapPin): string {
  return venue.canonicalCity ?? venue.city;
}

function buildSource(
  pins: MapPin[],
  highlightedPins: MapPin[],
): PinOverlay['source'] {
  const cityIds = new Map(pins.map((pin, index) => [getCityName(pin), index]));
  return {
    data: {
      type: 'FeatureCollection',
      features: pins.map((pin, pinIndex) => ({
        type: 'Feature',
        geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
        properties: {
          pinIndex,
          label: getPinLabel(pin),
          minCityId: cityIds.get(getCityName(pin)),
          maxCityId: cityIds.get(getCityName(pin)),
          concertCount: pin.concertCount,
          highlightCount: Number(highlightedPins.includes(pin)),
        },
      })),
    },
    cluster: true,
    clusterRadius: CLUSTER_RADIUS,
    clusterMaxZoom: MAX_MAP_ZOOM,
    // MapLibre Native takes only this long form of a reducer.
    clusterProperties: Object.fromEntries(
      Object.entries({
        pinIndex: 'min',
        minCityId: 'min',
        maxCityId: 'max',
        concertCount: '+',
        highlightCount: '+',
      }).map(([property, operator]) => [
        property,
        [
          [operator, ['accumulated'], ['get', property]],
          ['get', property],
        ],
      ]),
    ),
  };
}

/**
 * Names the city from afar, and closer in the venue. A cluster takes the name
 * of its first pin: "London area" if it spans cities, or "Roundhouse +3".
 */
function buildLabelField(pins: MapPin[]): SymbolLayout['text-field'] {
  const cityNames = pins.map(pin => toDrawableLabel(getCityName(pin)));
  const formatArea = memoize(
    (city: string) => city && i18n.t('map:cityArea', {city}),
  );
  return [
    'step',
    ['zoom'],
    [
      'case',
      ['==', ['get', 'minCityId'], ['get', 'maxCityId']],
      ['to-string', ['at', ['get', 'pinIndex'], ['literal', cityNames]]],
      [
        'to-string',
        ['at', ['get', 'pinIndex'], ['literal', cityNames.map(formatArea)]],
      ],
    ],
    MIN_VENUE_LABEL_ZOOM,
    [
      'case',
      ['has', 'point_count'],
      [
        'concat',
        ['at', ['get', 'pinIndex'], ['literal', pins.map(getPinLabel)]],
        ' +',
        ['to-string', ['-', ['get', 'point_count'], 1]],
      ],
      ['get', 'label'],
    ],
  ];
}

function buildPinColor(
  color: string,
  highlightedColor: string,
): CirclePaint['circle-color'] {
  return ['case', ['>', ['get', 'highlightCount'], 0], highlightedColor, color];
}

function buildCircleLayer(
  id: string,
  haloWidth: number,
  paint: CirclePaint,
): CircleLayerSpecification {
  return {
    id,
    type: 'circle',
    source: PIN_SOURCE_ID,
    paint: {
      ...paint,
      'circle-radius': [
        'interpolate',
        ['linear'],
        ['get', 'concertCount'],
        1,
        MIN_PIN_RADIUS + haloWidth,
        LARGEST_PIN_CONCERT_COUNT,
        MAX_PIN_RADIUS + haloWidth,
      ],
    },
  };
}

/** Returns haloed, clustered pins that show their concert counts. `pins` has the most visited first. */
export function buildPinOverlay(
  pins: MapPin[],
  highlightedPins: MapPin[],
  theme: Theme,
): PinOverlay {
  const {colors} = theme;
  const fillColor = buildPinColor(colors.accentFill, colors.emphasisFill);
  return {
    source: buildSource(pins, highlightedPins),
    layers: [
      buildCircleLayer('pin_halo', HALO_WIDTH, {
        'circle-color': fillColor,
        'circle-opacity': 0.24,
      }),
      buildCircleLayer('pin', 0, {
        'circle-color': fillColor,
        'circle-stroke-color': buildPinColor(
          colors.accentFill,
          colors.emphasisOutline,
        ),
        'circle-stroke-width': 1,
      }),
      {
        id: 'pin_label',
        type: 'symbol',
        source: PIN_SOURCE_ID,
        layout: {
          'text-field': buildLabelField(pins),
          'text-font': MAP_FONTS.semiBold,
          'text-size': 12,
          'text-variable-anchor': ['top', 'left', 'right', 'bottom'],
          'text-radial-offset': 2.5,
          'text-padding': 0,
        },
        paint: {
          'text-color': colors.text,
          'text-halo-color': getLandColor(theme),
          'text-halo-width': 1,
        },
      },
      {
        id: 'pin_count',
        type: 'symbol',
        source: PIN_SOURCE_ID,
        layout: {
          'text-field': ['to-string', ['get', 'concertCount']],
          'text-font': MAP_FONTS.semiBold,
          'text-size': 14,
          'text-allow-overlap': true,
          // Circles take no part in collision, so this padding keeps labels off them.
          'text-padding': 12,
        },
        paint: {
          'text-color': buildPinColor(
            colors.onAccentFill,
            colors.onEmphasisFill,
          ),
        },
      },
    ],
  };
}
