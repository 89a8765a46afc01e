import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {usePlatform} from '../../platform/PlatformContext';
import {useAppSelector} from '../../store/hooks';
import {CrashScreen} from './CrashScreen';

export function CrashBoundary({children}: PropsWithChildren): ReactElement {
  const {crashReporter, hideLaunchScreen} = usePlatform();
  const reportUnexpectedError = useErrorReporter();
  const isEnabled = useAppSelector(
    state => state.settings.isCrashReportingEnabled,
  );
  useEffect(() => {
    crashReporter.setEnabled(isEnabled);
  }, [crashReporter, isEnabled]);

  function handleError(error: unknown): void {
    // After a crash during launch, the launch screen would cover the fallback.
    hideLaunchScreen();
    reportUnexpectedError(error);
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
