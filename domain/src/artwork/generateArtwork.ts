import {createRandomGenerator} from '../createRandomGenerator';
import {
  ARTWORK_FAMILIES,
  ARTWORK_VARIANTS,
  CANVAS_WIDTH,
  type ArtworkFamily,
  type ArtworkShape,
  type DrawingOptions,
} from './families';
import {
  ARTWORK_PALETTES,
  type ArtworkPalette,
  type ArtworkPaletteName,
} from './palettes';

const PALETTES = Object.values(ARTWORK_PALETTES);
const FAMILIES = Object.keys(ARTWORK_FAMILIES) as ArtworkFamily[];
const MAX_OFFSET_X = 9;

export interface ArtworkSeed {
  name: string;
  /** A festival's year, which changes the palette and keeps the family. */
  year?: number;
  /** Replaces the family that `name` seeds. */
  family?: ArtworkFamily;
  /** Replaces the colours and the variant that `name` seeds, for a fixed illustration. */
  paletteName?: ArtworkPaletteName;
}

function getSeededIndex(purpose: string, name: string, count: number): number {
  return Math.floor(
    createRandomGenerator(name.toLowerCase() + purpose)() * count,
  );
}

export function getArtworkPalette({
  name,
  year = 0,
  paletteName,
}: ArtworkSeed): ArtworkPalette {
  if (paletteName) return ARTWORK_PALETTES[paletteName];
  const index = getSeededIndex('palette', name, PALETTES.length) + year;
  return PALETTES[index % PALETTES.length] ?? ARTWORK_PALETTES.cobalt;
}

function swapAccentColors(palette: ArtworkPalette): ArtworkPalette {
  return {...palette, primary: palette.secondary, secondary: palette.primary};
}

function getDrawingOptions(seed: ArtworkSeed): DrawingOptions {
  const palette = getArtworkPalette(seed);
  const centerX = CANVAS_WIDTH / 2;
  if (seed.paletteName) return {palette, x: centerX, variant: 0};
  // One sequence, since the generator correlates seeds whose suffixes have equal lengths.
  const getRandom = createRandomGenerator(seed.name.toLowerCase());
  return {
    palette: getRandom() < 0.5 ? palette : swapAccentColors(palette),
    x: centerX + Math.round((2 * getRandom() - 1) * MAX_OFFSET_X),
    variant:
      ARTWORK_VARIANTS[Math.floor(getRandom() * ARTWORK_VARIANTS.length)] ?? 0,
  };
}

/** Returns the shapes of a poster, in painting order, for `ARTWORK_VIEW_BOX`. */
export function generateArtwork(seed: ArtworkSeed): ArtworkShape[] {
  const family =
    seed.family ??
    FAMILIES[getSeededIndex('family', seed.name, FAMILIES.length)] ??
    'sunset';
  return ARTWORK_FAMILIES[family](getDrawingOptions(seed));
}
