import {isPlainObject} from 'es-toolkit';
import {CodedError} from '@stublight/domain/CodedError';
import {redactError} from '@stublight/domain/redactError';
import type {CrashReporter} from '../platform/CrashReporter';

export type ErrorReporter = (error: unknown) => void;

/** RTK Query rejects with the plain `{code, message}` of a `CodedError`. */
function isExpectedError(error: unknown): boolean {
  return (
    error instanceof CodedError || (isPlainObject(error) && 'code' in error)
  );
}

/** Returns `reportUnexpectedError`. It sends each kind of error once: a kind is a name, a code and a throw site. */
export function createErrorReporter(
  crashReporter: CrashReporter,
  isEnabled: () => boolean,
): ErrorReporter {
  const reportedKinds = new Set<string>();
  return error => {
    if (isExpectedError(error) || !isEnabled()) return;
    const redacted = redactError(error);
    const kind = [
      redacted.name,
      redacted.code,
      redacted.stack.split('\n')[0],
    ].join();
    if (reportedKinds.has(kind)) return;
    reportedKinds.add(kind);
    crashReporter.reportError(redacted);
  };
}
