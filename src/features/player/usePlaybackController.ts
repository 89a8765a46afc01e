// PLACEHOLDER
export function usePlaybackController(): void {}
