export interface Display {
  /** While enabled, the app keeps the screen awake and at full brightness. */
  setScanModeEnabled(isEnabled: boolean): void;
}
