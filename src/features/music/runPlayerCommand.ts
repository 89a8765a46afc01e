import type {UnknownAction} from '@reduxjs/toolkit';
import {Mutex} from 'es-toolkit';
import type {AudioPlayer} from '../../platform/AudioPlayer';
import {playbackFailed} from '../../store/playerSlice';
import type {AppThunk} from '../../store/storeTypes';

const playerMutex = new Mutex();

/**
 * Runs `command` after the earlier commands, and dispatches the action that it
 * returns. Both steps are skipped once another song has been selected.
 */
export function runPlayerCommand(
  command: (audioPlayer: AudioPlayer) => Promise<UnknownAction | void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform}) => {
    const {selectionId} = getState().player;
    const isSuperseded = (): boolean =>
      getState().player.selectionId !== selectionId;

    await playerMutex.acquire();
    try {
      if (isSuperseded()) return;
      const action = await command(platform.audioPlayer).catch(() =>
        playbackFailed('playerError'),
      );
      if (action && !isSuperseded()) dispatch(action);
    } finally {
      playerMutex.release();
    }
  };
}
