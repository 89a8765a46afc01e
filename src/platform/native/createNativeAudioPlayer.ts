import type {
  AudioPlayer,
  PlaybackControls,
  PlaybackListener,
} from '../AudioPlayer';
import NativeMusicKitPlayer from './specs/NativeMusicKitPlayer';
import {startMusicKitPlayback} from './startMusicKitPlayback';
import {startPreviewPlayback} from './startPreviewPlayback';

export function createNativeAudioPlayer(): AudioPlayer {
  let listener: PlaybackListener | null = null;
  let playback: PlaybackControls | null = null;
  const emitEvent: PlaybackListener = event => listener?.(event);

  return {
    canPlayFullSongs: async () =>
      NativeMusicKitPlayer?.canPlayFullSongs() ?? false,
    async playFullSongs(songs, startIndex): Promise<void> {
      playback = await startMusicKitPlayback(songs, startIndex, emitEvent);
    },
    async playPreview(url): Promise<void> {
      playback = await startPreviewPlayback(url, emitEvent);
    },
    pausePlayback: async () => playback?.pausePlayback(),
    resumePlayback: async () => playback?.resumePlayback(),
    seekTo: async positionMs => playback?.seekTo(positionMs),
    async stopPlayback(): Promise<void> {
      const stoppedPlayback = playback;
      playback = null;
      await stoppedPlayback?.stopPlayback();
    },
    setListener(nextListener): void {
      listener = nextListener;
    },
  };
}
