import Color from 'color';
import {PALETTES, TONES} from './colors';

const SURFACES = ['background', 'sheet', 'card', 'cardElevated'];
const TEXT_COLORS = [
  'text',
  'textSubtle',
  'accentText',
  'emphasis',
  'warning',
  'success',
  'error',
];

/** Each pair is a text colour, then its fills from top to bottom. */
const TEXT_PAIRS = [
  ...SURFACES.flatMap(surface => TEXT_COLORS.map(text => [text, surface])),
  ...['background', 'sheet', 'card'].flatMap(surface =>
    Object.values(TONES).flatMap(tone =>
      [tone.content, 'textSubtle'].map(text => [text, tone.fill, surface]),
    ),
  ),
  ['onAccentFill', 'accentFill'],
  ['onEmphasisFill', 'emphasisFill'],
];

function getContrast(colors, [foreground, ...fills]) {
  const background = fills
    .map(name => Color(colors[name]))
    .reduceRight((below, fill) => below.mix(fill.alpha(1), fill.alpha()));
  return Color(colors[foreground]).contrast(background);
}

test.each([
  ['dark', 'standard', 4.5],
  ['light', 'standard', 4.5],
  ['dark', 'highContrast', 7],
  ['light', 'highContrast', 7],
])(
  'text in the %s %s theme has a contrast of %d',
  (scheme, contrast, minRatio) => {
    expect(
      TEXT_PAIRS.filter(
        pair => getContrast(PALETTES[scheme][contrast], pair) < minRatio,
      ),
    ).toEqual([]);
  },
);

test.each(['dark', 'light'])(
  'outlines in the %s highContrast theme have a contrast of 3',
  scheme => {
    expect(
      SURFACES.filter(
        surface =>
          getContrast(PALETTES[scheme].highContrast, ['outline', surface]) < 3,
      ),
    ).toEqual([]);
  },
);
