import {Suspense, type PropsWithChildren, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import {LaunchFailureScreen} from './LaunchFailureScreen';

interface LaunchBoundaryProps {
  platform: PlatformAdapters;
  onRetry: () => void;
}

/**
 * Leaves the native launch screen up while `children` suspend, and replaces it if
 * they throw. It reports nothing, because the crash-report setting may be unread.
 */
export function LaunchBoundary({
  platform: {hideLaunchScreen, SafeAreaProvider},
  onRetry,
  children,
}: PropsWithChildren<LaunchBoundaryProps>): ReactElement {
  return (
    <ErrorBoundary
      onError={() => hideLaunchScreen()}
      onReset={onRetry}
      fallbackRender={({resetErrorBoundary}) => (
        <SafeAreaProvider>
          <LaunchFailureScreen onRetry={resetErrorBoundary} />
        </SafeAreaProvider>
      )}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  );
}
