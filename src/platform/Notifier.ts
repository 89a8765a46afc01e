// PLACEHOLDER
export type Notifier = object;
