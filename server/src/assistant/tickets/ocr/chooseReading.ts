import {orderBy, uniq} from 'es-toolkit';
import {MIN_LEGIBLE_CONFIDENCE, type TextBox} from '../TextBox';
import type {Reading} from './spellReading';

/** A reading whose every character is this probable is confirmed without a second reading. */
const MIN_CLEAR_PROBABILITY = 0.96;
const MIN_AGREED_PROBABILITY = 0.85;
const MIN_AGREED_WORD_PROBABILITY = 0.5;
const MAX_DOUBTFUL_CONFIDENCE = MIN_LEGIBLE_CONFIDENCE - 0.01;
const MAX_RECOGNIZED_CONFIDENCE = 0.99;

function listAgreeing(reading: Reading, readings: Reading[]): Reading[] {
  const toKey = ({text}: Reading): string =>
    text.replace(/\W/g, '').toUpperCase();
  return readings.filter(other => toKey(other) === toKey(reading));
}

export function isConfirmed(reading: Reading, readings: Reading[]): boolean {
  const agreeing = listAgreeing(reading, readings).filter(
    ({isCorrected}) => !isCorrected,
  );
  const agreedThreshold =
    reading.wordShare === 1
      ? MIN_AGREED_WORD_PROBABILITY
      : MIN_AGREED_PROBABILITY;
  const threshold =
    agreeing.length > 1 ? agreedThreshold : MIN_CLEAR_PROBABILITY;
  return (
    reading.meanProbability > 0 &&
    agreeing.some(({minProbability}) => minProbability >= threshold)
  );
}

/** Picks among the readings of one region by their probability, spelling, length and agreement. */
export function chooseReading(
  readings: Reading[],
): Pick<TextBox, 'text' | 'alternatives' | 'confidence'> {
  const maxLength = Math.max(1, ...readings.map(({text}) => text.length));
  const getScore = (reading: Reading): number =>
    reading.meanProbability +
    0.2 * reading.wordShare +
    0.15 * (reading.text.length / maxLength) +
    0.02 * listAgreeing(reading, readings).length -
    0.03 * Number(reading.isCorrected);
  const [best, ...others] = orderBy(readings, [getScore], ['desc']);
  if (best === undefined) return {text: '', alternatives: [], confidence: 0};
  return {
    text: best.text,
    alternatives: uniq(others.map(({text}) => text)),
    confidence: Math.min(
      best.meanProbability,
      isConfirmed(best, readings)
        ? MAX_RECOGNIZED_CONFIDENCE
        : MAX_DOUBTFUL_CONFIDENCE,
    ),
  };
}
