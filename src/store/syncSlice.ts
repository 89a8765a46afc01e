import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RecordRejection} from '@stublight/domain/records/syncSchemas';
import {sessionEnded} from './sessionSlice';

interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  /** From 0 to 1 during a pull of several pages. */
  progress: number | null;
  errorCode: string | null;
  lastSyncedAt: number | null;
  rejections: RecordRejection[];
}

const initialState: SyncState = {
  isOnline: true,
  isSyncing: false,
  progress: null,
  errorCode: null,
  lastSyncedAt: null,
  rejections: [],
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, {payload}: PayloadAction<boolean>): void {
      state.isOnline = payload;
    },
    syncStarted(state): void {
      state.isSyncing = true;
    },
    syncProgressed(state, {payload}: PayloadAction<number>): void {
      state.progress = payload;
    },
    syncSucceeded: (
      {isOnline},
      {payload}: PayloadAction<{rejections: RecordRejection[]; nowMs: number}>,
    ): SyncState => ({
      ...initialState,
      isOnline,
      lastSyncedAt: payload.nowMs,
      rejections: payload.rejections,
    }),
    syncFailed: (state, {payload}: PayloadAction<string>): SyncState => ({
      ...state,
      isSyncing: false,
      progress: null,
      errorCode: payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, ({isOnline}) => ({
      ...initialState,
      isOnline,
    })),
});

export const {
  connectivityChanged,
  syncStarted,
  syncProgressed,
  syncSucceeded,
  syncFailed,
} = syncSlice.actions;
