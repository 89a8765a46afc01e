import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {Song} from '@stublight/domain/music/catalogSchemas';
import {Notice, OfflineNotice} from '../../../components/feedback/Notice';
import {Screen} from '../../../components/layout/Screen';
import {Button} from '../../../components/primitives/Button';
import {IconButton} from '../../../components/primitives/IconButton';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useAccount} from '../../../store/hooks';
import type {LibrarySave} from '../useLibrarySave';
import {useMusicAvailability} from '../useMusicAvailability';
import {LibrarySaveButton} from './LibrarySaveButton';
import {PlaylistHeader} from './PlaylistHeader';
import {SongList} from './SongList';

interface StoredPlaylistProps {
  concert: ResolvedConcert;
  songs: Song[];
  librarySave: LibrarySave;
  onRebuild: () => void;
}

export function StoredPlaylist({
  concert,
  songs,
  librarySave,
  onRebuild,
}: StoredPlaylistProps): ReactElement {
  const {t} = useTranslation('playlists');
  const navigation = useAppNavigation();
  const availability = useMusicAvailability();
  const isLinked = useAccount()?.musicLinked === true;
  const isInLibrary = isLinked && concert.playlistId !== null;
  const canSave = !isInLibrary && availability === 'available';

  return (
    <Screen
      title={t('title')}
      headerAction={
        <IconButton
          icon="playlist-edit"
          label={t('rebuild')}
          disabled={librarySave.isSaving}
          onPress={onRebuild}
        />
      }
      footer={
        <>
          {canSave && <LibrarySaveButton {...librarySave} />}
          <Button
            variant={canSave ? 'text' : 'primary'}
            isCompact={canSave}
            icon="export-variant"
            label={t('share')}
            onPress={() =>
              navigation.navigate('ShareConcert', {concertId: concert.id})
            }
          />
        </>
      }>
      <SongList
        queue={{id: concert.id, songs}}
        header={
          <>
            <PlaylistHeader concert={concert} songs={songs} />
            {isInLibrary && <Notice tone="success" message={t('inLibrary')} />}
            {availability === 'offline' && (
              <OfflineNotice message={t('storedOffline')} />
            )}
          </>
        }
      />
    </Screen>
  );
}
