import {getApps} from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import {noop} from 'es-toolkit';
import {redactError, type RedactedError} from '@stublight/domain/redactError';
import type {CrashReporter} from '../CrashReporter';

function toError({name, code = name, stack}: RedactedError): Error {
  return Object.assign(new Error(code), {name, stack});
}

export function createNativeCrashReporter(): CrashReporter {
  // A build without Firebase configuration files has no Firebase app.
  if (getApps().length === 0) return {setEnabled: noop, reportError: noop};

  const crashlytics = getCrashlytics();
  // `getCrashlytics` installs a handler that would upload an uncaught error's message.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(toError(redactError(error)), isFatal),
  );

  return {
    setEnabled(isEnabled): void {
      setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
      // Crashlytics keeps reports while disabled, and would send them once enabled.
      if (!isEnabled) deleteUnsentReports(crashlytics);
    },
    reportError: error => recordError(crashlytics, toError(error)),
  };
}
