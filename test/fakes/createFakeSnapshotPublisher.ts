// PLACEHOLDER
export function createFakeSnapshotPublisher() {
  return {};
}
