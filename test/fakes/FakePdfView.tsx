// PLACEHOLDER
export function FakePdfView(): null {
  return null;
}
