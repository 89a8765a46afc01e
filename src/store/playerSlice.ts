import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Song} from '@stublight/domain/music/catalogSchemas';

export type PlaybackFailure = 'offline' | 'noPreview' | 'playerError';

export interface PlayerQueue {
  /** Names what the songs came from, so that its play button can show as a pause button. */
  id: string;
  songs: Song[];
}

interface PlayerState {
  queue: PlayerQueue | null;
  currentIndex: number;
  /** Changes with each selection, so that a slow load can tell that it is superseded. */
  selectionId: number;
  status: 'stopped' | 'loading' | 'playing' | 'paused';
  failure: PlaybackFailure | null;
  isPreview: boolean;
  positionMs: number;
  durationMs: number;
}

const initialState: PlayerState = {
  queue: null,
  currentIndex: 0,
  selectionId: 0,
  status: 'stopped',
  failure: null,
  isPreview: false,
  positionMs: 0,
  durationMs: 0,
};

/** While previews play, a song without `previewUrl` is not playable. */
function getPlayableIndexes({queue, isPreview}: PlayerState): number[] {
  return (queue?.songs ?? []).flatMap((song, index) =>
    isPreview && song.previewUrl === null ? [] : index,
  );
}

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    songSelected: (
      {selectionId, isPreview},
      {payload}: PayloadAction<{queue: PlayerQueue; currentIndex: number}>,
    ): PlayerState => ({
      ...initialState,
      ...payload,
      selectionId: selectionId + 1,
      status: 'loading',
      isPreview,
    }),
    songStarted(state, {payload}: PayloadAction<{isPreview: boolean}>): void {
      state.status = 'playing';
      state.isPreview = payload.isPreview;
    },
    songChanged(state, {payload}: PayloadAction<number>): void {
      state.currentIndex = payload;
      state.positionMs = 0;
    },
    playbackFailed(state, {payload}: PayloadAction<PlaybackFailure>): void {
      state.status = 'stopped';
      state.failure = payload;
    },
    statusChanged(
      state,
      {payload}: PayloadAction<PlayerState['status']>,
    ): void {
      state.status = payload;
    },
    progressChanged(
      state,
      {payload}: PayloadAction<{positionMs: number; durationMs?: number}>,
    ): void {
      state.positionMs = payload.positionMs;
      state.durationMs = payload.durationMs ?? state.durationMs;
    },
    queueCleared: ({selectionId}): PlayerState => ({
      ...initialState,
      selectionId: selectionId + 1,
    }),
  },
  selectors: {
    selectCurrentSong: ({queue, currentIndex}) => queue?.songs[currentIndex],
    selectIsSongLoaded: ({status}) =>
      status === 'playing' || status === 'paused',
    selectProgressFraction: ({positionMs, durationMs}) =>
      durationMs > 0 ? positionMs / durationMs : 0,
    selectNextIndex: state =>
      getPlayableIndexes(state).find(index => index > state.currentIndex) ??
      null,
    selectPreviousIndex: state =>
      getPlayableIndexes(state)
        .filter(index => index < state.currentIndex)
        .at(-1) ?? null,
  },
});

export const {
  songSelected,
  songStarted,
  songChanged,
  playbackFailed,
  statusChanged,
  progressChanged,
  queueCleared,
} = playerSlice.actions;

export const {
  selectCurrentSong,
  selectIsSongLoaded,
  selectProgressFraction,
  selectNextIndex,
  selectPreviousIndex,
} = playerSlice.selectors;
