export function createFakeSnapshotPublisher() {
  return {publishSnapshot: jest.fn(), enableVoiceLinks: jest.fn()};
}
