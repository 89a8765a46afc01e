import type {UnknownAction} from '@reduxjs/toolkit';
import {attemptAsync} from 'es-toolkit';
import type {Song} from '@stublight/domain/music/catalogSchemas';
import type {AudioPlayer, PlaybackEvent} from '../../platform/AudioPlayer';
import {
  playbackFailed,
  progressChanged,
  queueCleared,
  selectIsSongLoaded,
  selectNextIndex,
  selectPreviousIndex,
  songChanged,
  songSelected,
  songStarted,
  statusChanged,
  type PlayerQueue,
} from '../../store/playerSlice';
import type {AppThunk} from '../../store/storeTypes';
import {runPlayerCommand} from './runPlayerCommand';

/** Past this position, Previous restarts the current song. */
const RESTART_THRESHOLD_MS = 3_000;

type PlayerThunk = AppThunk<Promise<void>>;

/** Plays full songs where the account and the device allow it, and otherwise one preview. */
async function startSong(
  audioPlayer: AudioPlayer,
  songs: Song[],
  startIndex: number,
  isMusicLinked: boolean,
): Promise<UnknownAction> {
  if (isMusicLinked && (await audioPlayer.canPlayFullSongs())) {
    const [error] = await attemptAsync(() =>
      audioPlayer.playFullSongs(songs, startIndex),
    );
    if (error === null) return songStarted({isPreview: false});
  }
  const previewUrl = songs[startIndex]?.previewUrl;
  if (!previewUrl) return playbackFailed('noPreview');
  await audioPlayer.playPreview(previewUrl);
  return songStarted({isPreview: true});
}

export function playQueue(queue: PlayerQueue, startIndex: number): PlayerThunk {
  return async (dispatch, getState) => {
    // A queue that was still being fetched can arrive after a sign-out.
    const {account} = getState().session;
    if (startIndex >= queue.songs.length || account === null) return;
    dispatch(songSelected({queue, currentIndex: startIndex}));
    await dispatch(
      runPlayerCommand(async audioPlayer => {
        await audioPlayer.stopPlayback();
        if (!getState().sync.isOnline) return playbackFailed('offline');
        return startSong(
          audioPlayer,
          queue.songs,
          startIndex,
          account.musicLinked,
        );
      }),
    );
  };
}

/** Plays the first song or, if it needs a preview and has none, the first song that has one. */
export function playQueueFromStart(queue: PlayerQueue): PlayerThunk {
  return async (dispatch, getState) => {
    await dispatch(playQueue(queue, 0));
    if (getState().player.failure !== 'noPreview') return;
    const index = queue.songs.findIndex(song => song.previewUrl !== null);
    if (index !== -1) await dispatch(playQueue(queue, index));
  };
}

export function playSongAt(index: number): PlayerThunk {
  return async (dispatch, getState) => {
    const {queue} = getState().player;
    if (queue) await dispatch(playQueue(queue, index));
  };
}

/** Stops at the end of the queue. */
export function playNextSong(): PlayerThunk {
  return async (dispatch, getState) => {
    const nextIndex = selectNextIndex(getState());
    if (nextIndex === null) dispatch(statusChanged('stopped'));
    else await dispatch(playSongAt(nextIndex));
  };
}

export function playPreviousSong(): PlayerThunk {
  return (dispatch, getState) => {
    const {currentIndex, positionMs} = getState().player;
    const previousIndex = selectPreviousIndex(getState());
    const isRestart =
      previousIndex === null || positionMs > RESTART_THRESHOLD_MS;
    return dispatch(playSongAt(isRestart ? currentIndex : previousIndex));
  };
}

function setPlaybackStatus(status: 'playing' | 'paused'): PlayerThunk {
  return runPlayerCommand(async audioPlayer => {
    if (status === 'playing') await audioPlayer.resumePlayback();
    else await audioPlayer.pausePlayback();
    return statusChanged(status);
  });
}

/** Restarts a song that has ended or failed. */
export function togglePlayback(): PlayerThunk {
  return async (dispatch, getState) => {
    const {status, currentIndex} = getState().player;
    if (status === 'playing') await dispatch(setPlaybackStatus('paused'));
    if (status === 'paused') await dispatch(setPlaybackStatus('playing'));
    if (status === 'stopped') await dispatch(playSongAt(currentIndex));
  };
}

export function seekToPosition(positionMs: number): PlayerThunk {
  return runPlayerCommand(async audioPlayer => {
    await audioPlayer.seekTo(positionMs);
    return progressChanged({positionMs});
  });
}

export function closePlayer(): PlayerThunk {
  return dispatch => {
    dispatch(queueCleared());
    return dispatch(
      runPlayerCommand(async audioPlayer => {
        await audioPlayer.stopPlayback();
      }),
    );
  };
}

export function handlePlaybackEvent(event: PlaybackEvent): PlayerThunk {
  return async (dispatch, getState) => {
    // An event that arrives while no song is loaded belongs to the previous song.
    if (!selectIsSongLoaded(getState())) return;
    if (event.type === 'progress') dispatch(progressChanged(event));
    else if (event.type === 'songChanged') dispatch(songChanged(event.index));
    else if (event.type === 'ended') await dispatch(playNextSong());
    else dispatch(statusChanged(event.type));
  };
}

/** Closes the player if it has a lineup's queue with songs of `artistId`. */
export function closeArtistQueue(artistId: string): PlayerThunk {
  return async (dispatch, getState) => {
    if (getState().player.queue?.id.includes(artistId))
      await dispatch(closePlayer());
  };
}
