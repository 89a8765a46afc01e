import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {RecordRejection} from '@stublight/domain/records/syncSchemas';
import {sessionEnded, sessionStarted} from './sessionSlice';

interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  /** From 0 to 1 during a pull of several pages. */
  progress: number | null;
  errorCode: string | null;
  lastSyncedAt: number | null;
  rejections: RecordRejection[];
  /** A file on this device does not fit in the account's storage. */
  isStorageFull: boolean;
}

const initialState: SyncState = {
  isOnline: true,
  isSyncing: false,
  progress: null,
  errorCode: null,
  lastSyncedAt: null,
  rejections: [],
  isStorageFull: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, {payload}: PayloadAction<boolean>): void {
      state.isOnline = payload;
    },
    storageChecked(state, {payload}: PayloadAction<{isFull: boolean}>): void {
      state.isStorageFull = payload.isFull;
    },
    syncStarted(state): void {
      state.isSyncing = true;
    },
    syncProgressed(state, {payload}: PayloadAction<number>): void {
      state.progress = payload;
    },
    syncSucceeded: (
      {isOnline, isStorageFull},
      {payload}: PayloadAction<{rejections: RecordRejection[]; nowMs: number}>,
    ): SyncState => ({
      ...initialState,
      isOnline,
      isStorageFull,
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
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), ({isOnline}) => ({
      ...initialState,
      isOnline,
    })),
});

export const {
  connectivityChanged,
  storageChecked,
  syncStarted,
  syncProgressed,
  syncSucceeded,
  syncFailed,
} = syncSlice.actions;
