import {escape, sum} from 'es-toolkit';
import sharp from 'sharp';
import {createRandomGenerator} from '@stublight/domain/createRandomGenerator';

const FONTS = [
  'Liberation Sans, sans-serif',
  'DejaVu Sans, sans-serif',
  'Liberation Serif, serif',
  'Liberation Mono, monospace',
  'Liberation Sans Narrow, sans-serif',
  'URW Gothic, sans-serif',
];
const PALETTES = [
  {paper: '#ffffff', ink: '#111111', headline: '#111111'},
  {paper: '#f3e9d2', ink: '#2b2118', headline: '#a3231b'},
  {paper: '#dcebf7', ink: '#10233f', headline: '#10233f'},
  {paper: '#f7d94c', ink: '#161616', headline: '#161616'},
  {paper: '#12131a', ink: '#f2f2f2', headline: '#ffcf3f'},
  {paper: '#8f1d2c', ink: '#fff3e0', headline: '#ffffff'},
];
const SURFACE_COLORS = ['#5b4636', '#d9d9d9', '#2c2f33'];

const PAPER_WIDTH = 1_200;
const MARGIN = 80;
const BASE_FONT_SIZE = 16;
const FONT_SIZE_STEP = 14;
const MAX_CHARACTER_WIDTH_RATIO = 0.72;
const LINE_HEIGHT_RATIO = 1.55;
const MAX_SKEW_DEGREES = 7;
const MAX_NOISE_LEVEL = 22;

function buildSvg(
  layout: string,
  pickItem: <Item>(items: Item[]) => Item,
): string {
  const font = pickItem(FONTS);
  const {paper, ink, headline} = pickItem(PALETTES);
  const isCentered = pickItem([true, false]);
  const lines = layout.split('\\').map(line => {
    const size = Number(line[0]);
    const columns = line.slice(2).split('~');
    const columnWidth = (PAPER_WIDTH - 2 * MARGIN) / columns.length;
    const maxFontSize =
      columnWidth /
      MAX_CHARACTER_WIDTH_RATIO /
      Math.max(...columns.map(text => text.length));
    const fontSize = Math.min(
      BASE_FONT_SIZE + size * FONT_SIZE_STEP,
      maxFontSize,
    );
    return {columns, columnWidth, fontSize, isHeadline: size > 2};
  });
  const getHeight = (lineCount: number): number =>
    MARGIN +
    LINE_HEIGHT_RATIO *
      sum(lines.slice(0, lineCount).map(line => line.fontSize));

  const texts = lines.flatMap(
    ({columns, columnWidth, fontSize, isHeadline}, lineIndex) =>
      columns.map(
        (text, index) =>
          `<text x="${MARGIN + columnWidth * (index + (isCentered ? 0.5 : 0))}" y="${getHeight(lineIndex) + fontSize}"
          font-size="${fontSize}" font-weight="${isHeadline ? 700 : 400}" fill="${isHeadline ? headline : ink}">${escape(text)}</text>`,
      ),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PAPER_WIDTH}" height="${Math.round(getHeight(lines.length) + MARGIN)}"
    font-family="${font}" text-anchor="${isCentered ? 'middle' : 'start'}">
    <rect width="100%" height="100%" fill="${paper}"/>${texts.join('')}</svg>`;
}

/**
 * Renders a skewed, noisy, unevenly lit JPEG of a ticket or poster, seeded by `layout`.
 * In `layout`, `\` separates lines, `~` separates columns, and each line starts with a size from 1 to 9.
 */
export async function renderPrintedImage(layout: string): Promise<Buffer> {
  const getRandom = createRandomGenerator(layout);
  const pickItem = <Item>(items: Item[]): Item =>
    items[Math.floor(getRandom() * items.length)] as Item;
  const getSignedRandom = (): number => 2 * getRandom() - 1;

  const {data, info} = await sharp(Buffer.from(buildSvg(layout, pickItem)))
    .rotate(MAX_SKEW_DEGREES * getSignedRandom(), {
      background: pickItem(SURFACE_COLORS),
    })
    .blur(0.8)
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const shadowDepth = 0.3 * getRandom();
  const pixels = new Uint8ClampedArray(data).map(
    (level, index) =>
      level * (1 - (shadowDepth * index) / data.length) +
      MAX_NOISE_LEVEL * getSignedRandom(),
  );
  const {width, height, channels} = info;
  return sharp(pixels, {raw: {width, height, channels}})
    .jpeg({quality: 75})
    .toBuffer();
}
