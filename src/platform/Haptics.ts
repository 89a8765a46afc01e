export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
