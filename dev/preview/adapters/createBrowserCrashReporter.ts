// PLACEHOLDER
import type {CrashReporter} from '../../../src/platform/CrashReporter';

export function createBrowserCrashReporter(): CrashReporter {
  return {} as CrashReporter;
}
