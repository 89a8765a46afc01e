import path from 'node:path';
import {
  dropRightWhile,
  dropWhile,
  maxBy,
  median,
  meanBy,
  sumBy,
  Semaphore,
  sortBy,
  TimeoutError,
  withTimeout,
} from 'es-toolkit';
import {
  createWorker,
  OEM,
  PSM,
  type Line,
  type Page,
  type Word,
  type Worker,
} from 'tesseract.js';
import {HttpError} from '../../../http/HttpError';
import {prepareForOcr} from './prepareForOcr';

export interface RecognizedLine {
  text: string;
  /** The height of the letters, in pixels. */
  height: number;
  /** 0 to 100. */
  confidence: number;
}

const LANGUAGE_DIRECTORY = path.join(
  path.dirname(require.resolve('@tesseract.js-data/eng')),
  '4.0.0_best_int',
);
const OCR_TIMEOUT_MS = 30_000;
const MIN_LINE_CONFIDENCE = 45;
const MIN_WORD_CONFIDENCE = 70;
const MAX_LINE_COUNT = 80;
const MISREAD_O2_PATTERN = /^(O0|0O)2$/;
const STATUS_BAR_CLOCK_PATTERN = /^\d\d?:\d\d$/;
/** With fewer legible words, the image may be on its side. */
const MIN_UPRIGHT_WORD_COUNT = 3;
const ORIENTATIONS_DEGREES = [0, 90, 270];
/** A gap of this many letter heights separates two columns. */
const COLUMN_GAP_RATIO = 2.5;

/** Each worker takes a core and about 150 MB. */
const workerSemaphore = new Semaphore(2);

function getHeight({bbox}: Word): number {
  return bbox.y1 - bbox.y0;
}

/** Paper edges and noise are read as short words of low confidence. */
function isNoiseWord({text, confidence}: Word): boolean {
  return /^\D{1,2}$/.test(text) && confidence < MIN_WORD_CONFIDENCE;
}

function countLegibleWords(lines: RecognizedLine[]): number {
  return sumBy(lines, ({text, confidence}) =>
    confidence < MIN_WORD_CONFIDENCE
      ? 0
      : (text.match(/\p{L}{4,}/gu)?.length ?? 0),
  );
}

function splitColumns({words}: Line): Word[][] {
  const maxGap = COLUMN_GAP_RATIO * median(words.map(getHeight));
  const columns: Word[][] = [];
  for (const [index, word] of words.entries()) {
    const gap = word.bbox.x0 - (words[index - 1]?.bbox.x1 ?? -Infinity);
    if (gap > maxGap) columns.push([word]);
    else columns.at(-1)?.push(word);
  }
  return columns;
}

function toLines({blocks}: Page): RecognizedLine[] {
  const lines = (blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines);
  return sortBy(lines, [line => line.bbox.y0])
    .flatMap(splitColumns)
    .map(words => dropRightWhile(dropWhile(words, isNoiseWord), isNoiseWord))
    .map(words => ({
      text: words
        .map(word => word.text.replace(MISREAD_O2_PATTERN, 'O2'))
        .join(' '),
      height: median(words.map(getHeight)),
      confidence: meanBy(words, word => word.confidence),
    }))
    .filter(line => line.confidence >= MIN_LINE_CONFIDENCE)
    .filter(
      (line, index) => index > 0 || !STATUS_BAR_CLOCK_PATTERN.test(line.text),
    )
    .slice(0, MAX_LINE_COUNT);
}

async function readBestOrientation(
  worker: Worker,
  jpeg: Buffer,
): Promise<RecognizedLine[]> {
  const readings: RecognizedLine[][] = [];
  for (const degrees of ORIENTATIONS_DEGREES) {
    const {data} = await worker.recognize(
      await prepareForOcr(jpeg, degrees),
      {},
      {blocks: true},
    );
    const lines = toLines(data);
    if (countLegibleWords(lines) >= MIN_UPRIGHT_WORD_COUNT) return lines;
    readings.push(lines);
  }
  return maxBy(readings, countLegibleWords) ?? [];
}

async function runOcr(jpeg: Buffer): Promise<RecognizedLine[]> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DIRECTORY,
    cacheMethod: 'none',
    // The job's promise rejects too. Without a handler, the error would also end the process.
    errorHandler: () => {},
  });
  try {
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.SPARSE_TEXT,
      user_defined_dpi: '200',
    });
    return await withTimeout(
      () => readBestOrientation(worker, jpeg),
      OCR_TIMEOUT_MS,
    );
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw error;
    throw new HttpError(
      504,
      'scan_timeout',
      `Recognition exceeded OCR_TIMEOUT_MS ${OCR_TIMEOUT_MS}`,
    );
  } finally {
    await worker.terminate();
  }
}

/** Returns the image's lines of text from top to bottom. */
export async function recognizeLines(jpeg: Buffer): Promise<RecognizedLine[]> {
  await workerSemaphore.acquire();
  try {
    return await runOcr(jpeg);
  } finally {
    workerSemaphore.release();
  }
}
