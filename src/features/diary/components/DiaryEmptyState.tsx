import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NoConcertsState} from '../../../components/concerts/NoConcertsState';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useAppNavigation} from '../../../components/useAppNavigation';
import type {DiaryView} from '../diaryItems';

interface DiaryEmptyStateProps {
  view: DiaryView;
  /** Set while a filter is active. */
  onClearFilters?: () => void;
}

export function DiaryEmptyState({
  view,
  onClearFilters,
}: DiaryEmptyStateProps): ReactElement {
  const {t} = useTranslation('diary');
  const navigation = useAppNavigation();
  if (onClearFilters) {
    return (
      <EmptyState
        icon="filter-off-outline"
        tone="neutral"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{label: t('noMatches.action'), onPress: onClearFilters}}
      />
    );
  }
  if (view === 'photos') {
    return (
      <EmptyState
        icon="image-multiple-outline"
        title={t('noPhotos.title')}
        message={t('noPhotos.message')}
        action={{
          label: t('noPhotos.action'),
          onPress: () => navigation.navigate('AddPhotos'),
        }}
      />
    );
  }
  return (
    <NoConcertsState
      icon="ticket-confirmation-outline"
      title={t('noConcerts.title')}
      message={t('noConcerts.message')}
    />
  );
}
