import {range} from 'es-toolkit';

const EARLY_MILESTONES = [1, 10, 25, 50];
const MILESTONE_INTERVAL = 100;
const MAX_MILESTONE_COUNT = 3;

/** Returns the highest round concert numbers from `firstOrdinal` to `lastOrdinal`, descending, and always the very first. */
export function getMilestoneOrdinals(
  firstOrdinal: number,
  lastOrdinal: number,
): number[] {
  return [
    ...EARLY_MILESTONES,
    ...range(MILESTONE_INTERVAL, lastOrdinal + 1, MILESTONE_INTERVAL),
  ]
    .filter(ordinal => ordinal >= firstOrdinal && ordinal <= lastOrdinal)
    .reverse()
    .filter((ordinal, index) => index < MAX_MILESTONE_COUNT || ordinal === 1);
}
