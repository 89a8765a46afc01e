// PLACEHOLDER
export type AudioPlayer = object;
