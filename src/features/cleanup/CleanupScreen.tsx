import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {ScrollScreen} from '../../components/layout/Screen';
import {Button} from '../../components/primitives/Button';
import {IconButton} from '../../components/primitives/IconButton';
import {useSheet} from '../../components/sheets/useSheet';
import {useAppNavigation} from '../../components/useAppNavigation';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {RADII} from '../../theme/metrics';
import {HistorySheet} from './components/HistorySheet';
import {SuggestionQueue} from './components/SuggestionQueue';
import {useCleanupSession} from './useCleanupSession';

const SKELETON_HEIGHTS = [52, 132, 132, 132];

function CleanupSkeleton(): ReactElement {
  return (
    <Skeleton>
      {SKELETON_HEIGHTS.map((height, index) => (
        <SkeletonBlock key={index} height={height} borderRadius={RADII.card} />
      ))}
    </Skeleton>
  );
}

export function CleanupScreen(): ReactElement {
  const {t} = useTranslation(['cleanup', 'common']);
  const navigation = useAppNavigation();
  const session = useCleanupSession();
  const [historySheet, openHistorySheet] = useSheet();
  const {suggestions} = session;
  const confidentSuggestions =
    suggestions?.filter(({isConfident}) => isConfident) ?? [];
  const emptyStateName = session.steps.length > 0 ? 'finished' : 'empty';

  return (
    <ScrollScreen
      title={t('title')}
      headerAction={
        <IconButton
          icon="history"
          label={t('history.title')}
          onPress={openHistorySheet}
        />
      }
      footer={
        confidentSuggestions.length > 0 && (
          <Button
            icon="check-all"
            label={t('acceptAll', {count: confidentSuggestions.length})}
            isLoading={session.isSaving}
            onPress={() => session.accept(confidentSuggestions)}
          />
        )
      }>
      <FirstSyncGuard skeleton={<CleanupSkeleton />}>
        {suggestions === undefined && <CleanupSkeleton />}
        {suggestions?.length === 0 && (
          <EmptyState
            icon="check-all"
            tone="success"
            title={t(`${emptyStateName}.title`)}
            message={t(`${emptyStateName}.message`)}
            action={{label: t('common:done'), onPress: navigation.goBack}}
          />
        )}
        {suggestions && suggestions.length > 0 && (
          <SuggestionQueue suggestions={suggestions} session={session} />
        )}
      </FirstSyncGuard>
      <HistorySheet {...historySheet} session={session} />
    </ScrollScreen>
  );
}
