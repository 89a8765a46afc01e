// PLACEHOLDER
export function NativeMapView(): null {
  return null;
}
