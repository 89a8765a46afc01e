import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';

export function MusicUnavailableState(): ReactElement {
  const {t} = useTranslation('music');
  return (
    <EmptyState
      icon="music-note-off-outline"
      tone="neutral"
      title={t('notConfigured.title')}
      message={t('notConfigured.message')}
    />
  );
}
