import {Sound} from 'react-native-nitro-sound';
import type {PlaybackControls, PlaybackListener} from '../AudioPlayer';

const PROGRESS_INTERVAL_SECONDS = 0.25;

export async function startPreviewPlayback(
  url: string,
  emitEvent: PlaybackListener,
): Promise<PlaybackControls> {
  Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  // Each of these calls replaces the previous listener.
  Sound.addPlayBackListener(({currentPosition, duration}) =>
    emitEvent({
      type: 'progress',
      positionMs: currentPosition,
      durationMs: duration,
    }),
  );
  Sound.addPlaybackEndListener(() => emitEvent({type: 'ended'}));
  await Sound.startPlayer(url);

  return {
    pausePlayback: () => Sound.pausePlayer(),
    resumePlayback: () => Sound.resumePlayer(),
    seekTo: positionMs => Sound.seekToPlayer(positionMs),
    stopPlayback: () => Sound.stopPlayer(),
  };
}
