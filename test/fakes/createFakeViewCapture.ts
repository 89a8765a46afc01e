// PLACEHOLDER
export function createFakeViewCapture() {
  return {};
}
