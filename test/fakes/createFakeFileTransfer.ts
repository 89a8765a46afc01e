// PLACEHOLDER
export function createFakeFileTransfer() {
  return {};
}
