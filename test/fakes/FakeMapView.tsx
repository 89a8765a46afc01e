// PLACEHOLDER
export function FakeMapView(): null {
  return null;
}
