// PLACEHOLDER
export function useVenueLocator(): void {}
