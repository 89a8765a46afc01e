// PLACEHOLDER
export type Billing = object;
