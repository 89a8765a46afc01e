export function buildSong(title, overrides) {
  return {
    catalogId: title,
    title,
    artistName: 'Wolf Alice',
    durationMs: 200_000,
    artworkUrl: null,
    previewUrl: `https://audio.test/${title}`,
    songUrl: null,
    ...overrides,
  };
}
