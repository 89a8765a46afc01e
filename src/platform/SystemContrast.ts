export interface SystemContrast {
  /** Calls `listener` with the current value and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isHighContrast: boolean) => void): () => void;
}
