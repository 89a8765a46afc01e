// PLACEHOLDER
import {createSlice} from '@reduxjs/toolkit';

export const playerSlice = createSlice({
  name: 'player',
  initialState: {},
  reducers: {},
});
