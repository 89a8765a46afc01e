// PLACEHOLDER
export function createFakeFileStorage() {
  return {};
}
