import type {Song} from '@stublight/domain/music/catalogSchemas';

export type PlaybackEvent =
  | {type: 'progress'; positionMs: number; durationMs: number}
  /** Another of the full songs has become the current one. */
  | {type: 'songChanged'; index: number}
  /** `playing` and `paused` report a change from outside the app, such as a call. Only a preview has `ended`. */
  | {type: 'playing' | 'paused' | 'ended'};

export type PlaybackListener = (event: PlaybackEvent) => void;

export interface PlaybackControls {
  pausePlayback(): Promise<unknown>;
  resumePlayback(): Promise<unknown>;
  seekTo(positionMs: number): Promise<unknown>;
  stopPlayback(): Promise<unknown>;
}

/** The caller stops each playback before it starts another, and lets no calls overlap. */
export interface AudioPlayer extends PlaybackControls {
  /** True for an Apple Music subscriber on iOS. It can show a permission prompt. */
  canPlayFullSongs(): Promise<boolean>;
  /** Plays through `songs`, which the lock screen can skip. Resolves once `startIndex` is playing. */
  playFullSongs(songs: Song[], startIndex: number): Promise<void>;
  /** Plays one preview, and resolves once it is playing. */
  playPreview(url: string): Promise<void>;
  setListener(listener: PlaybackListener | null): void;
}
