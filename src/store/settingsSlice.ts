import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The settings of this device. Null follows the device's region. */
export interface SettingsState {
  colorScheme: 'system' | 'dark' | 'light';
  /** False follows the system's contrast setting. */
  isHighContrastForced: boolean;
  units: 'metric' | 'imperial' | null;
  currency: string | null;
  isCrashReportingEnabled: boolean;
  isMorningAfterEnabled: boolean;
}

const initialState: SettingsState = {
  colorScheme: 'system',
  isHighContrastForced: false,
  units: null,
  currency: null,
  isCrashReportingEnabled: true,
  isMorningAfterEnabled: true,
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
});

export const {settingsChanged} = settingsSlice.actions;
