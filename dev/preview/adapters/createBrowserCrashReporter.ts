import type {CrashReporter} from '../../../src/platform/CrashReporter';

export function createBrowserCrashReporter(): CrashReporter {
  let isReportingEnabled = false;
  return {
    setEnabled(isEnabled): void {
      isReportingEnabled = isEnabled;
    },
    reportError(error): void {
      if (isReportingEnabled) console.warn('Crash report', error);
    },
  };
}
