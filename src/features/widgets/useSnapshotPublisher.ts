// PLACEHOLDER
export function useSnapshotPublisher(): void {}
