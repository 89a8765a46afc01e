import type {Song} from '@stublight/domain/music/catalogSchemas';
import type {PlaybackControls, PlaybackListener} from '../AudioPlayer';
import NativeMusicKitPlayer from './specs/NativeMusicKitPlayer';

const POLL_INTERVAL_MS = 500;

/** MusicKit moves through the queue by itself, and pauses at its end. */
export async function startMusicKitPlayback(
  songs: Song[],
  startIndex: number,
  emitEvent: PlaybackListener,
): Promise<PlaybackControls> {
  const player = NativeMusicKitPlayer;
  if (!player) throw new Error('NativeMusicKitPlayer exists only on iOS');
  const catalogIds = songs.map(song => song.catalogId);
  await player.playSongs(catalogIds, startIndex);

  let previous = {catalogId: catalogIds[startIndex], isPlaying: true};
  const timer = setInterval(async () => {
    const {catalogId, isPlaying, positionMs} = await player.getStatus();
    const index = catalogIds.indexOf(catalogId);
    const song = songs[index];
    if (song && catalogId !== previous.catalogId)
      emitEvent({type: 'songChanged', index});
    if (song && isPlaying)
      emitEvent({type: 'progress', positionMs, durationMs: song.durationMs});
    if (isPlaying !== previous.isPlaying)
      emitEvent({type: isPlaying ? 'playing' : 'paused'});
    previous = {catalogId, isPlaying};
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
