// PLACEHOLDER
import type {CrashReporter} from '../CrashReporter';

export function createNativeCrashReporter(): CrashReporter {
  return {} as CrashReporter;
}
