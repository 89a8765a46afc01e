import {Dimensions} from 'react-native';
import {getMaxFontScale, TYPOGRAPHY} from '../../src/theme/typography';

declare global {
  interface Window {
    /** Emulates the system's text size. Call it in the browser console. */
    setFontScale(fontScale: number): void;
  }
}

function buildScaledTextRules(fontScale: number): string {
  const rules = Object.values(TYPOGRAPHY).map(({fontSize}) => {
    const scaledSize =
      fontSize * Math.min(fontScale, getMaxFontScale(fontSize));
    return `[style*="font-size: ${fontSize}px"]:not([aria-hidden="true"], [aria-hidden="true"] *) {font-size: ${scaledSize}px !important; line-height: 1.28 !important}`;
  });
  return fontScale === 1 ? '' : rules.join('\n');
}

/** react-native-web always reports a font scale of 1 and never scales text. */
export function installFontScaleEmulation(): void {
  const styleElement = document.head.appendChild(
    document.createElement('style'),
  );
  const getDimensions = Dimensions.get.bind(Dimensions);
  let currentScale = 1;

  Dimensions.get = name =>
    Object.assign(getDimensions(name), {fontScale: currentScale});
  Dimensions.addEventListener('change', change =>
    Object.assign(change.window, {fontScale: currentScale}),
  );
  window.setFontScale = fontScale => {
    currentScale = fontScale;
    styleElement.textContent = buildScaledTextRules(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
