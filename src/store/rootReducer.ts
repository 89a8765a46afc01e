import {combineSlices} from '@reduxjs/toolkit';
import {api} from './api';
import {playerSlice} from './playerSlice';
import {sessionSlice} from './sessionSlice';
import {settingsSlice} from './settingsSlice';
import {syncSlice} from './syncSlice';

export const rootReducer = combineSlices(
  api,
  sessionSlice,
  settingsSlice,
  syncSlice,
  playerSlice,
);
