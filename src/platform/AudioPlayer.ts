import type {Song} from '@stublight/domain/music/catalogSchemas';

export type PlaybackEvent =
  | {type: 'progress'; positionMs: number; durationMs: number}
  /** `playing` and `paused` report a change from outside the app, such as the lock screen. */
  | {type: 'playing' | 'paused' | 'ended'};

export type PlaybackListener = (event: PlaybackEvent) => void;

export interface PlaybackControls {
  pausePlayback(): Promise<unknown>;
  resumePlayback(): Promise<unknown>;
  seekTo(positionMs: number): Promise<unknown>;
  stopPlayback(): Promise<unknown>;
}

/** Plays one song. The caller owns the queue, stops each song before the next, and lets no calls overlap. */
export interface AudioPlayer extends PlaybackControls {
  /** True for an Apple Music subscriber on iOS. It can show a permission prompt. */
  canPlayFullSongs(): Promise<boolean>;
  /** Resolves once the song is playing. */
  playFullSong(song: Song): Promise<void>;
  /** Resolves once the preview is playing. */
  playPreview(url: string): Promise<void>;
  setListener(listener: PlaybackListener | null): void;
}
