import type {TextStyle} from 'react-native';

// Each name is both the PostScript name, which iOS uses, and the file name, which Android uses.
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
  black: 'Inter-Black',
  mono: 'JetBrainsMono-Bold',
};

export const TYPOGRAPHY = {
  title: {
    fontFamily: FONTS.black,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.8,
  },
  heading: {
    fontFamily: FONTS.black,
    fontSize: 28,
    lineHeight: 33,
    letterSpacing: -0.6,
  },
  subheading: {
    fontFamily: FONTS.black,
    fontSize: 22,
    lineHeight: 27,
    letterSpacing: -0.4,
  },
  header: {fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24},
  cardTitle: {fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 20},
  label: {fontFamily: FONTS.extraBold, fontSize: 14, lineHeight: 20},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22},
  input: {fontFamily: FONTS.semiBold, fontSize: 16},
  caption: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
  overline: {
    fontFamily: FONTS.extraBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  monoSmall: {fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18},
  mono: {fontFamily: FONTS.mono, fontSize: 15, lineHeight: 22},
  monoLarge: {fontFamily: FONTS.mono, fontSize: 28, lineHeight: 34},
  stubTitle: {
    fontFamily: FONTS.black,
    fontSize: 18,
    lineHeight: 20,
    letterSpacing: -0.3,
  },
  stubCaption: {fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15},
  stubValue: {
    fontFamily: FONTS.mono,
    fontSize: 11,
    lineHeight: 14,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Large type grows less than body text, as in the system's own type scales. */
export function getMaxFontScale(fontSize: number): number {
  return fontSize >= TYPOGRAPHY.header.fontSize ? 1.4 : 2;
}
