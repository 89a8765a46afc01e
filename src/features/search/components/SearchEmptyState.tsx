import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NoConcertsState} from '../../../components/concerts/NoConcertsState';
import {EmptyState} from '../../../components/feedback/EmptyState';

interface SearchEmptyStateProps {
  text: string;
  hasFilters: boolean;
  onClearFilters: () => void;
}

export function SearchEmptyState({
  text,
  hasFilters,
  onClearFilters,
}: SearchEmptyStateProps): ReactElement {
  const {t} = useTranslation('search');
  if (hasFilters) {
    return (
      <EmptyState
        icon="filter-variant"
        tone="neutral"
        title={t('noMatches.title')}
        message={t('noMatches.filters')}
        action={{label: t('noMatches.clearFilters'), onPress: onClearFilters}}
      />
    );
  }
  if (text !== '') {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('noMatches.title')}
        message={t('noMatches.text', {text})}
      />
    );
  }
  return (
    <NoConcertsState
      icon="ticket-confirmation-outline"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}
