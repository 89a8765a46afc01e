export function createFakeCrashReporter() {
  return {setEnabled: jest.fn(), reportError: jest.fn()};
}
