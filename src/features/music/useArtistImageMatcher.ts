// PLACEHOLDER
export function useArtistImageMatcher(): void {}
