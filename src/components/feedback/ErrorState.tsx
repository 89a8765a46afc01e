import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {useAnnouncement} from './useAnnouncement';

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('errorTitle')}
      message={message}
      action={{label: t('retry'), onPress: onRetry}}
    />
  );
}

export function OfflineState({message}: {message: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title={t('offlineTitle')}
      message={message}
    />
  );
}
