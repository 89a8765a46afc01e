// PLACEHOLDER
export function createFakeAudioPlayer() {
  return {};
}
