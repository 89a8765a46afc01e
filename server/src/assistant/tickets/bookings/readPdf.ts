import path from 'node:path';
import {createCanvas} from '@napi-rs/canvas';
import {range} from 'es-toolkit';
import type {PDFDocumentProxy, PDFPageProxy} from 'pdfjs-dist';
import {
  MAX_PDF_PAGE_COUNT,
  MAX_SCAN_PIXELS,
} from '@stublight/domain/assistant/extractionSchemas';
import {HttpError} from '../../../http/HttpError';
import type {TextBox} from '../TextBox';
import type {Booking} from './Booking';

/** Later pages repeat the ticket for other seats, or hold the terms. */
const READ_PAGE_COUNT = 2;
const MAX_IMAGE_PIXEL_COUNT = 40_000_000;
/** Gaps between runs of text, relative to the height of the type. */
const MIN_WORD_GAP = 0.15;
const MIN_COLUMN_GAP = 1;

const LIBRARY_DIRECTORY = path.dirname(
  require.resolve('pdfjs-dist/package.json'),
);

async function runWithPdf<Result>(
  bytes: Uint8Array,
  readDocument: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const {getDocument} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const task = getDocument({
    // PDF.js detaches the buffer that it is given.
    data: new Uint8Array(bytes),
    cMapUrl: `${LIBRARY_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${LIBRARY_DIRECTORY}/standard_fonts/`,
    isEvalSupported: false,
    maxImageSize: MAX_IMAGE_PIXEL_COUNT,
    verbosity: 0,
  });
  try {
    const document = await task.promise;
    if (document.numPages > MAX_PDF_PAGE_COUNT) {
      throw new HttpError(
        422,
        'too_many_pages',
        `pageCount ${document.numPages} exceeds MAX_PDF_PAGE_COUNT ${MAX_PDF_PAGE_COUNT}`,
      );
    }
    return await readDocument(document);
  } catch (error) {
    if ((error as Error).name !== 'PasswordException') throw error;
    throw new HttpError(422, 'encrypted_file', 'The PDF needs a password');
  } finally {
    await task.destroy();
  }
}

/** A PDF can place each word or letter by itself. */
function joinRuns(runs: TextBox[]): TextBox[] {
  const boxes: TextBox[] = [];
  for (const run of runs) {
    const last = boxes.at(-1);
    const gap = last ? run.x - last.x - (run.width + last.width) / 2 : Infinity;
    if (
      last === undefined ||
      Math.abs(run.y - last.y) > run.height / 3 ||
      Math.abs(gap) > MIN_COLUMN_GAP * run.height
    ) {
      boxes.push(run);
      continue;
    }
    last.text += (gap > MIN_WORD_GAP * run.height ? ' ' : '') + run.text;
    last.x += (gap + run.width) / 2;
    last.width += gap + run.width;
  }
  return boxes;
}

async function readPageText(page: PDFPageProxy): Promise<TextBox[]> {
  const {Util} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const {transform} = page.getViewport({scale: 1});
  const {items} = await page.getTextContent();
  const runs = items.flatMap(item => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [xScale = 0, skew = 0, , , left = 0, baseline = 0] = Util.transform(
      transform,
      item.transform,
    );
    // Text along an edge is a serial number or a repeat.
    if (xScale <= Math.abs(skew)) return [];
    const {str: text, width, height} = item;
    const centre = {x: left + width / 2, y: baseline - height / 2};
    return {text, alternatives: [], confidence: 1, ...centre, width, height};
  });
  return joinRuns(runs);
}

export function readPdf(bytes: Uint8Array): Promise<Booking> {
  return runWithPdf(bytes, async document => ({
    pages: await Promise.all(
      range(Math.min(document.numPages, READ_PAGE_COUNT)).map(async index =>
        readPageText(await document.getPage(index + 1)),
      ),
    ),
    attachments: [],
  }));
}

/** Returns a JPEG of `MAX_SCAN_PIXELS` on its longer side. */
export function renderFirstPage(bytes: Uint8Array): Promise<Buffer> {
  return runWithPdf(bytes, async document => {
    const page = await document.getPage(1);
    const {width, height} = page.getViewport({scale: 1});
    const viewport = page.getViewport({
      scale: MAX_SCAN_PIXELS / Math.max(width, height),
    });
    const canvas = createCanvas(
      Math.ceil(viewport.width),
      Math.ceil(viewport.height),
    );
    await page.render({
      canvasContext: canvas.getContext('2d') as never,
      viewport,
    }).promise;
    return canvas.encode('jpeg');
  });
}
