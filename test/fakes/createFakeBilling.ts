export function createFakeBilling() {
  return {
    isAvailable: true,
    products: jest.fn(async () => []),
    purchase: jest.fn(async () => ({status: 'cancelled'})),
    restore: jest.fn(async () => []),
    entitlement: jest.fn(async () => []),
  };
}
