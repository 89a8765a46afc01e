import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useAppNavigation} from '../../../components/useAppNavigation';
import type {PlaylistSource} from './SourceChips';

interface EmptyDraftStateProps {
  concert: ResolvedConcert;
  source: PlaylistSource;
}

export function EmptyDraftState({
  concert,
  source,
}: EmptyDraftStateProps): ReactElement {
  const {t} = useTranslation('playlists');
  const navigation = useAppNavigation();
  const matchAction = {
    label: t('empty.findHeadliner'),
    // `replace` drops the cached draft, which a new match makes stale.
    onPress: () =>
      navigation.replace('ArtistMatch', {artistId: concert.headliner.id}),
  };
  return (
    <EmptyState
      icon="playlist-remove"
      tone="neutral"
      title={t('empty.title')}
      message={t(`empty.${source}`)}
      action={source === 'topSongs' ? matchAction : undefined}
    />
  );
}
