import type {
  AudioPlayer,
  PlaybackListener,
} from '../../../src/platform/AudioPlayer';

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  let listener: PlaybackListener | null = null;

  audio.addEventListener('timeupdate', () =>
    listener?.({
      type: 'progress',
      positionMs: audio.currentTime * 1_000,
      durationMs: audio.duration * 1_000,
    }),
  );
  audio.addEventListener('ended', () => listener?.({type: 'ended'}));

  return {
    canPlayFullSongs: async () => false,
    playFullSongs: () =>
      Promise.reject(new Error('Full songs need MusicKit on iOS')),
    async playPreview(url): Promise<void> {
      // A blob is seekable without range requests, which the fake service lacks.
      const response = await fetch(url);
      URL.revokeObjectURL(audio.src);
      audio.src = URL.createObjectURL(await response.blob());
      await audio.play();
    },
    pausePlayback: async () => audio.pause(),
    resumePlayback: () => audio.play(),
    async seekTo(positionMs): Promise<void> {
      audio.currentTime = positionMs / 1_000;
    },
    stopPlayback: async () => audio.pause(),
    setListener(nextListener): void {
      listener = nextListener;
    },
  };
}
