// PLACEHOLDER
export type IdentityProvider = object;
