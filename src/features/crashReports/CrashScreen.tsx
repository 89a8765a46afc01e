import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {FailureLayout} from './components/FailureLayout';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'crash'});
  return (
    <FailureLayout
      title={t('title')}
      message={t('message')}
      action={{label: t('action'), onPress: () => resetErrorBoundary()}}
    />
  );
}
