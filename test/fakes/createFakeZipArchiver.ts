// PLACEHOLDER
export function createFakeZipArchiver() {
  return {};
}
