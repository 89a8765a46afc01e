import {range} from 'es-toolkit';
import {WaveFile} from 'wavefile';
import {createRandomGenerator} from '@stublight/domain/createRandomGenerator';

const SAMPLE_RATE_HZ = 8_000;
const DURATION_SECONDS = 30;
const NOTE_SECONDS = 0.25;
const MELODY_NOTE_COUNT = 16;
const PENTATONIC_SEMITONES = [0, 3, 5, 7, 10, 12, 15];
const PEAK_AMPLITUDE = 6_000;

/** Returns a WAV file of a looped melody, seeded by `seedText`. */
export function synthesizePreview(seedText: string): Uint8Array {
  const getRandom = createRandomGenerator(seedText);
  const rootHz = 196 + getRandom() * 100;
  const frequencies = range(MELODY_NOTE_COUNT).map(() => {
    const scaleIndex = Math.floor(getRandom() * PENTATONIC_SEMITONES.length);
    return rootHz * 2 ** ((PENTATONIC_SEMITONES[scaleIndex] ?? 0) / 12);
  });
  const samples = range(SAMPLE_RATE_HZ * DURATION_SECONDS).map(index => {
    const seconds = index / SAMPLE_RATE_HZ;
    const noteIndex = Math.floor(seconds / NOTE_SECONDS) % MELODY_NOTE_COUNT;
    const noteSeconds = seconds % NOTE_SECONDS;
    const envelope = (1 - noteSeconds / NOTE_SECONDS) ** 2;
    const phase = 2 * Math.PI * (frequencies[noteIndex] ?? 0) * noteSeconds;
    return Math.round(PEAK_AMPLITUDE * envelope * Math.sin(phase));
  });
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return file.toBuffer();
}
