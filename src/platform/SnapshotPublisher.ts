// PLACEHOLDER
export type SnapshotPublisher = object;
