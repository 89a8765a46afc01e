export function createFakeSnapshotPublisher() {
  return {publishSnapshot: jest.fn(), enableDeepLinks: jest.fn()};
}
