import type {ArtworkShape} from '../artwork/families';
import type {CountdownWindow} from '../reminders/countdownWindow';

/** Equals `supportedVersion` in ios/Shared/DiarySnapshot.swift, which decodes these types. */
export const SNAPSHOT_VERSION = 1;

export interface SnapshotConcert extends CountdownWindow {
  url: string;
  title: string;
  venueName: string;
  dateText: string;
  /** The voice assistant's answer to "next concert". */
  spokenText: string;
  startAt: number;
  localDate: string;
  timezone: string;
  /** Absent from a snapshot that release 1.0.0 published. */
  artwork?: ArtworkShape[];
}

/** All that the widgets, the watch and the voice assistant know of the diary. */
export interface DiarySnapshot {
  version: number;
  /** In `startAt` order. A reader shows the first that has not expired. */
  concerts: SnapshotConcert[];
  /** The names that the voice assistant listens for. */
  concertNames: string[];
}

export const EMPTY_SNAPSHOT: DiarySnapshot = {
  version: SNAPSHOT_VERSION,
  concerts: [],
  concertNames: [],
};

/** A snapshot of another version reads as empty until the app publishes again. */
export function findCurrentConcert(
  snapshot: DiarySnapshot,
  nowMs: number,
): SnapshotConcert | undefined {
  if (snapshot.version !== SNAPSHOT_VERSION) return undefined;
  return snapshot.concerts.find(concert => concert.expiresAt > nowMs);
}
