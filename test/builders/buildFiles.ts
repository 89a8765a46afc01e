import sharp from 'sharp';
import {drawStageScene} from '../../dev/drawStageScene';

// Each builder returns the `{name, mimeType, buffer}` that Playwright's `setFiles` takes.

/** A 1200 by 630 JPEG of a stage that `name` seeds. `exif` is as sharp's `withExif` takes it. */
export async function buildPhotoFile(name = 'crowd.jpg', {exif = {}} = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630" viewBox="0 30 100 52.5">${drawStageScene(name)}</svg>`;
  const buffer = await sharp(Buffer.from(svg)).withExif(exif).jpeg().toBuffer();
  return {name, mimeType: 'image/jpeg', buffer};
}

/** `captureTime` is `YYYY-MM-DD HH:mm`. */
export function buildCaptureExif(captureTime, coordinates) {
  const toRationals = degrees =>
    `${Math.round(Math.abs(degrees) * 1000)}/1000 0/1 0/1`;
  return {
    IFD2: {DateTimeOriginal: `${captureTime.replaceAll('-', ':')}:00`},
    ...(coordinates && {
      IFD3: {
        GPSLatitudeRef: coordinates.lat < 0 ? 'S' : 'N',
        GPSLatitude: toRationals(coordinates.lat),
        GPSLongitudeRef: coordinates.lng < 0 ? 'W' : 'E',
        GPSLongitude: toRationals(coordinates.lng),
      },
    }),
  };
}

/** A plain 8 by 8 JPEG with the EXIF data of `buildCaptureExif`. */
export async function buildCapturedPhoto(captureTime, coordinates) {
  const buffer = await sharp({
    create: {width: 8, height: 8, channels: 3, background: 'indigo'},
  })
    .withExif(buildCaptureExif(captureTime, coordinates))
    .jpeg()
    .toBuffer();
  return {
    name: `IMG_${captureTime.replace(/\D/g, '')}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  };
}

export function buildPdfFile(name = 'e-ticket.pdf') {
  const content = 'BT /F1 36 Tf 40 320 Td (ADMIT ONE) Tj ET 40 80 220 160 re f';
  const lines = [
    '%PDF-1.4',
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
    '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 300 400] /Contents 4 0 R /Resources <</Font <</F1 5 0 R>>>>>> endobj',
    `4 0 obj <</Length ${content.length}>> stream\n${content}\nendstream endobj`,
    '5 0 obj <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>> endobj',
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ];
  return {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(lines.join('\n')),
  };
}

export function buildTextFile(name) {
  return {name, mimeType: 'text/plain', buffer: Buffer.from('Plain text')};
}

export function padFile(file, byteCount) {
  return {...file, buffer: Buffer.concat([file.buffer], byteCount)};
}
