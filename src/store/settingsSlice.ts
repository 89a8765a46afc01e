import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ModelDisclosure} from '@stublight/domain/assistant/assistantOptions';
import {cleanupFinished} from './sessionSlice';

/** The settings of this device. Null follows the device's region. */
export interface SettingsState {
  colorScheme: 'system' | 'dark' | 'light';
  /** False follows the system's contrast setting. */
  isHighContrastForced: boolean;
  units: 'metric' | 'imperial' | null;
  currency: string | null;
  isCrashReportingEnabled: boolean;
  isMorningAfterEnabled: boolean;
  /** The user's answer to a disclosure, or null before the first. */
  modelConsent: (ModelDisclosure & {isGranted: boolean}) | null;
}

const initialState: SettingsState = {
  colorScheme: 'system',
  isHighContrastForced: false,
  units: null,
  currency: null,
  isCrashReportingEnabled: true,
  isMorningAfterEnabled: true,
  modelConsent: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (
      state,
      {payload}: PayloadAction<Partial<SettingsState>>,
    ): SettingsState => ({...state, ...payload}),
  },
  // The next account on this device is asked for its own consent.
  extraReducers: builder =>
    builder.addCase(cleanupFinished, state => {
      state.modelConsent = null;
    }),
});

export const {settingsChanged} = settingsSlice.actions;
