/** Text pairs `dark` with any one of the other three colours. */
export interface ArtworkPalette {
  dark: string;
  primary: string;
  secondary: string;
  light: string;
}

function buildPalette(
  dark: string,
  primary: string,
  secondary: string,
  light: string,
): ArtworkPalette {
  return {dark, primary, secondary, light};
}

export const ARTWORK_PALETTES = {
  tomato: buildPalette('#2A0E12', '#FF5A3C', '#FFC35A', '#FFEBD6'),
  cobalt: buildPalette('#0B1550', '#5C8DFF', '#FF9EC4', '#E8EEFF'),
  yolk: buildPalette('#221704', '#FFC72C', '#F2602F', '#FFF5D6'),
  lagoon: buildPalette('#04302F', '#1FC2B0', '#FFD98A', '#E2F8F0'),
  candy: buildPalette('#35092A', '#FF6FAE', '#FFD23F', '#FFE8F0'),
  acid: buildPalette('#15122B', '#C8F03C', '#9B7BFF', '#F4FAE0'),
  violet: buildPalette('#1F0F47', '#A67CFF', '#FF9A62', '#F1E9FF'),
  amber: buildPalette('#14203D', '#FF8A1F', '#7FD1F5', '#FFF0DC'),
  ice: buildPalette('#0A2540', '#8FD8F7', '#FF6B5E', '#EDF9FF'),
  cherry: buildPalette('#1E070D', '#F5405A', '#FFB8C0', '#F7EFE6'),
  fern: buildPalette('#082A1A', '#3DCB72', '#FFB3C7', '#EAF7E4'),
  bone: buildPalette('#1D1D21', '#E6DFCF', '#FF4F3A', '#FAF6EC'),
};

export type ArtworkPaletteName = keyof typeof ARTWORK_PALETTES;
