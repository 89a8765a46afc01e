// PLACEHOLDER
export function createFakeNotifier() {
  return {};
}
