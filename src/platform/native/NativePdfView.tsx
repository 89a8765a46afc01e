// PLACEHOLDER
export function NativePdfView(): null {
  return null;
}
