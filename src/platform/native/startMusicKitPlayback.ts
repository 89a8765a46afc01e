import type {Song} from '@stublight/domain/music/catalogSchemas';
import type {PlaybackControls, PlaybackListener} from '../AudioPlayer';
import NativeMusicKitPlayer from './specs/NativeMusicKitPlayer';

const POLL_INTERVAL_MS = 500;

export async function startMusicKitPlayback(
  {catalogId, durationMs}: Song,
  emitEvent: PlaybackListener,
): Promise<PlaybackControls> {
  const player = NativeMusicKitPlayer;
  if (!player) throw new Error('NativeMusicKitPlayer exists only on iOS');
  await player.playSong(catalogId);

  let previousState = 'playing';
  const timer = setInterval(async () => {
    const {state, positionMs} = await player.getStatus();
    if (state === 'playing')
      emitEvent({type: 'progress', positionMs, durationMs});
    if (state === 'ended') clearInterval(timer);
    if (state !== previousState)
      emitEvent({type: state as 'playing' | 'paused' | 'ended'});
    previousState = state;
  }, POLL_INTERVAL_MS);

  return {
    pausePlayback: () => player.pauseSong(),
    resumePlayback: () => player.resumeSong(),
    seekTo: positionMs => player.seekTo(positionMs),
    stopPlayback(): Promise<void> {
      clearInterval(timer);
      return player.stopSong();
    },
  };
}
