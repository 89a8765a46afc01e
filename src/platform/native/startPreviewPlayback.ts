import {noop} from 'es-toolkit';
import {Sound} from 'react-native-nitro-sound';
import type {PlaybackControls, PlaybackListener} from '../AudioPlayer';
import NativeAudioFocus from './specs/NativeAudioFocus';

const PROGRESS_INTERVAL_SECONDS = 0.25;

async function requestAudioFocus(): Promise<void> {
  if (!(await NativeAudioFocus.requestFocus()))
    throw new Error('The system refused the audio focus');
}

function forwardSoundEvents(emitEvent: PlaybackListener): void {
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
}

export async function startPreviewPlayback(
  url: string,
  emitEvent: PlaybackListener,
): Promise<PlaybackControls> {
  let hasLostFocus = false;
  const focusSubscription = NativeAudioFocus.onFocusLost(() => {
    hasLostFocus = true;
    // It rejects while the preview is still loading.
    Sound.pausePlayer().catch(noop);
    emitEvent({type: 'paused'});
  });

  function stopPlayback(): Promise<unknown> {
    focusSubscription.remove();
    return Sound.stopPlayer();
  }

  try {
    await requestAudioFocus();
    forwardSoundEvents(emitEvent);
    await Sound.startPlayer(url);
    if (hasLostFocus) throw new Error('The audio focus was lost while loading');
  } catch (error) {
    await stopPlayback();
    throw error;
  }

  return {
    pausePlayback: () => Sound.pausePlayer(),
    async resumePlayback(): Promise<void> {
      await requestAudioFocus();
      await Sound.resumePlayer();
    },
    seekTo: positionMs => Sound.seekToPlayer(positionMs),
    stopPlayback,
  };
}
