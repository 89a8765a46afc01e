export interface Display {
  /** While enabled, the app keeps the screen awake and at full brightness. */
  setScanModeEnabled(isEnabled: boolean): void;
  /** Themes the system's dialogs, pickers and share sheet inside the app. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}
