import type {RedactedError} from '@stublight/domain/redactError';

export interface CrashReporter {
  setEnabled(isEnabled: boolean): void;
  /** Does nothing while reporting is disabled. */
  reportError(error: RedactedError): void;
}
