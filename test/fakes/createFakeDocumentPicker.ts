// PLACEHOLDER
export function createFakeDocumentPicker() {
  return {};
}
