// PLACEHOLDER
export function createFakeShareSheet() {
  return {};
}
