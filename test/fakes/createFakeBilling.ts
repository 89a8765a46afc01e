// PLACEHOLDER
export function createFakeBilling() {
  return {};
}
