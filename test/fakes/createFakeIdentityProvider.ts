export function createFakeIdentityProvider() {
  return {availableProviders: [], requestCredential: jest.fn(async () => null)};
}
