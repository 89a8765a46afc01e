// PLACEHOLDER
export function BrowserMapView(): null {
  return null;
}
