// PLACEHOLDER
export function createFakeImageResizer() {
  return {};
}
