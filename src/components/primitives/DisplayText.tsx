import {clamp, sumBy} from 'es-toolkit';
import type {ComponentProps, ReactElement} from 'react';
import {AppText} from './AppText';

/** In ems of Inter Black, rounded up. */
const CHARACTER_WIDTHS = {wide: 1.02, capital: 0.76, other: 0.63};
const MIN_FONT_SIZE = 6;

interface DisplayTextProps extends ComponentProps<typeof AppText> {
  children: string;
  maxFontSize: number;
  /** The width that the longest word must fit. */
  maxWidth?: number;
}

function getCharacterWidth(character: string): number {
  if (/[mw]/i.test(character)) return CHARACTER_WIDTHS.wide;
  return /[A-Z\d]/.test(character)
    ? CHARACTER_WIDTHS.capital
    : CHARACTER_WIDTHS.other;
}

/** Poster lettering of a fixed size, which shrinks so that no line breaks inside a word. */
export function DisplayText({
  children,
  maxFontSize,
  maxWidth = Infinity,
  style,
  ...textProps
}: DisplayTextProps): ReactElement {
  // A line can break between any two CJK characters.
  const words = children.split(/[\s\u2e80-\ud7af]/);
  const maxWordWidth = Math.max(
    ...words.map(word => sumBy([...word], getCharacterWidth)),
  );
  const fontSize = clamp(maxWidth / maxWordWidth, MIN_FONT_SIZE, maxFontSize);
  return (
    <AppText
      variant="title"
      allowFontScaling={false}
      style={[
        {
          fontSize,
          lineHeight: Math.ceil(fontSize * 1.14),
          letterSpacing: fontSize * -0.025,
        },
        style,
      ]}
      {...textProps}>
      {children}
    </AppText>
  );
}
