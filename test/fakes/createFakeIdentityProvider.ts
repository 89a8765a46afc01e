// PLACEHOLDER
export function createFakeIdentityProvider() {
  return {};
}
