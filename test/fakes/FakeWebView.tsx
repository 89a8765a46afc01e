// PLACEHOLDER
export function FakeWebView(): null {
  return null;
}
