// PLACEHOLDER
export function createFakeImagePicker() {
  return {};
}
