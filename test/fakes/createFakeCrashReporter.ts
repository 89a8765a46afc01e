// PLACEHOLDER
export function createFakeCrashReporter() {
  return {};
}
