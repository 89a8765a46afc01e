const darkColors = {
  background: '#0B0E14',
  sheet: '#13161E',
  card: '#1A1D23',
  cardElevated: '#21252E',
  text: '#F0F2F5',
  textSubtle: '#9CA3AF',
  outline: 'rgba(255, 255, 255, 0.12)',
  accent: '#4F7EE8',
  accentFill: '#3D6BD9',
  onAccentFill: '#FFFFFF',
  accentText: '#86A9F7',
  accentTint: 'rgba(79, 126, 232, 0.15)',
  accentOutline: 'rgba(79, 126, 232, 0.28)',
  emphasis: '#D4AF37',
  /** Stars and other small gold shapes. `emphasis` is for text. */
  emphasisFill: '#D4AF37',
  onEmphasisFill: '#0B0E14',
  emphasisOutline: '#D4AF37',
  warning: '#F08A66',
  warningTint: 'rgba(240, 138, 102, 0.1)',
  warningOutline: 'rgba(240, 138, 102, 0.36)',
  success: '#5FC764',
  successTint: 'rgba(95, 199, 100, 0.1)',
  successOutline: 'rgba(95, 199, 100, 0.28)',
  error: '#FF8A80',
  errorTint: 'rgba(255, 138, 128, 0.1)',
  errorOutline: 'rgba(255, 138, 128, 0.4)',
  /** Dims the screen behind a sheet. */
  backdrop: 'rgba(3, 5, 9, 0.66)',
  /** Lies under a control or a label on an image. */
  overlay: 'rgba(11, 14, 20, 0.62)',
  /** The white and the black that lie on images, in every theme. */
  artworkLight: '#FFFFFF',
  artworkShadow: '#05060A',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...darkColors,
  background: '#EDEEF2',
  sheet: '#F4F5F8',
  card: '#FFFFFF',
  cardElevated: '#F0F1F5',
  text: '#111827',
  textSubtle: '#565E6D',
  outline: 'rgba(0, 0, 0, 0.11)',
  accent: '#2F5FCC',
  accentFill: '#2F5FCC',
  accentText: '#2B59C3',
  accentTint: 'rgba(47, 95, 204, 0.08)',
  accentOutline: 'rgba(47, 95, 204, 0.18)',
  emphasis: '#85620A',
  emphasisFill: '#FFBE1A',
  emphasisOutline: '#B57C00',
  warning: '#A84020',
  warningTint: 'rgba(168, 64, 32, 0.07)',
  warningOutline: 'rgba(168, 64, 32, 0.36)',
  success: '#256B29',
  successTint: 'rgba(37, 107, 41, 0.08)',
  successOutline: 'rgba(37, 107, 41, 0.24)',
  error: '#B3261E',
  errorTint: 'rgba(179, 38, 30, 0.07)',
  errorOutline: 'rgba(179, 38, 30, 0.4)',
  backdrop: 'rgba(17, 24, 39, 0.45)',
};

const darkHighContrastColors: Colors = {
  ...darkColors,
  background: '#000000',
  sheet: '#080A0F',
  card: '#101319',
  cardElevated: '#181C24',
  text: '#FFFFFF',
  textSubtle: '#D5D9E0',
  outline: '#8A93A3',
  accent: '#8FB1FF',
  accentFill: '#A9C3FF',
  onAccentFill: '#000000',
  accentText: '#B7CDFF',
  accentTint: '#101C38',
  accentOutline: '#8FB1FF',
  emphasis: '#FFD75E',
  emphasisFill: '#FFD75E',
  emphasisOutline: '#FFD75E',
  warning: '#FFB59B',
  warningOutline: '#FFB59B',
  success: '#8DE891',
  successOutline: '#8DE891',
  error: '#FFB4AD',
  errorOutline: '#FFB4AD',
  backdrop: 'rgba(0, 0, 0, 0.85)',
  overlay: '#000000',
};

const lightHighContrastColors: Colors = {
  ...lightColors,
  background: '#FFFFFF',
  sheet: '#FFFFFF',
  text: '#000000',
  textSubtle: '#2F3642',
  outline: '#565E6D',
  accent: '#173C94',
  accentFill: '#173C94',
  accentText: '#173C94',
  accentTint: '#EAF0FD',
  accentOutline: '#173C94',
  emphasis: '#5C4200',
  emphasisOutline: '#5C4200',
  warning: '#7A2A10',
  warningOutline: '#7A2A10',
  success: '#124D16',
  successOutline: '#124D16',
  error: '#8A150F',
  errorOutline: '#8A150F',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  overlay: '#000000',
};

export const PALETTES = {
  dark: {standard: darkColors, highContrast: darkHighContrastColors},
  light: {standard: lightColors, highContrast: lightHighContrastColors},
};

export type Tone = 'neutral' | 'accent' | 'warning' | 'success' | 'error';

/** The content, fill and border colours of a tinted surface. */
export const TONES: Record<
  Tone,
  {content: ColorName; fill: ColorName; border: ColorName}
> = {
  neutral: {content: 'textSubtle', fill: 'card', border: 'outline'},
  accent: {content: 'accentText', fill: 'accentTint', border: 'accentOutline'},
  warning: {content: 'warning', fill: 'warningTint', border: 'warningOutline'},
  success: {content: 'success', fill: 'successTint', border: 'successOutline'},
  error: {content: 'error', fill: 'errorTint', border: 'errorOutline'},
};
