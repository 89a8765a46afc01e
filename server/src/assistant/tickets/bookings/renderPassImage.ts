import path from 'node:path';
import {
  createCanvas,
  GlobalFonts,
  loadImage,
  type Image,
  type SKRSContext2D,
} from '@napi-rs/canvas';
import {toBuffer} from 'bwip-js/node';
import sharp from 'sharp';
import {PUBLIC_DIRECTORY} from '../../../paths';
import type {PassBarcode, PassField} from './openPass';

interface PassFace {
  issuer: string;
  /** The first is the title. */
  fields: PassField[];
  /** In the issuer's order of preference. */
  barcodes: PassBarcode[];
}

interface TextStyle {
  family: string;
  size: number;
  color: string;
}

interface Column {
  left: number;
  top: number;
  width: number;
}

const WIDTH = 1_080;
const MAX_HEIGHT = 6_000;
const MARGIN = 72;
const CONTENT_WIDTH = WIDTH - 2 * MARGIN;
const GAP = 40;
const COLUMN_COUNT = 3;
const MAX_FIELD_COUNT = 16;
const MAX_LINE_COUNT = 3;
const MAX_BARCODE_HEIGHT = 600;

const LABEL_STYLE = {family: 'Inter-SemiBold', size: 28, color: '#565E6D'};
const ISSUER_STYLE = {family: 'Inter-ExtraBold', size: 36, color: '#2F5FCC'};
const TITLE_STYLE = {family: 'Inter-Black', size: 76, color: '#111827'};
const VALUE_STYLE = {family: 'Inter-ExtraBold', size: 46, color: '#111827'};

const SYMBOLOGIES: Record<string, string> = {
  PKBarcodeFormatQR: 'qrcode',
  PKBarcodeFormatPDF417: 'pdf417',
  PKBarcodeFormatAztec: 'azteccode',
  PKBarcodeFormatCode128: 'code128',
};

for (const {family} of [LABEL_STYLE, TITLE_STYLE, VALUE_STYLE])
  GlobalFonts.registerFromPath(
    path.join(PUBLIC_DIRECTORY, 'fonts', `${family}.woff2`),
    family,
  );

function measureText(
  context: SKRSContext2D,
  text: string,
  {size, family}: TextStyle,
): number {
  context.font = `${size}px ${family}, sans-serif`;
  return context.measureText(text).width;
}

/** Wraps `text` in `column`, and returns its bottom. */
function drawText(
  context: SKRSContext2D,
  text: string,
  style: TextStyle,
  {left, top, width}: Column,
): number {
  const lines: string[] = [];
  for (const word of text.match(/\S+/g) ?? []) {
    const longerLine = `${lines.at(-1)} ${word}`;
    const fits = measureText(context, longerLine, style) <= width;
    if (lines.length > 0 && fits) lines.splice(-1, 1, longerLine);
    else if (lines.length < MAX_LINE_COUNT) lines.push(word);
    else break;
  }
  const lineHeight = 1.25 * style.size;
  context.fillStyle = style.color;
  for (const [index, line] of lines.entries())
    context.fillText(line, left, top + style.size + index * lineHeight, width);
  return top + lines.length * lineHeight;
}

/** Flows the fields through a grid, each over as many columns as it needs, and returns their bottom. */
function drawFields(
  context: SKRSContext2D,
  fields: PassField[],
  firstTop: number,
): number {
  const columnStep = (CONTENT_WIDTH + GAP) / COLUMN_COUNT;
  let [top, bottom, columnIndex] = [firstTop, firstTop, 0];
  for (const [index, {label, value}] of fields.entries()) {
    const caption = label.toUpperCase();
    const textWidth = Math.max(
      measureText(context, caption, LABEL_STYLE),
      measureText(context, value, VALUE_STYLE),
    );
    const span =
      index === 0
        ? COLUMN_COUNT
        : Math.min(COLUMN_COUNT, Math.ceil((textWidth + GAP) / columnStep));
    if (columnIndex + span > COLUMN_COUNT)
      [top, columnIndex] = [bottom + GAP, 0];
    const column = {
      left: MARGIN + columnIndex * columnStep,
      width: span * columnStep - GAP,
    };
    const valueTop = drawText(context, caption, LABEL_STYLE, {...column, top});
    const style = index === 0 ? TITLE_STYLE : VALUE_STYLE;
    bottom = Math.max(
      bottom,
      drawText(context, value, style, {...column, top: valueTop}),
    );
    columnIndex += span;
  }
  return bottom;
}

async function renderBarcode({
  format,
  message,
  messageEncoding,
}: PassBarcode): Promise<Image> {
  const encoding = /utf-?8/i.test(messageEncoding) ? 'utf8' : 'latin1';
  return loadImage(
    await toBuffer({
      bcid: SYMBOLOGIES[format] ?? '',
      text: Buffer.from(message, encoding).toString('latin1'),
      binarytext: true,
      scale: 1,
    }),
  );
}

/** Draws a perforation and the barcode below it, and returns their bottom. */
async function drawBarcode(
  context: SKRSContext2D,
  barcode: PassBarcode,
  top: number,
): Promise<number> {
  context.fillStyle = '#C9CDD6';
  for (let left = MARGIN; left < WIDTH - MARGIN; left += 34)
    context.fillRect(left, top, 18, 4);

  const image = await renderBarcode(barcode);
  // A whole scale keeps every module the same size.
  const scale = Math.floor(
    Math.min(CONTENT_WIDTH / image.width, MAX_BARCODE_HEIGHT / image.height),
  );
  const [width, height] = [scale * image.width, scale * image.height];
  const imageTop = Math.round(top + MARGIN);
  context.imageSmoothingEnabled = false;
  context.drawImage(
    image,
    Math.round((WIDTH - width) / 2),
    imageTop,
    width,
    height,
  );
  context.textAlign = 'center';
  return drawText(context, barcode.altText, LABEL_STYLE, {
    left: WIDTH / 2,
    top: imageTop + height + GAP,
    width: CONTENT_WIDTH,
  });
}

/** Returns a PNG of the front of a pass, black on white so that a door scanner reads it. */
export async function renderPassImage({
  issuer,
  fields,
  barcodes,
}: PassFace): Promise<Buffer> {
  const canvas = createCanvas(WIDTH, MAX_HEIGHT);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, WIDTH, MAX_HEIGHT);

  const header = {left: MARGIN, top: MARGIN, width: CONTENT_WIDTH};
  const fieldsTop = drawText(context, issuer, ISSUER_STYLE, header) + GAP;
  const fieldsBottom = drawFields(
    context,
    fields.slice(0, MAX_FIELD_COUNT),
    fieldsTop,
  );
  const barcode = barcodes.find(
    ({format, message}) => format in SYMBOLOGIES && message !== '',
  );
  const bottom = barcode
    ? await drawBarcode(context, barcode, fieldsBottom + MARGIN)
    : fieldsBottom;
  const height = Math.min(MAX_HEIGHT, Math.round(bottom + MARGIN));
  const {data} = context.getImageData(0, 0, WIDTH, height);
  return sharp(data, {raw: {width: WIDTH, height, channels: 4}})
    .removeAlpha()
    .png()
    .toBuffer();
}
