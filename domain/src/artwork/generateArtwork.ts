import {createRandomGenerator} from '../createRandomGenerator';
import {
  ARTWORK_FAMILIES,
  CANVAS_WIDTH,
  type ArtworkFamily,
  type ArtworkShape,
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
  /** Replaces the palette that `name` seeds. */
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

/** Returns the shapes of a poster, in painting order, for `ARTWORK_VIEW_BOX`. */
export function generateArtwork(seed: ArtworkSeed): ArtworkShape[] {
  const family =
    seed.family ??
    FAMILIES[getSeededIndex('family', seed.name, FAMILIES.length)] ??
    'sunset';
  const offsetX =
    getSeededIndex('offset', seed.name, 2 * MAX_OFFSET_X + 1) - MAX_OFFSET_X;
  return ARTWORK_FAMILIES[family](
    getArtworkPalette(seed),
    CANVAS_WIDTH / 2 + offsetX,
  );
}
