// PLACEHOLDER
export function BrowserPdfView(): null {
  return null;
}
