export function createFakeViewCapture() {
  return {captureView: async () => 'file:///temporary/capture.png'};
}
