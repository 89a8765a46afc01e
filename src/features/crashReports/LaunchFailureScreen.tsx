import {useEffect, type ReactElement} from 'react';
import {AppState, StatusBar} from 'react-native';
import {i18n} from '../../i18n/i18n';
import {FailureLayout} from './components/FailureLayout';

const t = i18n.getFixedT(null, 'settings', 'launchFailure');

/** Renders outside `AppProviders`, so it has the dark theme of the launch screen. */
export function LaunchFailureScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  // iOS can launch the app while the phone is locked, when the keychain is unreadable.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && onRetry(),
    );
    return () => subscription.remove();
  }, [onRetry]);

  return (
    <>
      <StatusBar barStyle="light-content" />
      <FailureLayout
        title={t('title')}
        message={t('message')}
        action={{label: i18n.t('retry'), onPress: () => onRetry()}}
      />
    </>
  );
}
